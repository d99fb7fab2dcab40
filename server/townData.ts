import {mkdir} from 'node:fs/promises';
import path from 'node:path';
import type {Database} from './database/database';
import {migrate} from './database/migrate';
import {readSettings} from './settings';

/** Everything a town stores. */
export type TownData = {db: Database; mediaFolder: string};
export type TownLocation = {dataFolder: string; databaseUrl?: string};

export const DATABASE_FILE = 'town.sqlite';

async function connect({dataFolder, databaseUrl}: TownLocation) {
  if (databaseUrl) {
    const {openPostgres} = await import('./database/postgres');
    return openPostgres(databaseUrl);
  }
  const {openSqlite} = await import('./database/sqlite');
  return openSqlite(path.join(dataFolder, DATABASE_FILE));
}

export async function openTownData(location: TownLocation): Promise<TownData> {
  const mediaFolder = path.join(location.dataFolder, 'media');
  // The folder holds password hashes and visitors' profiles.
  await mkdir(mediaFolder, {recursive: true, mode: 0o700});
  const db = await connect(location);
  try {
    await migrate(db);
  } catch (error) {
    await db.close();
    throw error;
  }
  return {db, mediaFolder};
}

export async function usingTownData<Result>(
  location: TownLocation,
  work: (data: TownData) => Promise<Result>,
) {
  const data = await openTownData(location);
  return work(data).finally(() => data.db.close());
}

/** Opens the town that the environment names for the length of one command. */
export const withTownData = <Result>(
  work: (data: TownData) => Promise<Result>,
) => usingTownData(readSettings(), work);
