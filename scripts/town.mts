// `npm run town`: the installed command, built from this checkout.
import {buildServer, buildWebIfStale} from './build.mts';

await buildServer();
if (process.argv[2] === 'serve') {
  buildWebIfStale();
}
// npm runs scripts in the root, but file arguments are relative to where the user stands.
process.chdir(process.env.INIT_CWD ?? '.');
await import(new URL('../dist/cli.mjs', import.meta.url).href);
