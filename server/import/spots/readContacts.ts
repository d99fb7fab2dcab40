import {canonicalBeaconId} from '@town-guide/core/beacons/beaconId';
import {readPhoneCell, type PhoneDoubt} from '@town-guide/core/text/phone';
import {readLinks} from '../cells/links';
import {
  fromTokyoDatum,
  readPosition,
  readPositionCell,
} from '../cells/position';
import type {Wording} from '../../refusal';
import {quote} from '../problems';
import type {RowReader} from './RowReader';

const MOST_PICTURES = 20;

const phoneDoubts: Record<PhoneDoubt, (cell: string) => Wording> = {
  notANumber: cell => ({
    en: `${cell} is not a whole phone number with its area code; imported without one`,
    ja: `${cell} は市外局番からの電話番号ではないため、電話なしで取り込みました`,
  }),
  severalNumbers: cell => ({
    en: `${cell} holds more than one number; the first was taken`,
    ja: `${cell} には複数の番号があるため、最初の番号を使いました`,
  }),
  zeroRestored: cell => ({
    en: `${cell} had lost its first 0, which was put back`,
    ja: `${cell} は先頭の 0 が欠けていたため、補いました`,
  }),
};

export function readPhone(cells: RowReader) {
  const [first = '', ...others] = cells.all('phone');
  // A lesser column, such as 連絡先, may hold a name.
  const cell =
    others.length > 0
      ? ([first, ...others].find(text => readPhoneCell(text).phone) ?? first)
      : first;
  const {phone, doubt} = readPhoneCell(cell);
  if (doubt) {
    cells.report('phone', phoneDoubts[doubt](quote(cell)));
  }
  return phone;
}

function degreesIn(cells: RowReader, field: 'lat' | 'lng') {
  const [degrees = '', minutes, seconds = '0'] = cells.all(field);
  return minutes ? `${degrees}°${minutes}'${seconds}` : degrees;
}

export function readPoint(cells: RowReader) {
  const apart = readPosition(degreesIn(cells, 'lat'), degreesIn(cells, 'lng'));
  const together = cells.text('position');
  const point = cells.accept(
    'lat',
    apart.value || !together ? apart : readPositionCell(together),
  );
  return apart.value && cells.layout.tokyoDatum
    ? fromTokyoDatum(apart.value)
    : (point ?? {lat: null, lng: null});
}

export function readWebUrl(cells: RowReader) {
  const [first = null, second] = cells.accept(
    'webUrl',
    readLinks(cells.text('webUrl'), 'page'),
  );
  if (second) {
    cells.report('webUrl', {
      en: `Only the first link was taken, not ${quote(second)}`,
      ja: `最初のリンクだけを使い、${quote(second)} は除きました`,
    });
  }
  return first;
}

export function readImageUrls(cells: RowReader) {
  const links = new Set(
    cells
      .all('image')
      .flatMap(cell => cells.accept('imageUrls', readLinks(cell, 'picture'))),
  );
  if (links.size > MOST_PICTURES) {
    cells.report('imageUrls', {
      en: `Only the first ${MOST_PICTURES} pictures were taken`,
      ja: `最初の ${MOST_PICTURES} 枚の画像だけを使いました`,
    });
  }
  return [...links].slice(0, MOST_PICTURES);
}

export function readBeaconId(cells: RowReader) {
  const cell = cells.text('beaconId');
  const id = cell ? canonicalBeaconId(cell) : null;
  if (cell && !id) {
    cells.report('beaconId', {
      en: `${quote(cell)} is not a beacon id, and was left out`,
      ja: `${quote(cell)} はビーコン ID ではないため、除きました`,
    });
  }
  return id;
}
