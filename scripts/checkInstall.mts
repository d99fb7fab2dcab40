// Installs the tarball and a git URL into empty folders, and serves the sample town from each.
// Usage: npm run check:install -- [OTHER_NODE...]
import assert from 'node:assert/strict';
import {execFileSync, spawn} from 'node:child_process';
import {once} from 'node:events';
import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {pathToFileURL} from 'node:url';

const root = path.join(import.meta.dirname, '..');
const scratch = mkdtempSync(path.join(tmpdir(), 'town-guide-install-'));
const nodes = [process.execPath, ...process.argv.slice(2)];

// A user's shell has none of what `npm run` adds.
const env = {
  ...Object.fromEntries(
    Object.entries(process.env).filter(
      ([name]) =>
        !/^(npm_(config_local_prefix|package|lifecycle)|INIT_CWD)/.test(name),
    ),
  ),
  PATH: process.env.PATH?.split(path.delimiter)
    .filter(folder => !folder.includes('node_modules'))
    .join(path.delimiter),
  PORT: '0',
};
const npm = (cwd: string, ...args: string[]) =>
  execFileSync('npm', args, {
    cwd,
    env,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });

async function expectSampleTown(node: string, folder: string) {
  const command = path.join(folder, 'node_modules/.bin/town-guide');
  const server = spawn(node, [command, 'serve', '--demo'], {
    cwd: folder,
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(server, 'exit');
  try {
    const [printed] = await Promise.race([once(server.stdout, 'data'), exited]);
    const address = /http:\S+/.exec(String(printed))?.[0];
    assert(address, 'The server did not start');
    const get = async (url: string) => {
      const answer = await fetch(address + url);
      assert.equal(answer.status, 200, url);
      return answer.text();
    };
    const script = /src="([^"]+\.js)"/.exec(await get('/app/'))?.[1];
    const picture = /\/media\/[\w-]+\.jpg/.exec(await get('/content'))?.[0];
    assert(script && picture, 'The app or the sample town is missing');
    await Promise.all([script, picture, '/app/vendor/fonts.css'].map(get));
  } finally {
    server.kill();
    await exited;
  }
}

try {
  const tarball =
    npm(root, 'pack', '--silent', '--pack-destination', scratch)
      .trim()
      .split('\n')
      .at(-1) ?? '';
  const sources = {
    tarball: path.join(scratch, tarball),
    git: `git+${pathToFileURL(root)}`,
  };
  for (const [name, source] of Object.entries(sources)) {
    const folder = path.join(scratch, name);
    mkdirSync(folder);
    writeFileSync(path.join(folder, 'package.json'), '{}');
    npm(folder, 'install', '--loglevel=error', source);
    assert(
      !existsSync(path.join(folder, 'node_modules/react-native')),
      'React Native was installed with the server',
    );
    for (const node of nodes) {
      await expectSampleTown(node, folder);
      console.log(
        `ok: ${name} on Node ${execFileSync(node, ['--version'], {encoding: 'utf8'}).trim()}`,
      );
    }
  }
} finally {
  rmSync(scratch, {recursive: true, force: true});
}
