// `npm run check:phone`: all that can be checked of the phone builds without Xcode or the Android SDK.
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {
  checkLinked,
  linkedPackages,
  packageFolder,
} from './phone/autolinking.mts';
import {
  buildBundle,
  checkBundle,
  checkServerIsRequired,
  compileWithHermes,
} from './phone/bundles.mts';
import {checkAndroid} from './phone/checkAndroid.mts';
import {checkIos} from './phone/checkIos.mts';
import {checkPatches} from './phone/checkPatches.mts';
import type {Problems} from './phone/problems.mts';
import {inRepository, readFile} from './phone/repository.mts';

function report(subject: string, problems: Problems) {
  console.log(`${problems.length > 0 ? 'FAIL' : 'ok  '} ${subject}`);
  for (const problem of problems) {
    console.log(`     ${problem}`);
    process.exitCode = 1;
  }
}

const linked = {android: linkedPackages('android'), ios: linkedPackages('ios')};
report('Patches', checkPatches(inRepository('.')));
report(
  'Android project',
  checkAndroid(readFile, linked.android.map(packageFolder)),
);
report('iOS project', checkIos(readFile));

const folder = mkdtempSync(path.join(tmpdir(), 'town-guide-bundles-'));
try {
  report('No release without a server', checkServerIsRequired(folder));
  for (const platform of ['android', 'ios'] as const) {
    const bundle = buildBundle(platform, folder);
    compileWithHermes(bundle.file);
    report(
      `${platform} release bundle, compiled by Hermes`,
      checkBundle(bundle),
    );
    report(
      `${platform} autolinking`,
      checkLinked(platform, bundle.sources, linked[platform]),
    );
  }
} finally {
  rmSync(folder, {recursive: true});
}
