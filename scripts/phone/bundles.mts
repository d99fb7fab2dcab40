import {spawnSync} from 'node:child_process';
import {readFileSync} from 'node:fs';
import path from 'node:path';
import type {Platform} from './autolinking.mts';
import {unless, type Problems} from './problems.mts';
import {inRepository} from './repository.mts';

export const SERVER_URL = 'https://guide.example.org';

const HERMESC: Record<string, string> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const NOT_FOR_PHONES =
  /\/testing\/|\.(test|spec|web)\.[jt]sx?$|^\/(server|demo|e2e|bench)\//;

/** Throws with what the tool printed. */
function run(tool: string, options: string[], env = process.env) {
  const {status, stderr, error} = spawnSync(tool, options, {
    cwd: inRepository('phone'),
    encoding: 'utf8',
    env,
  });
  if (status !== 0) {
    throw error ?? new Error(stderr);
  }
}

/** Bundles a release with the command that Gradle and Xcode run. */
export function buildBundle(
  platform: Platform,
  folder: string,
  serverUrl = SERVER_URL,
) {
  const file = path.join(folder, `${platform}.js`);
  run(
    process.execPath,
    [
      inRepository('node_modules/expo/bin/cli'),
      'export:embed',
      ...['--platform', platform, '--dev', 'false', '--minify', 'false'],
      ...['--entry-file', inRepository('phone/index.js')],
      ...['--bundle-output', file, '--sourcemap-output', `${file}.map`],
      ...['--assets-dest', path.join(folder, platform)],
    ],
    {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      EXPO_PUBLIC_SERVER_URL: serverUrl,
      APP_ID: 'org.example.checked',
    },
  );
  const map: {sections: {map: {sources: string[]}}[]} = JSON.parse(
    readFileSync(`${file}.map`, 'utf8'),
  );
  return {
    file,
    code: readFileSync(file, 'utf8'),
    sources: map.sections.flatMap(section => section.map.sources),
  };
}

export function compileWithHermes(file: string) {
  run(
    inRepository(
      `node_modules/hermes-compiler/hermesc/${HERMESC[process.platform]}`,
    ),
    ['-O', '-w', '-emit-binary', '-out', `${file}.hbc`, file],
  );
}

export function checkBundle({
  code,
  sources,
}: {
  code: string;
  sources: string[];
}): Problems {
  const own = sources.filter(file => !file.includes('node_modules/'));
  return [
    ...unless(
      own.includes('/phone/App.tsx'),
      'The source map does not name /phone/App.tsx',
    ),
    ...own
      .filter(file => NOT_FOR_PHONES.test(file))
      .map(file => `${file} is in the release`),
    ...unless(
      code.includes(SERVER_URL),
      "The server's address is not in the bundle",
    ),
  ];
}

export function checkServerIsRequired(folder: string): Problems {
  try {
    buildBundle('android', folder, '');
    return ['A release was bundled without a server address'];
  } catch (error) {
    return unless(
      String(error).includes('EXPO_PUBLIC_SERVER_URL'),
      String(error),
    );
  }
}
