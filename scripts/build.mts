import {execFileSync} from 'node:child_process';
import {
  existsSync,
  globSync,
  mkdirSync,
  readFileSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import {build} from 'esbuild';
import {addWebExtras} from './webExtras.mts';

const root = path.join(import.meta.dirname, '..');
const distFolder = path.join(root, 'dist');
const webFolder = path.join(distFolder, 'web');

export const expoEnvironment = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  CI: '1',
};

/** Hundreds of small modules, which every command would wait for. */
const SLOW_TO_LOAD = ['kysely', 'zod'];

/** Bundles the command with `core/` and the sample town; other runtime dependencies stay outside. */
export async function buildServer() {
  const manifest: {dependencies: Record<string, string>} = JSON.parse(
    readFileSync(path.join(root, 'package.json'), 'utf8'),
  );
  const {outputFiles} = await build({
    absWorkingDir: root,
    entryPoints: ['server/cli.ts'],
    outdir: 'dist',
    outExtension: {'.js': '.mjs'},
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(manifest.dependencies).filter(
      name => !SLOW_TO_LOAD.includes(name),
    ),
    write: false,
  });
  mkdirSync(distFolder, {recursive: true});
  // Another command may be loading these files, so each is left alone or replaced whole.
  for (const {path: file, text} of outputFiles) {
    if (!existsSync(file) || readFileSync(file, 'utf8') !== text) {
      const draft = `${file}.${process.pid}`;
      writeFileSync(draft, text, {mode: 0o755});
      renameSync(draft, file);
    }
  }
  return outputFiles.map(file => file.path);
}

export function buildWebIfStale() {
  const builtAt =
    statSync(path.join(webFolder, 'offline.js.br'), {throwIfNoEntry: false})
      ?.mtimeMs ?? 0;
  const sources = globSync(
    ['package-lock.json', 'core/**', 'phone/*.*', 'phone/{app,public,web}/**'],
    {cwd: root, exclude: ['**/*.test.*']},
  );
  if (sources.some(file => statSync(path.join(root, file)).mtimeMs > builtAt)) {
    execFileSync(
      process.execPath,
      [
        path.join(root, 'node_modules/expo/bin/cli'),
        ...['export', '--platform', 'web', '--output-dir', webFolder],
      ],
      {
        cwd: path.join(root, 'phone'),
        env: expoEnvironment,
        stdio: ['ignore', 2, 2],
      },
    );
    addWebExtras(webFolder);
    execFileSync(
      process.execPath,
      [
        '--import',
        import.meta.resolve('tsx'),
        path.join(root, 'scripts/precompress.ts'),
      ],
      {cwd: webFolder},
    );
  }
}

if (import.meta.main) {
  const current = await buildServer();
  globSync('*.mjs', {cwd: distFolder})
    .map(name => path.join(distFolder, name))
    .filter(file => !current.includes(file))
    .forEach(file => rmSync(file));
  buildWebIfStale();
}
