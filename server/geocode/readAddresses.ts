import {readPosition, readPositionCell} from '../import/cells/position';
import {quote, unreadableFile, type Doubt} from '../import/problems';
import {headingsOf} from '../import/spots/columnNames';
import {readTable} from '../import/table/readTable';
import {foldHeadings, foldHeading, listColumns} from '../import/table/table';
import type {AddressEntry} from './addressIndex';

/** As Geolonia, the MLIT location reference and the Address Base Registry name them. */
const headings = {
  district:
    foldHeadings(`town 大字町丁目名 大字・丁目名 大字・町名 oaza_cho 町字 町字名 町丁目 町丁目名 町名 地区 地区名 district
    住所 所在地 address 名称 name`),
  chome: foldHeadings('丁目名 丁目 chome'),
  koaza: foldHeadings('koaza 小字・通称名 小字名 小字'),
  block: foldHeadings('街区符号・地番 街区符号 地番 番地 blk_num block'),
  house: foldHeadings('住居番号 号 rsdt_num house'),
  city: foldHeadings('市区町村名 市区町村 市町村名 city'),
  lat: [...headingsOf.lat, ...foldHeadings('代表点_緯度 rep_lat')],
  lng: [...headingsOf.lng, ...foldHeadings('代表点_経度 rep_lon')],
  position: headingsOf.position,
};
type Part = keyof typeof headings;

const known = new Set(Object.values(headings).flat());
const CITY =
  /^(?:東京都|北海道|京都府|大阪府|.{2,3}県)(.{1,5}郡.{1,5}?[町村]|.{1,6}?市市?(?:.{1,4}区)?|.{1,4}区)|^(.{2,5}市(?:.{1,4}区)?)(?=[^\d町場]\D)/;

function addressOf(cell: (part: Part) => string) {
  const [whole = '', withPrefecture, alone] = CITY.exec(cell('district')) ?? [];
  const chome = cell('chome').replace(/[\d０-９]$/, '$&丁目');
  const street = [cell('block'), cell('house')].filter(Boolean).join('番');
  const city = cell('city') || withPrefecture || alone;
  const address =
    cell('district').slice(
      cell('city') && !whole.includes(cell('city')) ? 0 : whole.length,
    ) +
    chome +
    cell('koaza') +
    street;
  return {address, ...(city && {city})};
}

export async function readAddresses(bytes: Buffer) {
  const table = await readTable(bytes, cell => known.has(foldHeading(cell)));
  const folded = table.columns.map(foldHeading);
  const columns = new Map(
    Object.entries(headings).map(([part, names]) => [
      part,
      names.map(name => folded.indexOf(name)).find(column => column >= 0),
    ]),
  );
  const has = (part: Part) => columns.get(part) !== undefined;
  if (!has('district') || !(has('position') || (has('lat') && has('lng')))) {
    throw unreadableFile({
      en: `An address table needs the columns town (or 住所), lat and lng. This file has ${listColumns(table)}`,
      ja: `住所表には町名（または住所）・緯度・経度の列が必要です。列: ${listColumns(table)}`,
    });
  }

  const entries: AddressEntry[] = [];
  const doubts: Doubt[] = [...table.doubts];
  for (const {number: row, cells} of table.rows) {
    const cell = (part: Part) => cells[columns.get(part) ?? -1] ?? '';
    const named = addressOf(cell);
    const {value: point, doubt} = cell('lat')
      ? readPosition(cell('lat'), cell('lng'))
      : readPositionCell(cell('position'));
    if (point && named.address) {
      entries.push({...named, ...point});
      doubts.push(...(doubt ? [{row, field: 'lat', cause: doubt}] : []));
    } else {
      const text = quote(cells.filter(Boolean).join(', '));
      doubts.push({
        row,
        field: point ? 'address' : 'lat',
        cause: {
          en: `The row has no ${point ? 'address' : 'usable position'}, and was left out: ${text}`,
          ja: `${point ? '住所' : '有効な位置'}がないため、除きました: ${text}`,
        },
      });
    }
  }
  if (entries.length === 0) {
    throw unreadableFile({
      en: 'No row has both an address and a position',
      ja: '住所と位置がそろった行がありません',
    });
  }
  return {entries, doubts};
}
