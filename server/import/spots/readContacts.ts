import {canonicalBeaconId} from '@town-guide/core/beacons/beaconId';
import {readPhoneCell, type PhoneDoubt} from '@town-guide/core/text/phone';
import {readLinks} from '../cells/links';
import {readPosition, readPositionCell} from '../cells/position';
import type {Wording} from '../../refusal';
import {quote} from '../problems';
import type {RowReader} from './RowReader';

const MOST_PICTURES = 20;

const phoneDoubts: Record<PhoneDoubt, (cell: string) => Wording> = {
  notANumber: cell => ({
    en: `${cell} is not a whole phone number; imported without one`,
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
  const cell = cells.text('phone');
  const {phone, doubt} = readPhoneCell(cell);
  if (doubt) {
    cells.report('phone', phoneDoubts[doubt](quote(cell)));
  }
  return phone;
}

export function readPoint(cells: RowReader) {
  const apart = readPosition(cells.text('lat'), cells.text('lng'));
  const together = cells.text('position');
  const {lat = null, lng = null} =
    cells.accept(
      'lat',
      apart.value || !together ? apart : readPositionCell(together),
    ) ?? {};
  return {lat, lng};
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
