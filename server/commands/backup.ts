import {existsSync} from 'node:fs';
import path from 'node:path';
import {restoreBackup, writeBackup} from '../backup/archive';
import {readSettings} from '../settings';
import {DATABASE_FILE, withTownData} from '../townData';

export async function backup(file: string) {
  const {dataFolder, databaseUrl} = readSettings();
  // A mistyped DATA_DIR must not replace last night's backup with an empty town.
  if (
    !existsSync(path.join(dataFolder, databaseUrl ? 'media' : DATABASE_FILE))
  ) {
    throw new Error(`There is no town in ${dataFolder}. Set DATA_DIR.`);
  }
  if (!existsSync(path.dirname(file))) {
    throw new Error(`The folder ${path.dirname(file)} does not exist`);
  }
  await withTownData(data => writeBackup(data, file));
  console.log(`Saved the database and media to ${file}.`);
}

export async function restore(file: string) {
  const undoFile = path.join(
    readSettings().dataFolder,
    'before-restore.tar.gz',
  );
  await withTownData(data => restoreBackup(data, file, undoFile));
  console.log(`Restored ${file}. To undo this, restore ${undoFile}.`);
}
