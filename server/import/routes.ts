import {limits} from '@town-guide/core/limits';
import {courseImportOptionsSchema} from '@town-guide/core/schemas/courseImport';
import {geocodeRequestSchema} from '@town-guide/core/schemas/geocode';
import {
  baseMapImportOptionsSchema,
  spotImportOptionsSchema,
  type AddressImportReport,
} from '@town-guide/core/schemas/imports';
import {geocoderFor, storeAddresses} from '../geocode/addressTable';
import {languageOf} from '../http/language';
import {readUpload} from '../http/requests';
import type {Routes} from '../http/routes';
import {invalidField, parseOrRefuse} from '../refusal';
import {toProblems} from './problems';

/** A part labelled as JSON arrives parsed; a plain one, as text. */
function optionsIn({options = {}}: Record<string, unknown>): unknown {
  try {
    return typeof options === 'string' ? JSON.parse(options) : options;
  } catch {
    throw invalidField('options', {
      en: 'This is not JSON',
      ja: 'JSON ではありません',
    });
  }
}

// The file readers load on first use, so that a server that never imports does not hold them.

export const editorImportRoutes: Routes = (app, {db}) => {
  const locate = geocoderFor(db);
  app.post('/geocode', request =>
    locate(parseOrRefuse(geocodeRequestSchema, request.body).address),
  );

  app.post('/editor/imports/spots', async request => {
    const {fileName, fields, bytes} = await readUpload(
      request,
      limits.importBytes,
    );
    const options = parseOrRefuse(spotImportOptionsSchema, optionsIn(fields));
    const {openSpotFile, describeFile, importSpots} =
      await import('./spots/importSpots');
    const file = await openSpotFile(fileName, bytes, options);
    return options.dryRun && !file.layout.fields.name?.length
      ? describeFile(file)
      : importSpots(db, file, languageOf(request));
  });

  app.post('/editor/imports/courses', async request => {
    const {fileName, fields, bytes} = await readUpload(
      request,
      limits.importBytes,
    );
    const options = parseOrRefuse(courseImportOptionsSchema, optionsIn(fields));
    const {readCourses} = await import('./course/readCourses');
    const {importCourses} = await import('./course/importCourses');
    const file = await readCourses(fileName, bytes);
    return importCourses(db, file, options, languageOf(request));
  });
};

export const adminImportRoutes: Routes = (app, data) => {
  app.post(
    '/editor/imports/addresses',
    async (request): Promise<AddressImportReport> => {
      const {bytes} = await readUpload(request, limits.importBytes);
      const {readAddresses} = await import('../geocode/readAddresses');
      const {entries, doubts} = await readAddresses(bytes);
      await storeAddresses(data.db, entries);
      return {
        addresses: entries.length,
        problems: toProblems(doubts, languageOf(request)),
      };
    },
  );

  app.post('/editor/imports/basemap', async request => {
    const {fields, bytes} = await readUpload(request, limits.importBytes);
    const {credit} = parseOrRefuse(baseMapImportOptionsSchema, fields);
    const {readBaseMap} = await import('./baseMap/readBaseMap');
    const {storeBaseMap} = await import('./baseMap/storeBaseMap');
    return storeBaseMap(data, await readBaseMap(bytes), credit);
  });
};
