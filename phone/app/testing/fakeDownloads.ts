import {disk} from './fakeDisk';

/** What an address answers. `interrupted` is iOS's way of reporting a dropped connection. */
type Answer = {status?: number; body?: string} | 'interrupted' | 'hangs';

export const downloads = {
  answer: jest.fn<Answer, [string]>(),
  stop: jest.fn(),
};

const uriOf = path => `file://${path}`;

async function transfer({fromUrl, toFile, progress, resumable}) {
  const answer = downloads.answer(fromUrl) ?? {status: 404};
  if (typeof answer === 'string') {
    disk.set(uriOf(toFile), '%PDF-');
    await Promise.resolve();
    progress({bytesWritten: 512 * 1024});
    return new Promise(() => answer === 'interrupted' && resumable?.());
  }
  const {status = 200, body = ''} = answer;
  disk.set(uriOf(toFile), body);
  return {statusCode: status, bytesWritten: body.length};
}

/** react-native-fs, over the fake disk. */
export const fsModule = {
  DocumentDirectoryPath: '/documents',
  mkdir: async () => {},
  readdir: async folder =>
    [...disk.keys()].flatMap(uri => uri.split(`${uriOf(folder)}/`).slice(1)),
  exists: async path => disk.has(uriOf(path)),
  unlink: async path => void disk.delete(uriOf(path)),
  async moveFile(from, to) {
    disk.set(uriOf(to), disk.get(uriOf(from)));
    disk.delete(uriOf(from));
  },
  downloadFile: options => ({jobId: 1, promise: transfer(options)}),
  stopDownload: downloads.stop,
};
