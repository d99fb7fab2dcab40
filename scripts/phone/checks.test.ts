import {cpSync, mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {checkLinked, linkedPackages, packageFolder} from './autolinking.mts';
import {checkBundle, SERVER_URL} from './bundles.mts';
import {checkAndroid} from './checkAndroid.mts';
import {checkIos} from './checkIos.mts';
import {checkPatches} from './checkPatches.mts';
import {captures} from './problems.mts';
import {inRepository, readFile, type ReadFile} from './repository.mts';

type Spoil = [file: string, from: string | RegExp, to: string, problem: string];

/** The real project, with one edit to the file whose name ends so. */
const spoiled =
  (ending: string, from: string | RegExp, to: string): ReadFile =>
  file => {
    const text = readFile(file);
    return text && file.endsWith(ending) ? text.replace(from, to) : text;
  };

describe('Android', () => {
  const libraries = linkedPackages('android').map(packageFolder);
  const manifest = 'app/src/main/AndroidManifest.xml';

  test('the project passes', () => {
    expect(checkAndroid(readFile, libraries)).toEqual([]);
  });

  test.each<Spoil>([
    [
      manifest,
      /<.*SERVICE_LOCATION.*>/,
      '',
      'FOREGROUND_SERVICE_LOCATION is missing',
    ],
    [
      manifest,
      /<.*WRITE_EXTERNAL.*>/,
      '',
      'WRITE_EXTERNAL_STORAGE maxSdkVersion=32 is surplus',
    ],
    [manifest, /<.*EXACT_ALARM.*>/, '', 'SCHEDULE_EXACT_ALARM is surplus'],
    [manifest, /tools:remove="[^"]+"/, '', 'neverForLocation is surplus'],
    [
      'netinfo/android/src/main/AndroidManifest.xml',
      'ACCESS_WIFI_STATE',
      'CAMERA',
      'CAMERA is surplus',
    ],
    [manifest, 'Type="location"', 'Type="shortService"', '<service>'],
    [manifest, 'Traffic="false"', 'Traffic="true"', '<application>'],
    [manifest, 'adjustResize', 'adjustPan', '<activity>'],
    [manifest, '${mapsKey}', 'committed', '<meta-data>'],
    [manifest, '"townguide"', '"other"', 'townguide'],
    [manifest, '"/app/"', '"/"', 'pathPrefix'],
    [manifest, 'com.twitter', 'com.other', 'com.twitter.android'],
    [manifest, 'com.facebook', 'com.other', 'com.facebook.katana'],
    [manifest, '@mipmap/ic_launcher', '@mipmap/gone', 'mipmap/gone'],
    ['notifier.ts', 'ic_notification', 'gone', 'drawable/gone'],
    ['backup_rules.xml', '"database"', '"file"', 'file is surplus'],
    ['data_extraction_rules.xml', /<include.*>/g, '', 'database is missing'],
    ['app/build.gradle', '700Bold/', '750Bold/', 'not installed'],
    ['app/build.gradle', 'mapsKey:', 'key:', 'no mapsKey'],
    [
      'app/build.gradle',
      'signingConfigs.release',
      'signingConfigs.debug',
      'must be signed',
    ],
    [
      'app/build.gradle',
      'signing.uploadKeyPassword',
      "'secret'",
      'must be signed',
    ],
  ])('%s with %s changed fails', (file, from, to, problem) => {
    expect(checkAndroid(spoiled(file, from, to), libraries).join()).toContain(
      problem,
    );
  });
});

describe('iOS', () => {
  test('the project passes', () => {
    expect(checkIos(readFile)).toEqual([]);
  });

  test.each<Spoil>([
    [
      'Info.plist',
      'NSBluetoothAlways',
      'NSMicrophone',
      'NSBluetoothAlwaysUsageDescription is missing',
    ],
    [
      'Info.plist',
      'NSBluetoothAlways',
      'NSMicrophone',
      'NSMicrophoneUsageDescription is surplus',
    ],
    [
      'ja.lproj/InfoPlist.strings',
      /"precise".*/,
      '',
      'ja.lproj: precise is missing',
    ],
    ['Info.plist', '>location<', '>audio<', 'location is missing'],
    ['Info.plist', 'transistorsoft', 'other', 'Background task'],
    ['Info.plist', '>townguide<', '>other<', 'URL scheme'],
    ['Info.plist', /(ArbitraryLoads<\/key>\s*)<false/, '$1<true', 'plain HTTP'],
    ['Info.plist', 'RCTAsyncStorage', 'Other', 'backups'],
    ['Info.plist', '>Light<', '>Automatic<', 'dark'],
    ['Info.plist', '700Bold', '750Bold', '700Bold.ttf is missing'],
    ['Info.plist', '$(TOWN_MAPS_KEY)', 'committed', 'TOWN_MAPS_KEY is missing'],
    ['Info.plist', '>LaunchScreen<', '>Gone<', 'Gone.storyboard'],
    [
      'project.pbxproj',
      'TownGuide/SceneDelegate',
      'TownGuide/Gone',
      'does not exist',
    ],
    ['project.pbxproj', /.*xcprivacy in Resources \*\/,/, '', 'PrivacyInfo'],
    ['Podfile', 'LocationAlways', 'Camera', 'LocationAlways is missing'],
    [
      'Podfile',
      "pod 'react-native-maps",
      "# pod 'react-native-maps",
      'maps/Google',
    ],
    ['AppDelegate.swift', 'provideAPIKey', 'other', 'provideAPIKey'],
    [
      'AppDelegate.swift',
      'initializeReactHost',
      'other',
      'initializeReactHost',
    ],
  ])('%s with %s changed fails', (file, from, to, problem) => {
    expect(checkIos(spoiled(file, from, to)).join()).toContain(problem);
  });

  test('the beacon module is linked on iOS alone', () => {
    const {exclude} = JSON.parse(readFile('phone/package.json') ?? '').expo
      .autolinking;
    expect(linkedPackages('ios').includes('beacon-ranging')).toBe(
      !exclude.includes('beacon-ranging'),
    );
    expect(linkedPackages('android')).not.toContain('beacon-ranging');
  });
});

test('a patch that is gone or not applied fails', () => {
  const root = mkdtempSync(path.join(tmpdir(), 'patches-'));
  const copy = (file: string) =>
    cpSync(inRepository(file), path.join(root, file), {recursive: true});
  const notifee = '@notifee+react-native+9.1.8.patch';
  copy('patches');
  captures(
    readFileSync(path.join(root, 'patches', notifee), 'utf8'),
    /^\+\+\+ b\/(.*)/gm,
  ).forEach(copy);
  rmSync(path.join(root, 'patches/react-native-background-fetch+4.4.2.patch'));

  expect(checkPatches(root)).toEqual([
    'Patch: react-native-background-fetch is missing',
    expect.stringMatching(/geolocation.* is not applied/),
  ]);
  rmSync(root, {recursive: true});
});

test('a bundled package that is not linked fails', () => {
  const bundled = [
    '/node_modules/axios/index.js',
    '/node_modules/@notifee/react-native/dist/index.js',
  ];
  for (const platform of ['android', 'ios'] as const) {
    expect(checkLinked(platform, bundled, [])).toEqual([
      '@notifee/react-native is bundled but not linked',
    ]);
    expect(checkLinked(platform, bundled, ['@notifee/react-native'])).toEqual(
      [],
    );
  }
});

describe('a bundle', () => {
  const sound = {code: SERVER_URL, sources: ['/phone/App.tsx']};

  test.each([
    '/phone/app/testing/FakeBackend.ts',
    '/phone/app/services/device/device.web.ts',
    '/demo/town.ts',
  ])('fails with %s in it', file => {
    expect(checkBundle({...sound, sources: [...sound.sources, file]})).toEqual([
      `${file} is in the release`,
    ]);
  });

  test('fails without the app or its server', () => {
    expect(checkBundle(sound)).toEqual([]);
    expect(checkBundle({code: '', sources: []})).toHaveLength(2);
  });
});
