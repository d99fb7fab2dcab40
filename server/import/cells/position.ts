import type {Point} from '@town-guide/core/geo/distance';
import {readDegrees, splitPosition} from '@town-guide/core/geo/writtenPosition';
import {quote, type Reading} from '../problems';
import {isBlank} from './blank';

const doubtful = (en: string, ja: string) => ({value: null, doubt: {en, ja}});

const unreadable = (text: string) =>
  doubtful(
    `${quote(text)} is not a latitude and longitude in degrees; imported without a position`,
    `${quote(text)} を緯度・経度として読めないため、位置なしで取り込みました`,
  );

export function readPosition(
  latCell: string,
  lngCell: string,
): Reading<Point | null> {
  if (isBlank(latCell) && isBlank(lngCell)) {
    return {value: null};
  }
  if (isBlank(latCell) || isBlank(lngCell)) {
    return readPositionCell(isBlank(latCell) ? lngCell : latCell);
  }
  const [lat, lng] = [readDegrees(latCell), readDegrees(lngCell)];
  if (lat === 0 && lng === 0) {
    return doubtful(
      '0,0 stands for unknown; imported without a position',
      '0,0 は不明とみなし、位置なしで取り込みました',
    );
  }
  if (Math.abs(lat) <= 90 && Math.abs(lng) <= 180) {
    return {value: {lat, lng}};
  }
  if (Math.abs(lng) <= 90 && Math.abs(lat) <= 180) {
    return {
      value: {lat: lng, lng: lat},
      doubt: {
        en: 'Latitude and longitude were the wrong way round, and were swapped',
        ja: '緯度と経度が逆だったため、入れ替えました',
      },
    };
  }
  return unreadable(`${latCell}, ${lngCell}`);
}

export function readPositionCell(cell: string): Reading<Point | null> {
  if (isBlank(cell)) {
    return {value: null};
  }
  const pair = splitPosition(cell);
  return pair ? readPosition(...pair) : unreadable(cell);
}

/** Japan's datum before 2002 lies about 450 m off. This linear fit is good to a few metres on the main islands. */
export const fromTokyoDatum = ({lat, lng}: Point): Point => ({
  lat: lat - 0.00010695 * lat + 0.000017464 * lng + 0.0046017,
  lng: lng - 0.000046038 * lat - 0.000083043 * lng + 0.01004,
});
