import type {Language} from '@town-guide/core/text/language';

export const viewerAddress = (page: string, file: string, language: Language) =>
  `${page}#file=${encodeURIComponent(file)}&language=${language}`;
