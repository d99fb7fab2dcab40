import {describeFields} from '@town-guide/core/schemas/messages';
import type {Language} from '@town-guide/core/text/language';
import {
  set,
  type FieldErrors,
  type FieldValues,
  type ResolverResult,
} from 'react-hook-form';
import type {z} from 'zod';

/** What is wrong, keyed by dotted path. */
export type Complaints = Record<string, string>;

export function complaintsOf(
  schema: z.ZodType,
  input: unknown,
  language: Language,
): Complaints {
  const {error} = schema.safeParse(input);
  return error ? describeFields(error, language) : {};
}

/** Moves each complaint from its path in the schema to the field that shows it. */
export function placeComplaints(
  complaints: Complaints,
  shown: {has(field: string): boolean},
  renamed: Record<string, string> = {},
) {
  const placed: Complaints = {};
  for (const [path, message] of Object.entries(complaints)) {
    const [outermost = path] = path.split('.');
    const field =
      renamed[path] ??
      renamed[outermost] ??
      (shown.has(outermost) ? outermost : path);
    placed[field] ??= message;
  }
  return placed;
}

export function resolveWith<Draft extends FieldValues>(
  values: Draft,
  complaints: Complaints,
): ResolverResult<Draft> {
  const errors: FieldErrors<Draft> = {};
  Object.entries(complaints).forEach(([field, message]) =>
    set(errors, field, {type: 'rule', message}),
  );
  return Object.keys(complaints).length > 0
    ? {values: {}, errors}
    : {values, errors: {}};
}
