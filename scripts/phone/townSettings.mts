import {parseEnvFiles} from '@expo/env';
import {z} from 'zod';
import {inRepository} from './repository.mts';

const SAMPLE_APP_ID = 'org.example.townguide';

const matching = (pattern: RegExp, advice: string) =>
  z.string().regex(pattern, advice);

const serverAddress = z
  .url({
    protocol: /^https?$/,
    error: 'Give an address such as https://guide.example.jp',
    abort: true,
  })
  .refine(
    address => address.replace(/\/$/, '') === new URL(address).origin,
    'Give the address in lower case and with no path, as in https://guide.example.jp',
  );

const settingsSchema = z.object({
  EXPO_PUBLIC_SERVER_URL: serverAddress.optional(),
  EXPO_PUBLIC_MAPS_KEY: matching(
    /^[\w-]+$/,
    'A key has only letters, digits, - and _',
  ).default(''),
  EXPO_PUBLIC_SENTRY_DSN: z.url('Give the DSN that Sentry shows').optional(),
  // Android refuses hyphens, and iOS underscores.
  APP_ID: matching(
    /^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/i,
    'Use letters, digits and dots, as in jp.example.guide',
  ).default(SAMPLE_APP_ID),
  // These would be read as syntax by Xcode or Android's tools.
  APP_NAME: matching(
    /^(?![@?])(?!.*\/\/)[^$\\;"\n]+$/,
    'Leave out $ \\ ; " and //, and do not start with @ or ?',
  ).default('Town Guide'),
  APP_VERSION: matching(
    /^\d+\.\d+\.\d+$/,
    'Use three numbers, as in 1.0.0',
  ).default('1.0.0'),
  APP_BUILD: matching(/^[1-9]\d{0,8}$/, 'Use a whole number').default('1'),
  APPLE_TEAM_ID: matching(
    /^[A-Z\d]{10}$/,
    'A team id has ten capitals and digits',
  ).default(''),
});

const releaseSchema = settingsSchema
  .refine(given => given.EXPO_PUBLIC_SERVER_URL?.startsWith('https:'), {
    path: ['EXPO_PUBLIC_SERVER_URL'],
    error: "A release needs the town's server, with an https address",
  })
  .refine(given => given.APP_ID !== SAMPLE_APP_ID, {
    path: ['APP_ID'],
    error: "A release needs the town's own app id",
  });

type Variables = Record<string, string | undefined>;

/** Read as Metro reads it: a variable of the environment wins over the file. */
export const townVariables = (): Variables => ({
  ...parseEnvFiles([inRepository('phone/.env')]).env,
  ...process.env,
});

export function parseTownSettings(
  variables: Variables,
  {release = false} = {},
) {
  const given = Object.entries(variables).filter(([, value]) => value);
  const {data, error} = (release ? releaseSchema : settingsSchema).safeParse(
    Object.fromEntries(given),
  );
  if (error) {
    const lines = error.issues.map(
      ({path, message}) => `phone/.env: ${path.join()}: ${message}`,
    );
    throw new Error(lines.join('\n'));
  }
  return data;
}

/**
 * Both an xcconfig file and Java properties. The prefix matters: Xcode hands its settings to build
 * phases as variables, which would otherwise win over a newer phone/.env.
 */
export function nativeSettings(variables: Variables) {
  const town = parseTownSettings(variables);
  const server = new URL(town.EXPO_PUBLIC_SERVER_URL ?? 'http://localhost');
  return Object.entries({
    TOWN_APP_ID: town.APP_ID,
    TOWN_APP_NAME: town.APP_NAME,
    TOWN_APP_VERSION: town.APP_VERSION,
    TOWN_APP_BUILD: town.APP_BUILD,
    TOWN_APPLE_TEAM_ID: town.APPLE_TEAM_ID,
    TOWN_MAPS_KEY: town.EXPO_PUBLIC_MAPS_KEY,
    TOWN_SERVER_HOST: server.hostname,
  })
    .map(([name, value]) => `${name} = ${value}\n`)
    .join('');
}
