import * as Sentry from '@sentry/react-native';
import {reportError, startCrashReports} from './crashReports';

jest.unmock('@sentry/react-native');

const sent = [];
const inMemory = () => ({
  send: async envelope => void sent.push(envelope),
  flush: async () => true,
});

beforeAll(() => {
  // In development Sentry would ask Metro to read stack traces.
  global.__DEV__ = false;
  jest.spyOn(console, 'error').mockImplementation(() => {});
});
afterAll(() => Sentry.close());

test('without a DSN, Sentry is not started', () => {
  startCrashReports(null, inMemory);
  reportError(new Error('Unheard'));
  expect(Sentry.getClient()).toBeUndefined();
});

test('a report holds the error and the release, and nothing about the visitor', async () => {
  startCrashReports('https://key@sentry.invalid/1', inMemory);
  Sentry.setUser({id: 'installation', username: 'Umi'});
  Sentry.setExtra('nickname', 'Umi');
  Sentry.addBreadcrumb({message: 'Umi opened the clinic'});
  reportError(
    new TypeError(
      `No spot at 34.86712,138.32301 for umi@mail.example ${'ab'.repeat(32)} 090-0000-0000 https://town.example/app/search?q=clinic`,
    ),
  );
  await Sentry.flush();

  expect(sent).toHaveLength(1);
  const [[, [[{type}, event]]]] = sent;
  expect(type).toBe('event');
  expect(event.release).toMatch(/^town-guide-ios@/);
  expect(event.exception.values).toMatchObject([
    {
      type: 'TypeError',
      value:
        'No spot at [hidden],[hidden] for [hidden] [hidden] [hidden] [hidden]',
      stacktrace: {
        frames: expect.arrayContaining([
          expect.objectContaining({lineno: expect.any(Number)}),
        ]),
      },
    },
  ]);
  expect(event.sdk.settings).toEqual({infer_ip: 'never'});
  expect(JSON.stringify(sent)).not.toMatch(/Umi|installation|clinic/);
});
