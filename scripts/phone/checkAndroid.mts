import {globSync} from 'node:fs';
import path from 'node:path';
import {mergedPermissions, parseXml} from './mergedPermissions.mts';
import {captures, exactly, unless, type Problems} from './problems.mts';
import {inRepository, type ReadFile} from './repository.mts';

const MAIN = 'phone/android/app/src/main';

const PERMISSIONS = [
  'ACCESS_BACKGROUND_LOCATION',
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'BLUETOOTH maxSdkVersion=30',
  'BLUETOOTH_ADMIN maxSdkVersion=30',
  'BLUETOOTH_CONNECT',
  'BLUETOOTH_SCAN',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
  'WAKE_LOCK',
];

/** Elements that the manifest must hold, each with at least these attributes. */
const ELEMENTS: [tag: string, attributes: Record<string, string>][] = [
  [
    'service',
    {
      'android:name': 'app.notifee.core.ForegroundService',
      'android:foregroundServiceType': 'location',
      'tools:replace': 'android:foregroundServiceType',
    },
  ],
  [
    'application',
    {
      'android:dataExtractionRules': '@xml/data_extraction_rules',
      'android:fullBackupContent': '@xml/backup_rules',
      'android:usesCleartextTraffic': 'false',
    },
  ],
  ['activity', {'android:windowSoftInputMode': 'adjustResize'}],
  [
    'meta-data',
    {
      'android:name': 'com.google.android.geo.API_KEY',
      'android:value': '${mapsKey}',
    },
  ],
  ['data', {'android:scheme': 'townguide'}],
  ['data', {'android:host': '${serverHost}', 'android:pathPrefix': '/app/'}],
  ['package', {'android:name': 'com.twitter.android'}],
  ['package', {'android:name': 'com.facebook.katana'}],
];

function manifestProblems(manifest: string): Problems {
  const document = parseXml(manifest);
  return ELEMENTS.flatMap(([tag, attributes]) =>
    unless(
      [...document.getElementsByTagName(tag)].some(element =>
        Object.entries(attributes).every(
          ([name, value]) => element.getAttribute(name) === value,
        ),
      ),
      `The manifest lacks <${tag}> with ${JSON.stringify(attributes)}`,
    ),
  );
}

function resourceProblems(read: ReadFile): Problems {
  const files = globSync(`${MAIN}/res/*/*`, {cwd: inRepository('.')});
  const present = files
    .map(file => path.parse(file))
    .map(({dir, name}) => `${path.basename(dir).split('-')[0]}/${name}`);
  const markup = [`${MAIN}/AndroidManifest.xml`, ...files]
    .filter(file => file.endsWith('.xml'))
    .map(read)
    .join();
  const notifier = read('phone/app/services/notifications/notifier.ts') ?? '';
  return [
    // AppCompat brings the abc_ pictures.
    ...captures(markup, /@((?:drawable|mipmap|xml)\/(?!abc_)\w+)/g),
    ...captures(notifier, /smallIcon: '(\w+)'/g).map(
      icon => `drawable/${icon}`,
    ),
  ].flatMap(name =>
    unless(present.includes(name), `No resource is named ${name}`),
  );
}

/** The keychain keeps the editor's token among the files, so only databases may be named. */
const backupProblems = (read: ReadFile) =>
  ['backup_rules', 'data_extraction_rules'].flatMap(name =>
    exactly(
      name,
      captures(
        read(`${MAIN}/res/xml/${name}.xml`) ?? '',
        /<include domain="(\w+)"/g,
      ),
      ['database'],
    ),
  );

function gradleProblems(gradle: string, manifest: string, read: ReadFile) {
  return [
    ...captures(gradle, /installed\('([^']+\.ttf|[^']+\/cli)'\)/g).flatMap(
      file =>
        unless(
          read(`node_modules/${file}`),
          `Gradle names ${file}, which is not installed`,
        ),
    ),
    ...captures(manifest, /\$\{(\w+)\}/g).flatMap(name =>
      unless(
        gradle.includes(`${name}: town.`),
        `Gradle gives the manifest no ${name}`,
      ),
    ),
    ...unless(
      !/signingConfigs\.debug|Password\s*=?\s*['"]\w/.test(gradle),
      'A release must be signed with a key from outside the repository',
    ),
  ];
}

/** `libraryFolders` are the packages that autolinking adds to the Android build. */
export function checkAndroid(
  read: ReadFile,
  libraryFolders: string[],
): Problems {
  const manifest = read(`${MAIN}/AndroidManifest.xml`) ?? '';
  const libraries = libraryFolders.flatMap(folder => {
    // Where a library has both, this Gradle plugin is given the first.
    const [text] = ['AndroidManifestNew.xml', 'AndroidManifest.xml'].flatMap(
      name => read(path.join(folder, 'android/src/main', name)) ?? [],
    );
    return text?.trim() ?? [];
  });
  return [
    ...exactly(
      'Permission',
      mergedPermissions(manifest, libraries),
      PERMISSIONS,
    ),
    ...manifestProblems(manifest),
    ...resourceProblems(read),
    ...backupProblems(read),
    ...gradleProblems(
      read('phone/android/app/build.gradle') ?? '',
      manifest,
      read,
    ),
  ];
}
