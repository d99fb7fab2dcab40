import {aSpot} from '../../testing/inputs';
import {townForEachTest} from '../../testing/testTown';

const town = townForEachTest();
const visit = (id: string, headers: Record<string, string> = {}) =>
  town.app.inject({
    url: `/spots/${id}`,
    headers: {host: 'town.example', ...headers},
  });

test('the page has a link card, Call and a way into the app', async () => {
  const {id} = await town.create(
    'spots',
    aSpot({
      name: '古い神社',
      phone: '054-624-3030',
      imageUrls: ['/media/abc.jpg'],
      webUrl: 'https://shrine.example',
      en: {name: 'Old Shrine'},
    }),
  );
  const page = await visit(id, {'x-forwarded-proto': 'https'});
  for (const piece of [
    '"og:title" content="古い神社"',
    '"og:image" content="https://town.example/media/abc.jpg"',
    `"og:url" content="https://town.example/spots/${id}"`,
    'href="tel:054-624-3030"',
    `href="/app/spots/${id}"`,
  ]) {
    expect(page.body).toContain(piece);
  }
  expect(page.headers['content-security-policy']).toContain(
    "script-src 'self'",
  );
  expect((await visit(id, {'accept-language': 'en-GB'})).body).toContain(
    '<h1>Old Shrine</h1>',
  );
});

test('what editors type stays text', async () => {
  const typed = `"'><script>alert(1)</script>=1+1$&`;
  await town.call('PUT', '/editor/town', {name: typed});
  const {id} = await town.create(
    'spots',
    aSpot({
      name: typed,
      summary: typed,
      address: typed,
      hours: typed,
      imageUrls: [`https://pictures.example/${typed}`],
    }),
  );
  const {body} = await visit(id, {'x-forwarded-host': typed});
  expect(body).not.toMatch(/<script|"'|tel:/);
  expect(body).toContain(
    '<h1>&quot;&#39;&gt;&lt;script&gt;alert(1)&lt;/script&gt;=1+1$&amp;</h1>',
  );
});

test('a draft looks the same as a spot that never was', async () => {
  const draft = await town.create('spots', aSpot({published: false}));
  const hidden = await visit(draft.id);
  expect(hidden.statusCode).toBe(404);
  expect(hidden.body).toBe((await visit('a%00b')).body);
});
