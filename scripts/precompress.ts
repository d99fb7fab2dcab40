// Writes Brotli and gzip copies beside the browser app's files, for the server to send as they are.
import {globSync} from 'node:fs';
import {readFile, writeFile} from 'node:fs/promises';
import {compress, encodings, fileSuffixes} from '../server/compress';

/** The best setting is slow, so it is kept for scripts, which hold up the first screen. */
const SCRIPT_QUALITY = 9;

async function writeCopies(file: string) {
  const bytes = await readFile(file);
  const quality = file.endsWith('.js') ? SCRIPT_QUALITY : undefined;
  for (const encoding of encodings) {
    const copy = await compress(bytes, encoding, quality);
    await writeFile(file + fileSuffixes[encoding], copy);
  }
}

const files = globSync('**/*.{html,css,js,mjs,json,svg,wasm,ttf,otf}');
void Promise.all(files.map(writeCopies));
