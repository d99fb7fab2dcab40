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
import {remember} from '../remember';
import type {Table} from '../table/table';
import {categoryOf} from './categoryOf';
import {eventDatesReader} from './eventDates';
import {isSpotHeading, type Layout} from './mapColumns';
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

const FOOTNOTE =
  /^(?:[^\p{L}\p{N}]+$|[合総小]?計$|totals?$|[※*#]|[(（]?注[)）:：\d]|(?:出典|資料|source|notes?)[:：])/iu;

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
  return repeatsHeader || isFootnote
    ? {
        en: `${quote(name)} is a heading, a total or a footnote, and was not imported`,
        ja: `${quote(name)} は見出し・合計・注記の行のため、取り込みませんでした`,
      }
    : null;
}

function categoryReader({category: fallback}: ReadOptions) {
  const categoryOfLabel = remember(categoryOf);
  return (cells: RowReader): Category => {
    const labels = cells.all('category');
    const category = cells.layout.allEvents
      ? 'event'
      : (labels.map(label => categoryOfLabel(label)).find(Boolean) ??
        fallback ??
        (cells.text('startDate') ? 'event' : null));
    if (!category && cells.layout.fields.category?.length) {
      const label = quote(labels.join(', '));
      cells.report('category', {
        en: `${labels.length ? `The category ${label} is unknown` : 'No category is given'}; imported as sightseeing`,
        ja: `${labels.length ? `分類 ${label} が不明な` : '分類がない'}ため、観光として取り込みました`,
      });
    }
    return category ?? 'sightseeing';
  };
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

const noCategoryColumn = (row: number | null): Doubt => ({
  row,
  field: 'category',
  cause: {
    en: 'The file has no category column and no category was chosen; its places were imported as sightseeing',
    ja: '分類の列がなく、分類の指定もないため、観光として取り込みました',
  },
});

export async function readSpots(
  table: Table,
  layout: Layout,
  options: ReadOptions,
) {
  const doubts = [...table.doubts];
  const readCategory = categoryReader(options);
  const readSchedule = scheduleReader();
  const readDates = eventDatesReader(table.rows, layout, options.town.timeZone);

  function readSpot(cells: RowReader): SpotInput {
    const category = readCategory(cells);
    const isEvent = category === 'event';
    const range = timeRangeOf(cells);
    return {
      category,
      ...readTexts(cells),
      ...readPoint(cells),
      phone: readPhone(cells),
      hours: hoursText(cells, range),
      schedule: isEvent ? null : readSchedule(cells, range),
      imageUrls: readImageUrls(cells),
      webUrl: readWebUrl(cells),
      ...(isEvent ? readDates(cells) : {eventStart: null, eventEnd: null}),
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
  const defaulted = spots.some(({spot}) => spot.category === 'sightseeing');
  if (defaulted && !options.category && !layout.fields.category?.length) {
    doubts.push(noCategoryColumn(table.headerRow));
  }
  dropStrayPoints(spots, options, doubts);
  return {spots, doubts};
}
