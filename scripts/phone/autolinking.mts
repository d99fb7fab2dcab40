import {execFileSync} from 'node:child_process';
import {existsSync, globSync} from 'node:fs';
import path from 'node:path';
import {z} from 'zod';
import {unless, type Problems} from './problems.mts';
import {inRepository} from './repository.mts';

export type Platform = 'android' | 'ios';

const reactNativeAnswer = z.object({
  dependencies: z.record(
    z.string(),
    z.object({platforms: z.record(z.string(), z.unknown())}),
  ),
});
const expoAnswer = z.object({
  modules: z.array(z.object({packageName: z.string()})),
});

const ask = (...command: string[]): unknown =>
  JSON.parse(
    execFileSync(
      process.execPath,
      [inRepository('node_modules/expo/bin/autolinking'), ...command, '--json'],
      {cwd: inRepository('phone'), encoding: 'utf8'},
    ),
  );

/** The packages that Gradle or CocoaPods will be told to build, from the commands that they run. */
export function linkedPackages(platform: Platform) {
  const {dependencies} = reactNativeAnswer.parse(
    ask('react-native-config', '--platform', platform),
  );
  const {modules} = expoAnswer.parse(
    ask('resolve', '--platform', platform === 'ios' ? 'apple' : platform),
  );
  return [
    ...Object.keys(dependencies).filter(
      name => dependencies[name]?.platforms[platform],
    ),
    ...modules.map(({packageName}) => packageName),
  ];
}

export const packageFolder = (name: string) =>
  inRepository(`node_modules/${name}`);

function hasNativeCode(name: string, platform: Platform) {
  const folder = packageFolder(name);
  return platform === 'android'
    ? existsSync(path.join(folder, 'android/src/main'))
    : globSync('{.,ios}/*.podspec', {cwd: folder}).length > 0;
}

/** A bundled package whose native half is not built would crash the app as it loads. */
export function checkLinked(
  platform: Platform,
  bundledFiles: string[],
  linked: string[],
): Problems {
  const packages = bundledFiles.flatMap(
    file => /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(file)?.[1] ?? [],
  );
  return [...new Set(packages)]
    .filter(name => name !== 'react-native' && hasNativeCode(name, platform))
    .flatMap(name =>
      unless(linked.includes(name), `${name} is bundled but not linked`),
    );
}
