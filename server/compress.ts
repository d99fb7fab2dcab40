import {promisify} from 'node:util';
import {brotliCompress, constants, gzip} from 'node:zlib';

/** Best first. */
export const encodings = ['br', 'gzip'] as const;
export type Encoding = (typeof encodings)[number];

export const fileSuffixes = {br: '.br', gzip: '.gz'} as const;

/** Runs off the event loop. The default quality suits answers that someone is waiting for. */
export function compress(bytes: Uint8Array, encoding: Encoding, quality = 5) {
  return encoding === 'gzip'
    ? promisify(gzip)(bytes)
    : promisify(brotliCompress)(bytes, {
        params: {
          [constants.BROTLI_PARAM_QUALITY]: quality,
          [constants.BROTLI_PARAM_SIZE_HINT]: bytes.length,
        },
      });
}
