import * as fc from 'fast-check';
import {directionsUrl} from './directions';
import {
  postLength,
  shareableSpot,
  shareText,
  shareUrl,
  socialApps,
} from './share';
import {aSpot} from './testing/aSpot';

const SERVER = 'https://town.example';
const parameters = (url: string) =>
  Object.fromEntries(new URL(url).searchParams);

test('each app gets the name, summary and link as plain text', () => {
  const item = {
    title: 'Fish & Chips #1',
    summary: '100% 地魚\n+お茶?',
    link: 'https://shop.example/店 1?a=1&b=%20',
  };
  const text = 'Fish & Chips #1\n100% 地魚 +お茶?';
  const link = 'https://shop.example/%E5%BA%97%201?a=1&b=%20';
  expect(parameters(shareUrl('line', item))).toEqual({
    text: `${text}\n${link}`,
  });
  expect(parameters(shareUrl('twitter', item))).toEqual({text, url: link});
  expect(parameters(shareUrl('facebook', item))).toEqual({u: link});
});

test("the link is the spot's own, or else its share page", () => {
  const spot = aSpot('寺', {id: 'a/b', body: '古い', en: {name: 'Temple'}});
  expect(shareableSpot(spot, 'en', SERVER)).toEqual({
    title: 'Temple',
    summary: '古い',
    link: `${SERVER}/spots/a%2Fb`,
  });
  const webUrl = 'https://temple.example/';
  expect(shareableSpot({...spot, webUrl}, 'ja', SERVER).link).toBe(webUrl);
});

test('a long summary is cut between characters', () => {
  const text = shareText({
    title: '寺',
    summary: '🐟'.repeat(200),
    link: SERVER,
  });
  expect(text).toBe(`寺\n${'🐟'.repeat(79)}…`);
});

test('any text fits a post and makes a valid address', () => {
  const anyUnit = fc.oneof(fc.constantFrom('\ud83d', '魚', '🐟'), fc.string());
  const text = fc.string({unit: anyUnit, size: 'large', maxLength: 300});
  fc.assert(
    fc.property(text, text, (title, summary) => {
      const item = {title, summary, link: SERVER};
      expect(postLength(shareText(item)) + 24).toBeLessThanOrEqual(280);
      socialApps.forEach(app =>
        expect(new URL(shareUrl(app, item)).hash).toBe(''),
      );
    }),
    {seed: 3},
  );
});

test('directions lead to the point on foot', () => {
  const point = {lat: 34.86473, lng: 1e-7};
  expect(parameters(directionsUrl('apple', point))).toEqual({
    daddr: '34.864730,0.000000',
    dirflg: 'w',
  });
  expect(parameters(directionsUrl('google', point))).toMatchObject({
    destination: '34.864730,0.000000',
    travelmode: 'walking',
  });
});
