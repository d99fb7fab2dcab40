import {pbkdf2Sync} from 'node:crypto';
import {hashPin, pinMatches} from './staffPin';

const salt = Uint8Array.of(1, 2, 3, 4);

test('the hash is standard PBKDF2 and names its rounds', async () => {
  const key = pbkdf2Sync('246810', salt, 50, 32, 'sha256').toString('hex');
  expect(await hashPin('246810', salt, 50)).toBe(
    `pbkdf2-sha256$50$01020304$${key}`,
  );
});

test('only the right digits match, in either width', async () => {
  const hash = await hashPin('246810', salt, 50);
  expect(await pinMatches('２４６８１０', hash)).toBe(true);
  expect(await pinMatches('246811', hash)).toBe(false);
  expect(await pinMatches('', '')).toBe(false);
});
