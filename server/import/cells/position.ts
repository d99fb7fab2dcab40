import type {Point} from '@town-guide/core/geo/distance';
import {quote, type Reading} from '../problems';
import {isBlank} from './blank';

const NUMBER = String.raw`\d+(?:[.,]\d+)?(?:e[+-]?\d+)?`;
const DEGREES = new RegExp(
  String.raw`^(?:[北南]緯|[東西]経|[nsew])? ?([+-]?${NUMBER}) ?` +
    String.raw`(?:[°度] ?(?:(${NUMBER}) ?['′’分] ?(?:(${NUMBER}) ?(?:["”秒]|['′]{2})?)?)?)? ?[nsew]?$`,
);

const fold = (cell: string) =>
  cell
    .slice(0, 100)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/−/g, '-')
    .replace(/^'|^="|(?<=^=".*)"$/g, '')
    .trim();

/** Decimal degrees with a point or a comma, or degrees, minutes and seconds. NaN for anything else. */
function readDegrees(text: string) {
  const [degrees = NaN, minutes = 0, seconds = 0] =
    DEGREES.exec(text)
      ?.slice(1)
      .map(part => Number(part?.replace(',', '.') ?? 0)) ?? [];
  const sign = /^[-南西sw]|[sw]$/.test(text) ? -1 : 1;
  return minutes < 60 && seconds < 60
    ? sign * (Math.abs(degrees) + minutes / 60 + seconds / 3600)
    : NaN;
}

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
  const [lat, lng] = [readDegrees(fold(latCell)), readDegrees(fold(lngCell))];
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

/** From the surest separator: "34,86 138,32" has decimal commas. */
const SEPARATORS = [
  /[;/|、\n]/,
  /, /,
  /(?<=[ns]) ?(?=\d)| (?=東経|西経|[ew])/,
  / /,
  /,/,
];

/** Both in one cell: "34.86, 138.32", "POINT(138.32 34.86)" or a map link's "@34.86,138.32". */
export function readPositionCell(cell: string): Reading<Point | null> {
  if (isBlank(cell)) {
    return {value: null};
  }
  const inLink = /^https?:.*?[@=](-?\d+\.\d+,-?\d+\.\d+)/.exec(cell)?.[1];
  const text = fold(inLink ?? cell);
  const bare = text
    .replace(/point|[()[\]]|(?:lat|lng|lon|緯度|経度) ?[:=]?/g, '')
    .trim();
  const pair = SEPARATORS.map(separator =>
    bare.split(separator).map(part => part.trim()),
  ).find(parts => parts.length === 2 && !parts.some(isBlank));
  // Without a fraction, "34,86" is one number with a decimal comma.
  if (!pair || /^\d+,\d+$/.test(bare.replace(/^0,0$/, ''))) {
    return unreadable(cell);
  }
  const [first = '', second = ''] = pair;
  return text.startsWith('point')
    ? readPosition(second, first)
    : readPosition(first, second);
}
