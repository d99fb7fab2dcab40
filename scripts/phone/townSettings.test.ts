import {parseEnv} from 'node:util';
import {readFile} from './repository.mts';
import {nativeSettings, parseTownSettings} from './townSettings.mts';

const town = {
  EXPO_PUBLIC_SERVER_URL: 'https://guide.example.jp:8443/',
  EXPO_PUBLIC_MAPS_KEY: 'key_1-2',
  APP_ID: 'jp.example.guide',
  APP_NAME: "凪ノ浦 Walker's & Co",
  APP_VERSION: '2.1.0',
  APP_BUILD: '7',
  APPLE_TEAM_ID: 'ABCDE12345',
};
const release = {release: true};

test("Gradle and Xcode get the town's settings", () => {
  expect(nativeSettings(town).split('\n')).toEqual([
    'TOWN_APP_ID = jp.example.guide',
    "TOWN_APP_NAME = 凪ノ浦 Walker's & Co",
    'TOWN_APP_VERSION = 2.1.0',
    'TOWN_APP_BUILD = 7',
    'TOWN_APPLE_TEAM_ID = ABCDE12345',
    'TOWN_MAPS_KEY = key_1-2',
    'TOWN_SERVER_HOST = guide.example.jp',
    '',
  ]);
  expect(parseTownSettings(town, release)).toEqual(town);
});

test('the example file serves for a debug build, and names what a release lacks', () => {
  const example = parseEnv(readFile('phone/.env.example') ?? '');
  expect(Object.keys(example)).toEqual(
    expect.arrayContaining(Object.keys(town)),
  );
  expect(nativeSettings(example)).toBe(nativeSettings({}));
  expect(() => parseTownSettings(example, release)).toThrow(
    /EXPO_PUBLIC_SERVER_URL: A release needs.*\n.*APP_ID: A release needs/,
  );
});

test('plain HTTP serves for a debug build only', () => {
  const local = {...town, EXPO_PUBLIC_SERVER_URL: 'http://localhost:3000'};
  expect(parseTownSettings(local)).toEqual(local);
  expect(() => parseTownSettings(local, release)).toThrow('https');
});

test.each([
  ['EXPO_PUBLIC_SERVER_URL', 'guide.example.jp'],
  ['EXPO_PUBLIC_SERVER_URL', 'https://guide.example.jp/app'],
  ['EXPO_PUBLIC_MAPS_KEY', 'two words'],
  ['EXPO_PUBLIC_SENTRY_DSN', 'abc123'],
  ['APP_ID', 'jp.example.town-guide'],
  ['APP_ID', 'jp.example.town_guide'],
  ['APP_ID', 'guide'],
  ['APP_NAME', 'Sea // Hills'],
  ['APP_NAME', '@town'],
  ['APP_NAME', '$(HOME)'],
  ['APP_VERSION', '1.0'],
  ['APP_BUILD', '0'],
  ['APPLE_TEAM_ID', 'team'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => parseTownSettings({...town, [name]: value})).toThrow(
    `phone/.env: ${name}: `,
  );
});
