import {languages} from '@town-guide/core/text/language';
import {i18n} from '.';
import * as subjects from './subjects';

const textsIn = (texts: object, prefix: string): [string, string][] =>
  Object.entries(texts).flatMap(([name, text]) =>
    typeof text === 'string'
      ? [[`${prefix}.${name}`, text]]
      : textsIn(text, `${prefix}.${name}`),
  );

const allTexts = (language: 'en' | 'ja') =>
  Object.entries(subjects).flatMap(([name, texts]) =>
    textsIn(texts[language], name),
  );

test.each(languages)('no text in %s comes out as its key', language => {
  const unfound = allTexts(language)
    .map(([key]) => key)
    .filter(key => i18n.t(key, {lng: language, defaultValue: key}) === key);
  expect(unfound).toEqual([]);
});
