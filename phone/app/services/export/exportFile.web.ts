import type {ExportFile} from './types';

const DOWNLOAD_START_MS = 60_000;

export const exportFile: ExportFile = async ({name, mediaType, text}) => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], {type: mediaType}));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
};
