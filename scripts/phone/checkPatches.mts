import {spawnSync} from 'node:child_process';
import {globSync} from 'node:fs';
import {exactly, unless, type Problems} from './problems.mts';

const PATCHED = [
  '@notifee+react-native',
  '@react-native-community+geolocation',
  'react-native-background-fetch',
];

/** A patch is applied when it can be taken out again. */
export function checkPatches(root: string): Problems {
  const patches = globSync('*.patch', {cwd: `${root}/patches`});
  const packages = patches.map(name => name.replace(/\+[^+]+$/, ''));
  return [
    ...exactly('Patch', packages, PATCHED),
    ...patches.flatMap(name =>
      unless(
        spawnSync('git', ['apply', '--reverse', '--check', `patches/${name}`], {
          cwd: root,
        }).status === 0,
        `${name} is not applied: run npm install`,
      ),
    ),
  ];
}
