import {toHiragana} from 'wanakana';
import {romanize} from '../places/romanize';
import {ANY_JOINERS, letterPattern} from './letterPatterns';

const SYLLABLE = /[ぁ-ゖ][ゃゅょぁぃぅぇぉ]?/g;

/** Kana that romaji cannot tell apart: particles, and ん before a vowel. */
const soundsLike: Record<string, string> = {
  わ: 'は',
  え: 'へ',
  お: 'を',
  な: 'んあ',
  に: 'んい',
  ぬ: 'んう',
  ね: 'んえ',
  の: 'んお',
  にゃ: 'んや',
  にゅ: 'んゆ',
  にょ: 'んよ',
};

/** Romaji usually leaves long vowels out: "ramen", "koen". */
const lengtheners: Record<string, string> = {
  a: 'ー',
  i: 'ー',
  u: 'ーうウ',
  e: 'ー',
  o: 'ーうウおオ',
};

const spelled = (kana: string) => [...kana].map(letterPattern).join('');

function syllablePattern(syllable: string) {
  const alike = soundsLike[syllable];
  const sound = alike
    ? `(?:${spelled(syllable)}|${spelled(alike)})`
    : spelled(syllable);
  const lengthener = lengtheners[romanize(syllable).slice(-1)];
  return lengthener ? `${sound}[${lengthener}]?` : sound;
}

/** Matches the kana that a word of romaji may stand for. Null when it is not romaji. */
export function romajiPattern(word: string): string | null {
  if (!/^[a-z][a-z'-]+$/.test(word)) {
    return null;
  }
  const kana = toHiragana(
    word
      .replace(/n-/g, "n'")
      .replace(/-/g, '')
      .replace(/m(?=[bmp])/g, 'n')
      .replace(/tch/g, 'cch')
      .replace(/([aiu])\1/g, (long, vowel) => (vowel === 'i' ? long : vowel))
      .replace(/o[ou]/g, 'o'),
  );
  return /^[ぁ-ゖ]+$/.test(kana)
    ? (kana.match(SYLLABLE) ?? []).map(syllablePattern).join(ANY_JOINERS)
    : null;
}
