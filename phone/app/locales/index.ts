import {languages, type Language} from '@town-guide/core/text/language';
import {createInstance} from 'i18next';
import * as subjects from './subjects';

type Texts = {[Name in keyof typeof subjects]: (typeof subjects)[Name]['en']};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: Texts};
  }
}

const textsIn = (language: Language) =>
  Object.fromEntries(
    Object.entries(subjects).map(([name, texts]) => [name, texts[language]]),
  );

/** Screens reach it through `useTranslation`; code with no screen calls `i18n.t`. */
export const i18n = createInstance();

void i18n.init({
  lng: 'ja',
  initAsync: false,
  // Japanese puts nothing between sentences. Otherwise an empty text shows its key.
  returnEmptyString: true,
  resources: Object.fromEntries(
    languages.map(language => [language, {translation: textsIn(language)}]),
  ),
  // React escapes what it draws.
  interpolation: {escapeValue: false},
});
