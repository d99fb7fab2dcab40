export const languages = ['ja', 'en'] as const;
export type Language = (typeof languages)[number];

/** An entity's text in the reader's language, or the town's own where no English was written. */
export function textIn<
  Field extends string,
  Entity extends Record<Field, string | null> & {
    en?: Partial<Record<Field, string>>;
  },
>(language: Language, entity: Entity, field: Field): string | Entity[Field] {
  return (language === 'en' && entity.en?.[field]) || entity[field];
}
