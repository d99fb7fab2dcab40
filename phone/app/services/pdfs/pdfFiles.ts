import {PDF_MARK_BYTES} from '@town-guide/core/pamphlets/pdfFile';
import {readAsStringAsync} from 'expo-file-system/legacy';
import RNFS from 'react-native-fs';
import {randomId} from '../device/deviceId';
import {STALL_MS, type PdfDownload, type PdfFiles} from './types';

// iOS moves this folder when the app is updated, so only names are stored.
const folder = `${RNFS.DocumentDirectoryPath}/pamphlets`;
const pathOf = (name: string) => `${folder}/${name}`;
const DRAFT = '.part';

async function removeFile(path: string) {
  if (await RNFS.exists(path)) {
    await RNFS.unlink(path);
  }
}

const transfer = ({url, signal, onProgress}: PdfDownload, toFile: string) =>
  new Promise<RNFS.DownloadResult>((resolve, reject) => {
    const job = RNFS.downloadFile({
      fromUrl: url,
      toFile,
      connectionTimeout: STALL_MS,
      readTimeout: STALL_MS,
      progressInterval: 250,
      // iOS reports no progress without `begin`, and never settles a download that it could resume.
      begin() {},
      resumable: () => reject(new Error('The download was interrupted')),
      progress: ({bytesWritten}) => onProgress(bytesWritten),
    });
    job.promise.then(resolve, reject);
    signal.addEventListener('abort', () => RNFS.stopDownload(job.jobId));
  });

async function endsOf(path: string, size: number) {
  const length = Math.min(size, PDF_MARK_BYTES);
  // react-native-fs declares its own ranged read with pointer arguments on iOS.
  const readFrom = async (position: number) =>
    atob(
      await readAsStringAsync(`file://${path}`, {
        encoding: 'base64',
        position,
        length,
      }),
    );
  return {size, head: await readFrom(0), tail: await readFrom(size - length)};
}

export const pdfFiles: PdfFiles = {
  async list() {
    await RNFS.mkdir(folder, {NSURLIsExcludedFromBackupKey: true});
    const names = await RNFS.readdir(folder);
    const drafts = names.filter(name => name.endsWith(DRAFT));
    await Promise.all(drafts.map(name => removeFile(pathOf(name))));
    return names.filter(name => !drafts.includes(name));
  },

  async download(job) {
    const draft = pathOf(randomId() + DRAFT);
    try {
      const {statusCode, bytesWritten} = await transfer(job, draft);
      if (
        statusCode !== 200 ||
        !job.isWhole(await endsOf(draft, bytesWritten))
      ) {
        throw new Error(`The answer (${statusCode}) was not a whole PDF`);
      }
      // iOS will not move a file over another.
      await removeFile(pathOf(job.name));
      await RNFS.moveFile(draft, pathOf(job.name));
    } finally {
      await removeFile(draft);
    }
  },

  remove: name => removeFile(pathOf(name)),
  open: async name => ({uri: `file://${pathOf(name)}`, release() {}}),
};
