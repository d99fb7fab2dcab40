import {englishText, type EnglishText} from '@town-guide/core/schemas/fields';

export type EnglishDraft = Required<EnglishText>;

const blank = Object.fromEntries(
  Object.keys(englishText.shape).map(field => [field, '']),
) as EnglishDraft;

export const englishDraft = (
  stored: {en?: EnglishText} | null,
): EnglishDraft => ({...blank, ...stored?.en});

export function englishInput(draft: EnglishText) {
  const written = Object.entries(draft).filter(([, text]) => text.trim());
  return written.length > 0 ? Object.fromEntries(written) : undefined;
}
