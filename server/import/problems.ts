import type {ImportProblem} from '@town-guide/core/schemas/imports';
import type {Language} from '@town-guide/core/text/language';
import {Refusal, type Wording} from '../refusal';

/** A problem before it is worded for its reader. */
export type Doubt = {row: number | null; field: string; cause: Wording};

/** What a cell was read as, and what is doubtful about that. */
export type Reading<Value> = {value: Value; doubt?: Wording};

/** The file as a whole cannot be imported. */
export const unreadableFile = (wording: Wording) => new Refusal(400, wording);

/** A cell's text as a message can show it, on one short line. */
export function quote(text: string) {
  const line = text
    .slice(0, 200)
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
  return `"${line.length > 60 ? `${line.slice(0, 60)}…` : line}"`;
}

export const toProblems = (
  doubts: Doubt[],
  language: Language,
): ImportProblem[] =>
  doubts
    .toSorted((a, b) => (a.row ?? 0) - (b.row ?? 0))
    .map(({row, field, cause}) => ({row, field, message: cause[language]}));
