import {
  getDocument,
  GlobalWorkerOptions,
} from 'pdfjs-dist/legacy/build/pdf.mjs';

// A page on file:// can load neither modules nor a worker's file, so the build writes both of these in.
declare const WORKER_SOURCE: string;
/** Character maps, symbol fonts and picture decoders: base64, by file name. */
declare const DATA_FILES: Record<string, string>;

class BuiltInData {
  async fetch({filename}: {filename: string}) {
    const base64 = DATA_FILES[filename];
    if (base64 === undefined) {
      throw new Error(`${filename} is not built in`);
    }
    return Uint8Array.from(atob(base64), letter => letter.charCodeAt(0));
  }
}

/** Only a file that the app already holds: a link must not show a stranger's PDF under the town's address. */
export function openPdf(url: string) {
  if (!/^(file|blob):/.test(url)) {
    throw new Error('Not a file of the app');
  }
  GlobalWorkerOptions.workerPort = new Worker(
    URL.createObjectURL(new Blob([WORKER_SOURCE], {type: 'text/javascript'})),
  );
  return getDocument({url, BinaryDataFactory: BuiltInData}).promise;
}
