import type {BaseMapImportReport} from '@town-guide/core/schemas/imports';
import {editContent} from '../../content/edit';
import {readTown} from '../../content/read';
import {storeJson} from '../../media/files';
import type {TownData} from '../../townData';
import type {readBaseMap} from './readBaseMap';

/** Replaces the town's base map. A credit that is given wins over the file's own. */
export async function storeBaseMap(
  {db, mediaFolder}: TownData,
  {baseMap, skipped, ...file}: Awaited<ReturnType<typeof readBaseMap>>,
  givenCredit: string,
): Promise<BaseMapImportReport> {
  const credit = givenCredit || file.credit;
  const url = await storeJson(mediaFolder, baseMap);
  await editContent(db, async edit =>
    edit.setTown({...(await readTown(edit.queries)), baseMap: {url, credit}}),
  );
  const sizeBytes = JSON.stringify(baseMap).length;
  return {url, credit, features: baseMap.features.length, skipped, sizeBytes};
}
