import {
  importFields,
  spotImportOptionsSchema,
  type SpotImportReport,
} from '@town-guide/core/schemas/imports';
import {categories} from '@town-guide/core/schemas/spot';
import {
  importSpots,
  openSpotFile,
  requireNameColumn,
  type OnProgress,
} from '../import/spots/importSpots';
import {foldHeading} from '../import/table/table';
import {parseOrRefuse} from '../refusal';
import {withTownData} from '../townData';
import {counted, printProblems, readImportFile} from './importFile';

type Flags = {
  category?: string;
  map?: string[];
  dryRun?: boolean;
  json?: boolean;
};

const PROGRESS_EVERY_ROWS = 5000;

/** The spec's names for what the importer reads in parts. */
const synonyms: Record<string, string> = {
  description: 'body',
  latitude: 'lat',
  longitude: 'lng',
  url: 'webUrl',
  imageurl: 'image',
  imageurls: 'image',
  eventstart: 'startDate',
  eventend: 'endDate',
  id: 'sourceId',
};

/** Takes `name=item4`, several joined by commas, and `phone=` to leave a field out. */
function mappingFrom(flags: string[]) {
  const pairs = flags.flatMap(flag => flag.split(/,\s*(?=\w+=)/));
  return Object.fromEntries(
    pairs.map(pair => {
      const [, typed = '', column] = /^([^=]+)=(.*)$/s.exec(pair) ?? [];
      const folded = foldHeading(typed);
      const field =
        synonyms[folded] ??
        importFields.find(name => foldHeading(name) === folded);
      if (!field) {
        throw new Error(
          `--map ${pair} is not FIELD=COLUMN. The fields are ${importFields.join(', ')}`,
        );
      }
      return [field, column?.trim() || null];
    }),
  );
}

/** A terminal gets one line that counts up; a log, a line now and then. */
const showProgress: OnProgress = (step, done, total) => {
  const line = `${step} ${done} of ${total}`;
  if (process.stderr.isTTY) {
    process.stderr.write(`\r\x1b[K${done < total ? line : ''}`);
  } else if (done % PROGRESS_EVERY_ROWS === 0) {
    console.error(line);
  }
};

function printSummary(
  {mapping, counts, spots, problems}: SpotImportReport,
  dryRun: boolean,
) {
  const columns = Object.entries(mapping).map(pair => pair.join('='));
  const byCategory = categories
    .map(category => [
      spots.filter(spot => spot.category === category).length,
      category,
    ])
    .filter(([count]) => count)
    .map(pair => pair.join(' '));
  const drafts = spots.filter(({published}) => !published).length;
  printProblems(problems);
  console.log(
    [
      `Columns: ${columns.join(', ')}`,
      `Categories: ${byCategory.join(', ')}`,
      `With a weekly schedule: ${spots.filter(({schedule}) => schedule).length}`,
      `${counted(spots.length, 'place')}: ${counts.created} new, ${counts.updated} updated, ${counts.unchanged} unchanged; ${counted(problems.length, 'problem')}.`,
      ...(drafts
        ? [
            `${counted(drafts, 'is a draft', 'are drafts')}. --publish shows new places to visitors.`,
          ]
        : []),
      ...(dryRun ? ['This was a dry run: nothing was stored.'] : []),
    ].join('\n'),
  );
}

export async function importSpotsCommand(fileName: string, flags: Flags) {
  const options = parseOrRefuse(spotImportOptionsSchema, {
    ...flags,
    category: flags.category?.toLowerCase(),
    map: mappingFrom(flags.map ?? []),
  });
  const file = await openSpotFile(
    fileName,
    await readImportFile(fileName),
    options,
  );
  requireNameColumn(file);
  const report = await withTownData(({db}) =>
    importSpots(db, file, 'en', showProgress),
  );
  if (flags.json) {
    console.log(
      JSON.stringify({spots: report.spots, problems: report.problems}, null, 2),
    );
  } else {
    printSummary(report, options.dryRun);
  }
}
