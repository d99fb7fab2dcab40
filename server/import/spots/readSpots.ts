import {
  hasPosition,
  metersBetween,
  type Point,
} from '@town-guide/core/geo/distance';
import type {Category, SpotInput} from '@town-guide/core/schemas/spot';
import type {Town} from '@town-guide/core/schemas/town';
import {batchesOf} from '../../batches';
import type {Wording} from '../../refusal';
import {quote, type Doubt} from '../problems';
import type {Table} from '../table/table';
import {eventDatesReader} from './eventDates';
import {isSpotHeading} from './headings';
import type {Layout} from './mapColumns';
import {categoryReader} from './readCategory';
import {
  readBeaconId,
  readImageUrls,
  readPhone,
  readPoint,
  readWebUrl,
} from './readContacts';
import {hoursText, scheduleReader, timeRangeOf} from './readHours';
import {readTexts} from './readTexts';
import {RowReader} from './RowReader';

/** A place as its file gives it. `sourceId` is the file's own number for it, if any. */
export type FileSpot = {row: number; sourceId: string; spot: SpotInput};

export type ReadOptions = {
  category?: Category;
  publish: boolean;
  town: Pick<Town, 'timeZone' | 'center' | 'radiusKm'>;
  onRead?: (rows: number) => void;
};

const NO_DATES = {eventStart: null, eventEnd: null, dateText: ''};

const FOOTNOTE =
  /^(?:[^\p{L}\p{N}]+$|[合総小]?計$|totals?$|[※*#]|[(（]?注[)）:：\d]|(?:出典|資料|source|notes?)[:：])/iu;

/** A template's sample row, or a row of LinkData's types such as `#object_type_xsd`. */
const NOT_DATA =
  /^(?:[(（【]?(?:記[入載]|入力|作成)?例[)）】\d:：]*$|#[a-z]+_[a-z])/;

const SIGNS_OF_A_PLACE = [
  'address',
  'phone',
  'body',
  'position',
  'webUrl',
] as const;

function whyNotAPlace(cells: RowReader): Wording | null {
  const name = cells.text('name');
  if (!name) {
    const text = quote(cells.row.cells.filter(Boolean).join(', '));
    return {
      en: `The row has no name, and was not imported: ${text}`,
      ja: `名称がないため、取り込みませんでした: ${text}`,
    };
  }
  const repeatsHeader =
    isSpotHeading(name) && cells.row.cells.filter(isSpotHeading).length > 1;
  const isFootnote =
    FOOTNOTE.test(name) && !SIGNS_OF_A_PLACE.some(field => cells.text(field));
  return repeatsHeader || isFootnote || NOT_DATA.test(cells.row.cells[0] ?? '')
    ? {
        en: `${quote(name)} is a heading, an example, a total or a footnote, and was not imported`,
        ja: `${quote(name)} は見出し・記入例・合計・注記の行のため、取り込みませんでした`,
      }
    : null;
}

/** A place that has shut, or an event that is off, comes in with that said under its description. */
function reportIfOff(cells: RowReader) {
  const status = cells
    .detail('Status')
    .find(cell => /休|閉|廃|中止|延期/.test(cell));
  if (status) {
    cells.report('body', {
      en: `Its status is ${quote(status)}. Unpublish it if visitors should not see it`,
      ja: `状態が ${quote(status)} です。表示しない場合は非公開にしてください`,
    });
  }
  return status !== undefined;
}

function medianPoint(points: Point[]): Point {
  const middle = (values: number[]) =>
    values.sort((a, b) => a - b)[Math.ceil(values.length / 2) - 1] ?? 0;
  const median = {
    lat: middle(points.map(({lat}) => lat)),
    lng: middle(points.map(({lng}) => lng)),
  };
  // Of two far-apart points, the medians of each axis may be near neither.
  return points.length === 2 ? (points[0] ?? median) : median;
}

function dropStrayPoints(
  spots: FileSpot[],
  {town}: ReadOptions,
  doubts: Doubt[],
) {
  const center =
    town.center ?? medianPoint(spots.map(({spot}) => spot).filter(hasPosition));
  for (const {row, spot} of spots) {
    const km = hasPosition(spot) ? metersBetween(center, spot) / 1000 : 0;
    if (km > town.radiusKm) {
      const [point, away] = [`${spot.lat},${spot.lng}`, Math.round(km)];
      doubts.push({
        row,
        field: 'lat',
        cause: {
          en: `${point} is ${away} km from the town's centre, past its ${town.radiusKm} km radius; imported without a position`,
          ja: `${point} は中心から ${away} km 離れ、範囲（${town.radiusKm} km）の外のため、位置なしで取り込みました`,
        },
      });
      Object.assign(spot, {lat: null, lng: null});
    }
  }
}

export async function readSpots(
  table: Table,
  layout: Layout,
  options: ReadOptions,
) {
  const doubts = [...table.doubts];
  const readCategory = categoryReader(options.category, table, doubts);
  const readSchedule = scheduleReader();
  const readDates = eventDatesReader(table.rows, layout, options.town.timeZone);

  function readSpot(cells: RowReader): SpotInput {
    const category = readCategory(cells);
    const isEvent = category === 'event';
    const isOff = reportIfOff(cells);
    const range = timeRangeOf(cells);
    const {dateText, ...dates} = isEvent ? readDates(cells) : NO_DATES;
    return {
      category,
      ...readTexts(cells),
      ...readPoint(cells),
      phone: readPhone(cells),
      hours: hoursText(cells, range, dateText),
      schedule: isEvent || isOff ? null : readSchedule(cells, range),
      imageUrls: readImageUrls(cells),
      webUrl: readWebUrl(cells),
      ...dates,
      beaconId: readBeaconId(cells),
      published: options.publish,
    };
  }

  const spots: FileSpot[] = [];
  for await (const rows of batchesOf(table.rows)) {
    options.onRead?.(rows.length);
    for (const row of rows) {
      const cells = new RowReader(row, layout, doubts);
      const refusal = whyNotAPlace(cells);
      if (refusal) {
        cells.report('name', refusal);
      } else {
        spots.push({
          row: row.number,
          sourceId: cells.text('sourceId'),
          spot: readSpot(cells),
        });
      }
    }
  }
  dropStrayPoints(spots, options, doubts);
  return {spots, doubts};
}
