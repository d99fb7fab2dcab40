type Texts = {[key: string]: string | Texts};
type Translated<English> = {
  [Key in keyof English]: English[Key] extends string
    ? string
    : Translated<English[Key]>;
};

/** One subject's text. The types refuse a key that only one language has. */
export const bilingual = <English extends Texts>(texts: {
  en: English;
  ja: NoInfer<Translated<English>>;
}) => texts;
