import {randomUUID} from 'node:crypto';
import {open, rename, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {compress, encodings, fileSuffixes} from '../compress';
import {digest} from '../digest';

/** Named after the content, so a name never changes its meaning and can be cached for good. */
export const nameFor = (contentHash: string) => contentHash.slice(0, 32);

/** Hands `work` a path that is never served, and removes whatever is left there. */
export async function withScratchPath<Result>(
  folder: string,
  work: (file: string) => Promise<Result>,
) {
  const file = path.join(folder, `.${randomUUID()}`);
  try {
    return await work(file);
  } finally {
    await rm(file, {recursive: true, force: true});
  }
}

export async function flush(fileOrFolder: string) {
  const handle = await open(fileOrFolder);
  await handle.sync().finally(() => handle.close());
}

/** Gives a flushed scratch file its public name, durably, and answers its link. */
export async function publish(mediaFolder: string, file: string, name: string) {
  await rename(file, path.join(mediaFolder, name));
  await flush(mediaFolder);
  return `/media/${name}`;
}

export const writeMedia = (
  mediaFolder: string,
  name: string,
  bytes: Uint8Array,
) =>
  withScratchPath(mediaFolder, async file => {
    await writeFile(file, bytes, {flush: true});
    return publish(mediaFolder, file, name);
  });

export const storePdf = (mediaFolder: string, pdf: Uint8Array) =>
  writeMedia(mediaFolder, `${nameFor(digest(pdf))}.pdf`, pdf);

/** For the base map. Compressed copies are kept beside it. */
export async function storeJson(mediaFolder: string, value: unknown) {
  const bytes = Buffer.from(JSON.stringify(value));
  const name = `${nameFor(digest(bytes))}.json`;
  for (const encoding of encodings) {
    const copy = await compress(bytes, encoding);
    await writeMedia(mediaFolder, name + fileSuffixes[encoding], copy);
  }
  return writeMedia(mediaFolder, name, bytes);
}
