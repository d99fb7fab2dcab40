import {readdir} from 'node:fs/promises';
import {crc32} from 'node:zlib';
import {limits} from '@town-guide/core/limits';
import {listSizeOf} from '@town-guide/core/media';
import sharp from 'sharp';
import {townForEachTest} from '../testing/testTown';

const town = townForEachTest();
const picture = (width: number, height: number) =>
  sharp({create: {width, height, channels: 3, background: 'teal'}});
const padded = (start: string, size: number) =>
  Buffer.concat([Buffer.from(start, 'latin1')], size);

test('a photo is turned upright, stripped, and kept in two sizes', async () => {
  const photo = await picture(3200, 1600)
    .withExif({IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '34/1 51/1 0/1'}})
    .withMetadata({orientation: 6})
    .jpeg()
    .toBuffer();
  const {url, type} = (
    await town.upload('/media', photo, {fileName: '../x.pdf'})
  ).json();
  expect(type).toBe('picture');
  for (const [link, height] of [
    [url, 1600],
    [listSizeOf(url), 480],
  ]) {
    const answer = await town.app.inject(link);
    expect(answer.headers['content-type']).toBe('image/jpeg');
    const stored = await sharp(answer.rawPayload).metadata();
    expect([stored.width, stored.height]).toEqual([height / 2, height]);
    expect(stored.exif).toBeUndefined();
  }
  expect((await town.upload('/media', photo)).json().url).toBe(url);
});

test.each(['png', 'webp', 'gif', 'avif'] as const)(
  '%s is taken',
  async format => {
    const file = await picture(16, 16).toFormat(format).toBuffer();
    expect((await town.upload('/media', file)).json().url).toMatch(/\.jpg$/);
  },
);

test('a PDF is kept byte for byte, and can be fetched in parts', async () => {
  const pdf = padded('%PDF-1.7\n', 3 * 2 ** 20);
  const {url, sizeBytes} = (await town.upload('/media', pdf)).json();
  expect(sizeBytes).toBe(pdf.length);
  expect((await town.app.inject(url)).rawPayload.equals(pdf)).toBe(true);
  const start = await town.app.inject({url, headers: {range: 'bytes=0-3'}});
  expect([start.statusCode, start.body]).toEqual([206, '%PDF']);
});

async function claimingToBeHuge() {
  const png = await picture(1, 1).png().toBuffer();
  png.writeUInt32BE(10_001, 16);
  png.writeUInt32BE(10_000, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}
const cutShort = async () =>
  (await picture(900, 900).jpeg().toBuffer()).subarray(0, 2000);

test.each<[string, () => Promise<Buffer> | Buffer | string, number, RegExp]>([
  ['an empty file', () => '', 415, /not a JPEG/],
  [
    'an SVG',
    () => '<svg onload="alert(1)" width="1" height="1"/>',
    415,
    /not a JPEG/,
  ],
  ['half a JPEG', cutShort, 400, /damaged/],
  ['too many pixels', claimingToBeHuge, 413, /100 megapixels/],
  [
    'a heavy picture',
    () => padded('\xff\xd8\xff', limits.pictureBytes + 1),
    413,
    /25 MB/,
  ],
  ['a heavy PDF', () => padded('%PDF-', limits.pdfBytes + 1), 413, /100 MB/],
])(
  '%s is refused, and nothing is stored',
  async (_name, file, status, cause) => {
    const answer = await town.upload('/media', await file(), {
      fileName: 'a.jpg',
    });
    expect([answer.statusCode, answer.json().message]).toEqual([
      status,
      expect.stringMatching(cause),
    ]);
    expect(await readdir(town.data.mediaFolder)).toEqual([]);
  },
);

test('an upload with no file, or cut short, stores nothing', async () => {
  const cut =
    '--b\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n%PDF-1.7 and then silence';
  for (const [body, type] of [
    ['{}', 'application/json'],
    ['--b--', 'multipart/form-data; boundary=b'],
    ['x', 'multipart/form-data'],
    [cut, 'multipart/form-data; boundary=b'],
  ]) {
    const answer = await town.call('POST', '/media', body, {
      'content-type': type,
    });
    expect(answer.statusCode).toBe(400);
  }
  expect(await readdir(town.data.mediaFolder)).toEqual([]);
});
