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
  .action(async () => (await import('./commands/serve')).serve());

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

program.parseAsync().catch(error => {
  console.error(`town-guide: ${causeOf(error)}`);
  process.exitCode = 1;
});
