import {PDF_MARK_BYTES} from '@town-guide/core/pamphlets/pdfFile';
import axios from 'axios';
import {createStore, del, get, keys, set} from 'idb-keyval';
import {STALL_MS, type PdfDownload, type PdfFiles} from './types';

const store = createStore('pamphlets', 'pdfs');

async function transfer({url, signal, onProgress}: PdfDownload) {
  const stall = new AbortController();
  const startWaiting = () => setTimeout(() => stall.abort(), STALL_MS);
  let timer = startWaiting();
  try {
    // Safari's private windows store bytes, but no Blob.
    const {data} = await axios.get<ArrayBuffer>(url, {
      responseType: 'arraybuffer',
      signal: AbortSignal.any([signal, stall.signal]),
      onDownloadProgress({loaded}) {
        clearTimeout(timer);
        timer = startWaiting();
        onProgress(loaded);
      },
    });
    return data;
  } finally {
    clearTimeout(timer);
  }
}

const asText = (bytes: ArrayBuffer) => new TextDecoder('ascii').decode(bytes);

export const pdfFiles: PdfFiles = {
  list: () => keys<string>(store),

  async download(job) {
    const bytes = await transfer(job);
    const ends = {
      size: bytes.byteLength,
      head: asText(bytes.slice(0, PDF_MARK_BYTES)),
      tail: asText(bytes.slice(-PDF_MARK_BYTES)),
    };
    if (!job.isWhole(ends)) {
      throw new Error('The answer was not a whole PDF');
    }
    await set(job.name, bytes, store);
  },

  remove: name => del(name, store),

  async open(name) {
    const bytes = await get<ArrayBuffer>(name, store);
    const uri = URL.createObjectURL(new Blob(bytes ? [bytes] : []));
    return {uri, release: () => URL.revokeObjectURL(uri)};
  },
};
