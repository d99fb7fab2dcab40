import {createReadStream} from 'node:fs';
import {limits} from '@town-guide/core/limits';
import type {ImportProblem} from '@town-guide/core/schemas/imports';
import {refusals} from '../import/table/refusals';

const causes: Record<string, string> = {
  ENOENT: 'there is no such file',
  EISDIR: 'it is a folder',
  EACCES: 'permission denied',
};

/** Stops one byte past the limit, however large the file. */
export async function readImportFile(file: string) {
  const chunks = await createReadStream(file, {end: limits.importBytes})
    .toArray()
    .catch((error: NodeJS.ErrnoException) => {
      throw new Error(
        `Cannot read ${file}: ${causes[error.code ?? ''] ?? error.message}`,
      );
    });
  const bytes = Buffer.concat(chunks);
  if (bytes.length > limits.importBytes) {
    throw refusals.tooLarge();
  }
  return bytes;
}

export function printProblems(problems: ImportProblem[]) {
  const lines = problems.map(
    ({row, field, message}) =>
      `${row === null ? 'File' : `Row ${row}`}, ${field}: ${message}\n`,
  );
  process.stdout.write(lines.join(''));
}

export const counted = (count: number, one: string, many = `${one}s`) =>
  `${count} ${count === 1 ? one : many}`;
