import type {Language} from '@town-guide/core/text/language';
import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {useLanguage} from '../../state/hooks';

/** Staff read this screen on a visitor's phone, so their words are always in Japanese too. */
export function useBothLanguages() {
  const {i18n} = useTranslation();
  const readers: Language[] = [useLanguage(), 'ja'];
  return (say: (t: TFunction, language: Language) => string, joint = '\n') =>
    [...new Set(readers.map(it => say(i18n.getFixedT(it), it)))].join(joint);
}
