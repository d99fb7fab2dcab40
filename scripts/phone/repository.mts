import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';

export const inRepository = (file: string) =>
  path.resolve(import.meta.dirname, '../..', file);

/** Checks read through this, so that their tests can show them a spoiled project. */
export type ReadFile = (file: string) => string | null;

export const readFile: ReadFile = file =>
  existsSync(inRepository(file))
    ? readFileSync(inRepository(file), 'utf8')
    : null;
