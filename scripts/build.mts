import {execFileSync} from 'node:child_process';
import {globSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import {build} from 'esbuild';
import {addWebExtras} from './webExtras.mts';

const root = path.join(import.meta.dirname, '..');
const webFolder = path.join(root, 'dist/web');

export const expoEnvironment = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  CI: '1',
};

/** Bundles the command with `core/` and the sample town; runtime dependencies stay outside. */
export async function buildServer() {
  const manifest: {dependencies: Record<string, string>} = JSON.parse(
    readFileSync(path.join(root, 'package.json'), 'utf8'),
  );
  await build({
    absWorkingDir: root,
    entryPoints: ['server/cli.ts'],
    outdir: 'dist',
    outExtension: {'.js': '.mjs'},
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(manifest.dependencies),
  });
}

export function buildWebIfStale() {
  const builtAt =
    statSync(path.join(webFolder, 'offline.js'), {throwIfNoEntry: false})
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
  }
}

if (import.meta.main) {
  await buildServer();
  buildWebIfStale();
}
