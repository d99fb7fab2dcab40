export const languages = ['ja', 'en'] as const;
export type Language = (typeof languages)[number];

/** An entity's text in the reader's language, or the town's own where no English was written. */
export function textIn<Field extends string, Own extends string | null>(
  language: Language,
  entity: Record<Field, Own> & {en?: Partial<Record<NoInfer<Field>, string>>},
  field: Field,
): string | Own {
  return (language === 'en' && entity.en?.[field]) || entity[field];
}
