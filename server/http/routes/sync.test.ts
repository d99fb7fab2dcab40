import {brotliDecompressSync, gunzipSync} from 'node:zlib';
import type {Content} from '@town-guide/core/schemas/content';
import * as fc from 'fast-check';
import {seededSpots} from '../../../bench/seededTown';
import {editContent} from '../../content/edit';
import {aNotice, aSpot} from '../../testing/inputs';
import {synced} from '../../testing/phone';
import {townForEachTest} from '../../testing/testTown';

const town = townForEachTest();
afterEach(() => jest.restoreAllMocks());

const fill = (count: number) =>
  editContent(town.data.db, edit =>
    edit.putMany(
      'spots',
      seededSpots(count).map(fields => ({id: fields.id, fields})),
    ),
  );

const step = fc.record({
  action: fc.constantFrom(
    ...(['create', 'save', 'delete', 'access', 'town', 'sync'] as const),
  ),
  kind: fc.constantFrom('spots' as const, 'notices' as const),
  pick: fc.nat(),
  published: fc.boolean(),
  clockStep: fc.constantFrom(0, 0, 1, -5000, 60_000),
});

test('any run of changes, synced at any points, equals a fresh download', async () => {
  let now = Date.now();
  jest.spyOn(Date, 'now').mockImplementation(() => now);
  const phones: (Content | null)[] = [null, null, null];
  const ids = {spots: [] as string[], notices: [] as string[]};
  const shown = new Map<string, string>();
  let changes = 0;

  const runs = fc.array(step, {minLength: 4, maxLength: 20});
  const property = fc.asyncProperty(runs, async steps => {
    for (const {action, kind, pick, published, clockStep} of steps) {
      now += clockStep;
      const name = `Change ${changes++}`;
      const input =
        kind === 'spots'
          ? aSpot({name, published})
          : aNotice({title: name, published});
      let id = ids[kind][pick % ids[kind].length];
      if (action === 'sync') {
        phones[pick % 3] = await synced(town, phones[pick % 3]);
      } else if (action === 'access' || action === 'town') {
        await town.call('PUT', `/editor/${action}`, {name, body: name});
      } else if (action === 'delete' && id) {
        await town.call('DELETE', `/editor/${kind}/${id}`);
        ids[kind] = ids[kind].filter(other => other !== id);
        shown.delete(id);
      } else {
        if (action === 'save' && id) {
          await town.call('PUT', `/editor/${kind}/${id}`, input);
        } else {
          id = (await town.create(kind, input)).id;
          ids[kind].push(id);
        }
        shown.delete(id);
        if (published) {
          shown.set(id, name);
        }
      }
    }
    const fresh = await synced(town);
    expect(
      new Map([
        ...fresh.spots.map(spot => [spot.id, spot.name] as const),
        ...fresh.notices.map(notice => [notice.id, notice.title] as const),
      ]),
    ).toEqual(shown);
    for (const phone of phones) {
      expect(await synced(town, phone)).toEqual(fresh);
    }
  });
  await fc.assert(property, {seed: 7, numRuns: 40, endOnFailure: true});
});

test('among 5,000 spots, one edit moves under 2 KB and none next to nothing', async () => {
  const [first] = await fill(5000);
  const sync = (since: string) => town.call('GET', `/content?since=${since}`);
  const {updatedAt, spots} = await town.content();
  expect(spots).toHaveLength(5000);
  expect((await sync(updatedAt)).rawPayload.length).toBeLessThan(200);

  await town.call('PUT', `/editor/spots/${first?.id}`, {...first, name: '新'});
  const delta = await sync(updatedAt);
  expect(delta.rawPayload.length).toBeLessThan(2048);
  expect(delta.json()).toMatchObject({full: false, spots: [{name: '新'}]});
});

test('a draft leaves no trace, even once deleted', async () => {
  const {updatedAt} = await town.content();
  const draft = await town.create('spots', aSpot({published: false}));
  await town.call('PUT', `/editor/spots/${draft.id}`, draft);
  await town.call('DELETE', `/editor/spots/${draft.id}`);
  expect(JSON.stringify(await town.content(updatedAt))).not.toContain(draft.id);
});

test("an importer's private data is never sent", async () => {
  const [fields] = seededSpots(1);
  await editContent(town.data.db, async edit => {
    await edit.put('spots', {fields: fields!, source: 'private'});
    await edit.setDocument('notes', 'private');
  });
  expect(JSON.stringify(await town.content())).not.toContain('private');
});

test('a since from another history gets everything, and nonsense is refused', async () => {
  await fill(1);
  for (const since of ['2001-01-01T00:00:00Z', '2999-01-01T00:00:00Z']) {
    expect(await town.content(since)).toMatchObject({
      full: true,
      spots: {length: 1},
    });
  }
  for (const since of ['yesterday', '1', 'foo 2030']) {
    expect(await town.content(since)).toHaveProperty('fields.since');
  }
});

test('the bundle is compressed as asked, and its ETag holds until a change', async () => {
  await fill(20);
  const get = (headers: Record<string, string>) =>
    town.app.inject({url: '/content', headers});
  const plain = await get({});
  const brotli = await get({'accept-encoding': 'gzip, deflate, br'});
  const gzip = await get({'accept-encoding': 'gzip, br;q=0'});
  expect(brotliDecompressSync(brotli.rawPayload).toString()).toBe(plain.body);
  expect(gunzipSync(gzip.rawPayload).toString()).toBe(plain.body);

  const conditional = {'if-none-match': String(plain.headers.etag)};
  expect((await get(conditional)).statusCode).toBe(304);
  await town.create('spots', aSpot());
  expect((await get(conditional)).statusCode).toBe(200);
});

test('the feed holds each push once, newest first, for 30 days', async () => {
  const feed = async () =>
    (await town.app.inject('/pushes/recent')).json().pushes;
  const send = (push: object) => town.call('POST', '/editor/pushes', push);
  const longAgo = Date.now() - 31 * 24 * 3600_000;
  await town.data.db.write(queries =>
    queries
      .insertInto('pushes')
      .values({id: 'old', body: '{}', sentAt: longAgo})
      .execute(),
  );
  expect(await feed()).toEqual([]);

  await Promise.all([1, 2].map(() => send({id: 'one', title: 'First'})));
  await send({title: 'Second', topic: 'Events'});
  expect(await feed()).toMatchObject([
    {title: 'Second', topic: 'Events'},
    {title: 'First', id: 'one'},
  ]);

  const draft = await town.create('notices', aNotice({published: false}));
  const early = await send({title: 'x', linkType: 'notice', linkId: draft.id});
  expect(early.json().fields.linkId).toContain('Publish');
});
