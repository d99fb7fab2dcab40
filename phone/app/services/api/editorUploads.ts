import {limits} from '@town-guide/core/limits';
import type {CourseImport} from '@town-guide/core/schemas/courseImport';
import type {StoredMedia} from '@town-guide/core/schemas/editorApi';
import type {
  AddressImportReport,
  BaseMapImportReport,
  SpotImportOptions,
  SpotImportReport,
} from '@town-guide/core/schemas/imports';
import {i18n} from '../../locales';
import type {PickedFile} from '../pickers/types';
import type {EditorSession} from './editorSession';

const TIMEOUT_MS = 30 * 60_000;

/** `onProgress` hears the share that has been sent, from 0 to 1. */
export type Watch = {
  onProgress?: (share: number) => void;
  signal?: AbortSignal;
};
type Upload = Watch & {maxBytes?: number; fields?: Record<string, string>};

export function createUploads({call}: EditorSession) {
  async function upload<Answer>(
    url: string,
    file: PickedFile,
    {maxBytes = limits.importBytes, fields = {}, onProgress, signal}: Upload,
  ) {
    if ((file.size ?? 0) > maxBytes) {
      throw new Error(
        i18n.t('editor.tooLarge', {megabytes: maxBytes / 2 ** 20}),
      );
    }
    const data = new FormData();
    // The server reads only the fields that come before the file.
    Object.entries(fields).forEach(([name, value]) => data.append(name, value));
    data.append('file', file.part);
    return call<Answer>({
      method: 'POST',
      url,
      data,
      signal,
      timeout: TIMEOUT_MS,
      onUploadProgress: ({progress = 0}) => onProgress?.(progress),
    });
  }

  return {
    async media(type: StoredMedia['type'], file: PickedFile, watch: Watch) {
      const maxBytes = type === 'pdf' ? limits.pdfBytes : limits.pictureBytes;
      const stored = await upload<StoredMedia>('/media', file, {
        ...watch,
        maxBytes,
      });
      if (stored.type !== type) {
        throw new Error(i18n.t(`editor.wrongType.${type}`));
      }
      return stored;
    },
    spots: (file: PickedFile, options: SpotImportOptions, watch: Watch) =>
      upload<SpotImportReport>('/editor/imports/spots', file, {
        ...watch,
        fields: {options: JSON.stringify(options)},
      }),
    /** Reads the file and stores nothing. */
    route: (file: PickedFile, watch: Watch) =>
      upload<CourseImport>('/editor/imports/courses', file, {
        ...watch,
        fields: {options: JSON.stringify({dryRun: true})},
      }),
    addresses: (file: PickedFile, watch: Watch) =>
      upload<AddressImportReport>('/editor/imports/addresses', file, watch),
    baseMap: (file: PickedFile, credit: string, watch: Watch) =>
      upload<BaseMapImportReport>('/editor/imports/basemap', file, {
        ...watch,
        fields: credit ? {credit} : {},
      }),
  };
}
