#!/usr/bin/env node
// Each command loads its own code, so that none waits for another's libraries.
import {Command, Option} from 'commander';
import {version} from '../package.json';
import {causeOf} from './commands/causeOf';

const program = new Command('town-guide')
  .description(
    "Runs a town's guide. Settings come from the environment: PORT, HOST, DATA_DIR, DATABASE_URL, PUBLIC_URL and TRUST_PROXY.",
  )
  .version(version);

program
  .command('serve')
  .description('serve the API and the browser app')
  .option('--demo', 'serve the sample town, apart from any real data')
  .action(async ({demo}) =>
    (
      await (demo ? import('./commands/serveDemo') : import('./commands/serve'))
    ).serve(),
  );

const importing = program
  .command('import')
  .description("load the town's files");
importing
  .command('spots <file>')
  .description('add or update places from CSV, XLSX or GeoJSON')
  .option(
    '--category <category>',
    'for rows whose category is missing or unknown: event, sightseeing, history, shopping, eating or living',
  )
  .option(
    '--map <field=column>',
    'name a column that is not guessed; may be repeated',
    (pair, earlier: string[] = []) => [...earlier, pair],
  )
  .option(
    '--data-set <name>',
    'the data set to update or start, in place of recognising it',
  )
  .option(
    '--publish',
    'show the places to visitors; otherwise new ones are drafts',
  )
  .option('--dry-run', 'report, and store nothing')
  .option('--json', 'print {spots, problems}')
  .action(async (file, flags) =>
    (await import('./commands/importSpots')).importSpotsCommand(file, flags),
  );
importing
  .command('course <file>')
  .description('add walking courses from GPX, KML, KMZ or GeoJSON')
  .option(
    '--publish',
    'show the courses to visitors; otherwise they are drafts',
  )
  .option('--dry-run', 'report, and store nothing')
  .option('--json', 'print {courses, problems}')
  .action(async (file, flags) =>
    (await import('./commands/importCourse')).importCourseCommand(file, flags),
  );
importing
  .command('addresses <file>')
  .description(
    'replace the address table that geocoding uses, from CSV, XLSX or JSON',
  )
  .action(async file =>
    (await import('./commands/importAddresses')).importAddressesCommand(file),
  );
importing
  .command('basemap <file>')
  .description("replace the browser's base map, from GeoJSON")
  .option('--credit <text>', 'the credit shown on the map')
  .action(async (file, flags) =>
    (await import('./commands/importBaseMap')).importBaseMapCommand(
      file,
      flags,
    ),
  );

const editor = program
  .command('editor')
  .description("manage editors' accounts");
editor
  .command('add <email>')
  .description('add an account; the password is read from standard input')
  .addOption(
    new Option('--role <role>', 'an admin also manages accounts and settings')
      .choices(['editor', 'admin'])
      .default('editor'),
  )
  .action(async (email, options) =>
    (await import('./commands/editor')).add(email, options),
  );
editor
  .command('password <email>')
  .description('set a password from standard input, and end its sessions')
  .action(async email => (await import('./commands/editor')).password(email));

program
  .command('replay <trace>')
  .description(
    'run a recorded walk (CSV with t_s, lat, lng, accuracy_m) through the stamp rule',
  )
  .requiredOption('--spot <lat,lng>', 'where the stamp is')
  .action(async (trace, flags) =>
    (await import('./commands/replay')).replay(trace, flags),
  );

program
  .command('backup <file>')
  .description('save the database and media as a .tar.gz, also while serving')
  .action(async file => (await import('./commands/backup')).backup(file));
program
  .command('restore <file>')
  .description("replace the town's data with a backup's")
  .action(async file => (await import('./commands/backup')).restore(file));

program.parseAsync().catch(error => {
  console.error(`town-guide: ${causeOf(error)}`);
  process.exitCode = 1;
});
