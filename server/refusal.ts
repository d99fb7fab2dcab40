import {describeFields} from '@town-guide/core/schemas/messages';
import type {Language} from '@town-guide/core/text/language';
import type {z} from 'zod';

export type Wording = Record<Language, string>;

/** A request or command that was turned down for a reason its sender can act on. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly wording: Wording,
    readonly fields?: Record<Language, Record<string, string>>,
  ) {
    super(wording.en);
  }
}

function invalidFields(fields: Record<Language, Record<string, string>>) {
  const summary = (language: Language) =>
    Object.entries(fields[language])
      .slice(0, 3)
      .map(([name, complaint]) => (name ? `${name}: ${complaint}` : complaint))
      .join('; ');
  return new Refusal(400, {en: summary('en'), ja: summary('ja')}, fields);
}

export const invalidField = (name: string, {en, ja}: Wording) =>
  invalidFields({en: {[name]: en}, ja: {[name]: ja}});

export function parseOrRefuse<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
): Output {
  const {data, error, success} = schema.safeParse(input);
  if (!success) {
    throw invalidFields({
      en: describeFields(error, 'en'),
      ja: describeFields(error, 'ja'),
    });
  }
  return data;
}

export const notFound = () =>
  new Refusal(404, {
    en: 'This does not exist, or has been deleted',
    ja: '見つかりません。削除された可能性があります',
  });

export const tooLarge = (what: Wording, maxBytes: number) => {
  const size = `${maxBytes / 2 ** 20} MB`;
  return new Refusal(413, {
    en: `${what.en} may be at most ${size}`,
    ja: `${what.ja}は ${size} までです`,
  });
};
