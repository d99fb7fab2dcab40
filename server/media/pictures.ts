import {limits} from '@town-guide/core/limits';
import sharp from 'sharp';
import {digest} from '../digest';
import {Refusal} from '../refusal';
import {nameFor, writeMedia} from './files';

const FULL_SIZE = 1600;
const LIST_SIZE = 480;

// Each picture is read once, so a cache would only hold memory.
sharp.cache(false);

const unreadable = (cause: unknown) => {
  const tooManyPixels = String(cause).includes('pixel limit');
  const megapixels = limits.picturePixels / 1e6;
  return tooManyPixels
    ? new Refusal(413, {
        en: `A picture may have at most ${megapixels} megapixels`,
        ja: `画像は ${megapixels} メガピクセルまでです`,
      })
    : new Refusal(400, {
        en: 'The picture is damaged and cannot be read',
        ja: '画像が壊れているため読み込めません',
      });
};

/** sharp writes no metadata unless asked, so the camera's position is left behind. */
const jpegWithin = (source: Uint8Array | string, size: number) =>
  sharp(source, {limitInputPixels: limits.picturePixels, failOn: 'error'})
    .autoOrient()
    .resize(size, size, {fit: 'inside', withoutEnlargement: true})
    .flatten({background: 'white'})
    .jpeg({quality: 82, progressive: true})
    .toBuffer()
    .catch(cause => Promise.reject(unreadable(cause)));

/** Stores a picture, given as bytes or a path, in full and list sizes. */
export async function storePicture(
  mediaFolder: string,
  source: Uint8Array | string,
) {
  const full = await jpegWithin(source, FULL_SIZE);
  const name = nameFor(digest(full));
  const list = await jpegWithin(full, LIST_SIZE);
  await writeMedia(mediaFolder, `${name}-list.jpg`, list);
  const url = await writeMedia(mediaFolder, `${name}.jpg`, full);
  return {url, sizeBytes: full.length};
}
