import {createHash} from 'node:crypto';
import {writeFile} from 'node:fs/promises';
import {limits} from '@town-guide/core/limits';
import type {StoredMedia} from '@town-guide/core/schemas/editorApi';
import {Refusal, tooLarge} from '../refusal';
import {nameFor, publish, withScratchPath} from './files';

const HEAD_LENGTH = 12;

/** Told from the first bytes. SVG is left out: it is a program as much as a picture. */
const uploadTypes = [
  {
    type: 'pdf',
    signature: /^%PDF-/,
    maxBytes: limits.pdfBytes,
    name: {en: 'A PDF', ja: 'PDF'},
  },
  {
    type: 'picture',
    signature: /^(\xff\xd8\xff|\x89PNG|GIF8|RIFF.{4}WEBP|.{4}ftypavif)/s,
    maxBytes: limits.pictureBytes,
    name: {en: 'A picture', ja: '画像'},
  },
] as const;

function typeOf(head: string) {
  const found = uploadTypes.find(({signature}) => signature.test(head));
  if (!found) {
    throw new Refusal(415, {
      en: 'The file is not a JPEG, PNG, WebP, GIF, AVIF or PDF',
      ja: 'JPEG、PNG、WebP、GIF、AVIF、PDF のいずれかを選んでください',
    });
  }
  return found;
}

/** Goes through a file, never whole into memory, and stops at the first byte too many. */
export const storeUpload = (
  mediaFolder: string,
  upload: AsyncIterable<Buffer>,
) =>
  withScratchPath(mediaFolder, async (file): Promise<StoredMedia> => {
    const hash = createHash('sha256');
    let head = '';
    let sizeBytes = 0;
    async function* checkedChunks() {
      for await (const chunk of upload) {
        head += chunk.toString('latin1', 0, HEAD_LENGTH - head.length);
        sizeBytes += chunk.length;
        const known = head.length === HEAD_LENGTH && typeOf(head);
        if (known && sizeBytes > known.maxBytes) {
          throw tooLarge(known.name, known.maxBytes);
        }
        hash.update(chunk);
        yield chunk;
      }
    }
    await writeFile(file, checkedChunks(), {flush: true});

    const {type} = typeOf(head);
    if (type === 'picture') {
      const {storePicture} = await import('./pictures');
      return {type, ...(await storePicture(mediaFolder, file))};
    }
    const name = `${nameFor(hash.digest('hex'))}.pdf`;
    return {type, sizeBytes, url: await publish(mediaFolder, file, name)};
  });
