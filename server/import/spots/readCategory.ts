import type {Category} from '@town-guide/core/schemas/spot';
import {quote, type Doubt} from '../problems';
import {remember} from '../remember';
import type {Table} from '../table/table';
import {categoryOf} from './categoryOf';
import type {RowReader} from './RowReader';

const guesses = {
  event: {en: 'events, for their dates', ja: '日付があるためイベント'},
  sightseeing: {en: 'sightseeing', ja: '観光'},
};

/** A guess is reported on its row, or once for a file with no category column. */
export function categoryReader(
  chosen: Category | undefined,
  {headerRow}: Table,
  doubts: Doubt[],
) {
  const categoryOfLabel = remember(categoryOf);
  const reportForFile = remember((guess: keyof typeof guesses) =>
    doubts.push({
      row: headerRow,
      field: 'category',
      cause: {
        en: `The file has no category column and no category was chosen; its places were imported as ${guesses[guess].en}`,
        ja: `分類の列も分類の指定もないので、${guesses[guess].ja}として取り込みました`,
      },
    }),
  );

  return (cells: RowReader): Category => {
    const {events, fields} = cells.layout;
    const dated = cells.text('startDate') !== '';
    if (events === 'all' || (events === 'dated' && dated)) {
      return 'event';
    }
    const labels = cells.all('category');
    const category =
      labels.map(label => categoryOfLabel(label)).find(Boolean) ?? chosen;
    if (category) {
      return category;
    }
    const guess = dated ? 'event' : 'sightseeing';
    if (fields.category?.length) {
      const label = quote(labels.join(', '));
      cells.report('category', {
        en: `${labels.length ? `The category ${label} is unknown` : 'No category is given'}; imported as ${dated ? 'an event' : guess}`,
        ja: `${labels.length ? `分類 ${label} が不明な` : '分類がない'}ので、${guesses[guess].ja}として取り込みました`,
      });
    } else {
      reportForFile(guess);
    }
    return guess;
  };
}
