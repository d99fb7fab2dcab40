// A backup is a data folder in a .tar.gz, on SQLite whichever database it came from.
// So an old backup is brought up to date by the same migrations as an old database.
import {existsSync, statSync} from 'node:fs';
import {
  access,
  mkdir,
  readdir,
  rename,
  rm,
  symlink,
  writeFile,
} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {create, extract} from 'tar';
import {editContent} from '../content/edit';
import {readCounter} from '../content/read';
import type {Queries} from '../database/database';
import {flush, publish, withScratchPath} from '../media/files';
import {storageFault} from '../storageFaults';
import {DATABASE_FILE, usingTownData, type TownData} from '../townData';
import {copyTables} from './copyTables';

const isMediaEntry = (entry: string) => /^media\/\w[\w.-]*$/.test(entry);

/** Safe while serving. An earlier `file` is replaced only by a whole backup. */
export const writeBackup = (
  data: TownData,
  file: string,
  {media = true} = {},
) =>
  withScratchPath(tmpdir(), async dataFolder => {
    await usingTownData({dataFolder}, async copy => {
      await data.db.snapshot(from => copy.db.write(to => copyTables(from, to)));
      await rm(copy.mediaFolder, {recursive: true});
      await symlink(data.mediaFolder, copy.mediaFolder, 'junction');
    });
    const log = path.join(dataFolder, `${DATABASE_FILE}-wal`);
    if (statSync(log, {throwIfNoEntry: false})?.size) {
      throw new Error(`The copy of the database did not fit in ${tmpdir()}`);
    }
    // Listed after the snapshot: a file is stored before anything links to it.
    const names = media ? await readdir(data.mediaFolder) : [];
    const entries = names.map(name => `media/${name}`).filter(isMediaEntry);
    await withScratchPath(path.dirname(file), async partial => {
      const archive = create(
        {cwd: dataFolder, gzip: {level: 1}, portable: true, strict: true},
        [DATABASE_FILE, ...entries],
      );
      await writeFile(partial, archive, {mode: 0o600, flush: true});
      await rename(partial, file);
    });
  });

async function unpack(file: string, folder: string) {
  await access(file);
  await mkdir(folder, {mode: 0o700});
  const damaged = (cause: string) =>
    new Error(`${file} is not a whole town-guide backup (${cause})`);
  await extract({
    file,
    cwd: folder,
    strict: true,
    preserveOwner: false,
    filter: (name, entry) =>
      'type' in entry &&
      entry.type === 'File' &&
      (name === DATABASE_FILE || isMediaEntry(name)),
  }).catch((error: Error) => {
    throw storageFault(error) ? error : damaged(error.message);
  });
  if (!existsSync(path.join(folder, DATABASE_FILE))) {
    throw damaged(`it has no ${DATABASE_FILE}`);
  }
}

/** An editor stays signed in only if the backup has the same account and password. */
async function endOutdatedSessions(live: Queries, backup: Queries) {
  const restored = await backup.selectFrom('editors').selectAll().execute();
  const unchanged = live
    .selectFrom('editors')
    .select('userId')
    .where('passwordHash', 'in', [
      '',
      ...restored.map(row => row.passwordHash),
    ]);
  await live
    .deleteFrom('sessions')
    .where('userId', 'not in', unchanged)
    .execute();
}

/** Safe while serving. The database it replaces is first saved to `undoFile`; media is only added to. */
export const restoreBackup = (data: TownData, file: string, undoFile: string) =>
  // Unpacked inside the media folder, so that its files move there without copying.
  withScratchPath(data.mediaFolder, async dataFolder => {
    await unpack(file, dataFolder);
    await usingTownData({dataFolder}, async backup => {
      for (const name of await readdir(backup.mediaFolder)) {
        const unpacked = path.join(backup.mediaFolder, name);
        await flush(unpacked);
        await publish(data.mediaFolder, unpacked, name);
      }
      await writeBackup(data, undoFile, {media: false});
      const saved = await readCounter(backup.db.read);
      await editContent(data.db, async edit => {
        await endOutdatedSessions(edit.queries, backup.db.read);
        await copyTables(backup.db.read, edit.queries);
        // Later than anything a phone has seen, so each one downloads afresh.
        const revision = Math.max(edit.revision, saved.revision + 1);
        await edit.queries
          .updateTable('counter')
          .set({revision, oldestSince: revision})
          .execute();
      });
    });
  });
