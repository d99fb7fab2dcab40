import {day} from '@town-guide/core/schemas/fields';
import type {Town} from '@town-guide/core/schemas/town';
import type {Language} from '@town-guide/core/text/language';
import {townDay} from '@town-guide/core/time/townTime';
import type {z} from 'zod';
import {i18n} from '../../../locales';
import type {editorForm} from '../../../locales/editorForm';
import {complaintsOf, placeComplaints, type Complaints} from './complaints';

export type Reading<Stored> = {
  stored: Stored | null;
  town: Town;
  /** For typing that cannot be turned into a value for the schema to judge. */
  complain: (
    field: string,
    about: keyof typeof editorForm.en.complaints,
  ) => void;
};

/** How something stored becomes a draft of what is typed, and back. */
export type FormModel<Stored, Draft> = {
  schema: z.ZodType;
  toDraft(stored: Stored | null, town: Town): Draft;
  /** Only the fields that the form shows. */
  toInput(draft: Draft, reading: Reading<Stored>): object;
  /** Schema paths whose field has another name in the draft. */
  renamed?: Record<string, string>;
};

type Setting<Stored> = Omit<Reading<Stored>, 'complain'> & {
  language: Language;
  shown: {has(field: string): boolean};
};

/** The body to save, which keeps whatever the form does not show, and what is wrong with it. */
export function readDraft<Stored, Draft>(
  model: FormModel<Stored, Draft>,
  draft: Draft,
  {stored, town, language, shown}: Setting<Stored>,
) {
  const unreadable: Complaints = {};
  const fields = model.toInput(draft, {
    stored,
    town,
    complain(field, about) {
      unreadable[field] = i18n.t(`editorForm.complaints.${about}`);
    },
  });
  const input = {...stored, ...fields};
  const broken = complaintsOf(model.schema, input, language);
  return {
    input,
    complaints: {
      ...placeComplaints(broken, shown, model.renamed),
      ...unreadable,
    },
  };
}

export const isSame = (one: unknown, other: unknown) =>
  JSON.stringify(one) === JSON.stringify(other);

export function readNumber(
  field: string,
  typed: string,
  {complain}: Pick<Reading<unknown>, 'complain'>,
  sort: 'number' | 'wholeNumber' = 'number',
) {
  const text = typed.normalize('NFKC').trim();
  if (!(sort === 'number' ? /^\d*\.?\d+$/ : /^\d+$/).test(text)) {
    complain(field, sort);
  }
  return Number(text) || 0;
}

/** A browser takes a year typed as "30" for the year 30. */
export const isDay = (typed: string) =>
  day.safeParse(typed).success && typed >= '1900';

export function readDay(
  field: string,
  typed: string,
  {complain}: Pick<Reading<unknown>, 'complain'>,
) {
  if (!isDay(typed)) {
    complain(field, 'date');
  }
  return typed;
}

export const today = ({timeZone}: Town) => townDay(Date.now(), timeZone);
