import path from 'node:path';
import {parse} from 'simple-plist';
import {z} from 'zod';
import {captures, exactly, unless, type Problems} from './problems.mts';
import type {ReadFile} from './repository.mts';
import {nativeSettings} from './townSettings.mts';

const APP = 'phone/ios/TownGuide';

const HANDLERS = [
  'Bluetooth',
  'LocationAccuracy',
  'LocationAlways',
  'LocationWhenInUse',
  'Notifications',
];
/** The App Store wants these two because the image picker's code mentions them. */
const PICKER_DESCRIPTIONS = [
  'NSCameraUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const names = z.array(z.string()).default([]);
const infoSchema = z.looseObject({
  BGTaskSchedulerPermittedIdentifiers: names,
  UIAppFonts: names,
  UIBackgroundModes: names,
  CFBundleURLTypes: z.array(z.object({CFBundleURLSchemes: names})).default([]),
  NSAppTransportSecurity: z.record(z.string(), z.unknown()).default({}),
  NSLocationTemporaryUsageDescriptionDictionary: z
    .record(z.string(), z.string())
    .optional(),
});
type Info = z.infer<typeof infoSchema>;

function descriptionProblems(info: Info, read: ReadFile): Problems {
  const wanted = HANDLERS.flatMap(name =>
    captures(
      read(
        `node_modules/react-native-permissions/ios/${name}/RNPermissionHandler${name}.mm`,
      ) ?? '',
      /@"(NS\w+UsageDescription\w*)"/g,
    ),
  );
  const given = Object.keys(info).filter(key =>
    key.includes('UsageDescription'),
  );
  const texts = [
    ...given.filter(key => typeof info[key] === 'string'),
    ...Object.keys(info.NSLocationTemporaryUsageDescriptionDictionary ?? {}),
  ];
  return [
    ...exactly('Info.plist', given, [...wanted, ...PICKER_DESCRIPTIONS]),
    ...['en', 'ja'].flatMap(language =>
      exactly(
        `${language}.lproj`,
        captures(
          read(`${APP}/${language}.lproj/InfoPlist.strings`) ?? '',
          /^"(\w+)" = "[^"]+";$/gm,
        ),
        texts,
      ),
    ),
  ];
}

const infoProblems = (info: Info): Problems => [
  ...exactly('Background mode', info.UIBackgroundModes, [
    'bluetooth-central',
    'fetch',
    'location',
  ]),
  ...exactly('Background task', info.BGTaskSchedulerPermittedIdentifiers, [
    'com.transistorsoft.fetch',
  ]),
  ...exactly(
    'URL scheme',
    info.CFBundleURLTypes.flatMap(type => type.CFBundleURLSchemes),
    ['townguide'],
  ),
  ...unless(
    !info.NSAppTransportSecurity.NSAllowsArbitraryLoads,
    'Info.plist allows plain HTTP',
  ),
  ...unless(
    info.RCTAsyncStorageExcludeFromBackup === false,
    'Stamps are left out of backups',
  ),
  ...unless(info.UIUserInterfaceStyle === 'Light', 'The app has no dark look'),
];

function projectProblems(info: Info, read: ReadFile): Problems {
  const project = read(`${APP}.xcodeproj/project.pbxproj`) ?? '';
  const files = captures(project, /path = "?((?:TownGuide|\.\.)\/[^";]+)/g).map(
    file =>
      file.endsWith('.xcassets') ? `${file}/AppIcon.appiconset/icon.png` : file,
  );
  const resources = captures(project, /\/\* (\S+) in Resources \*\/,/g);
  const settingsUsed = captures(
    [
      project,
      read(`${APP}/Info.plist`),
      read(`${APP}/TownGuide.entitlements`),
    ].join(),
    /\$\((TOWN_\w+)\)/g,
  );
  return [
    ...files.flatMap(file =>
      unless(
        read(path.join('phone/ios', file)),
        `Xcode names ${file}, which does not exist`,
      ),
    ),
    ...[
      'PrivacyInfo.xcprivacy',
      'InfoPlist.strings',
      `${info.UILaunchStoryboardName}.storyboard`,
    ].flatMap(name =>
      unless(resources.includes(name), `Xcode does not bundle ${name}`),
    ),
    // Ionicons comes with its pod.
    ...exactly('Font', info.UIAppFonts, [
      'Ionicons.ttf',
      ...resources.filter(name => name.endsWith('.ttf')),
    ]),
    ...exactly(
      'Build setting',
      settingsUsed,
      captures(nativeSettings({}), /^(\w+) =/gm),
    ),
  ];
}

function podfileProblems(read: ReadFile): Problems {
  const podfile = read('phone/ios/Podfile') ?? '';
  const handlers = captures(podfile, /^setup_permissions\(%w\[(.*)\]\)/gm);
  return [
    ...exactly(
      'Permission handler',
      handlers.flatMap(list => list.split(' ')),
      HANDLERS,
    ),
    ...unless(
      /^\s*pod 'react-native-maps\/Google'[^]*use_native_modules!/m.test(
        podfile,
      ),
      'The Podfile must name react-native-maps/Google before autolinking',
    ),
  ];
}

export function checkIos(read: ReadFile): Problems {
  const info = infoSchema.parse(parse(read(`${APP}/Info.plist`) ?? ''));
  const appDelegate = read(`${APP}/AppDelegate.swift`) ?? '';
  return [
    ...descriptionProblems(info, read),
    ...infoProblems(info),
    ...projectProblems(info, read),
    ...podfileProblems(read),
    ...['provideAPIKey', 'initializeReactHost'].flatMap(call =>
      unless(
        appDelegate.includes(`.${call}(`),
        `AppDelegate never calls ${call}`,
      ),
    ),
  ];
}
