import {baseMapImportOptionsSchema} from '@town-guide/core/schemas/imports';
import {readBaseMap} from '../import/baseMap/readBaseMap';
import {storeBaseMap} from '../import/baseMap/storeBaseMap';
import {parseOrRefuse} from '../refusal';
import {withTownData} from '../townData';
import {counted, readImportFile} from './importFile';

export async function importBaseMapCommand(fileName: string, flags: unknown) {
  const options = parseOrRefuse(baseMapImportOptionsSchema, flags);
  const file = await readBaseMap(await readImportFile(fileName));
  const {features, sizeBytes, skipped, credit} = await withTownData(data =>
    storeBaseMap(data, file, options.credit),
  );
  console.log(
    `The base map now has ${counted(features, 'feature')} in ${Math.ceil(sizeBytes / 1024)} KB; ${skipped} that it does not draw were left out.`,
  );
  console.log(
    credit ? `Credit: ${credit}` : 'It has no credit; --credit gives one.',
  );
}
