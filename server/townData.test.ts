import {chmod, stat} from 'node:fs/promises';
import path from 'node:path';
import {newLocation} from './testing/location';
import {DATABASE_FILE, usingTownData} from './townData';

test('the database is private, even in a folder that is not', async () => {
  const {dataFolder, remove} = await newLocation();
  await chmod(dataFolder, 0o755);
  await usingTownData({dataFolder}, async () => {
    for (const name of [DATABASE_FILE, `${DATABASE_FILE}-wal`]) {
      const {mode} = await stat(path.join(dataFolder, name));
      expect(mode.toString(8)).toMatch(/600$/);
    }
  }).finally(remove);
});
