import {inKatakana} from '../text/kana';

/** Characters that people write for one another. */
const lookalikes = [
  ...'aàáâãäåā cç eèéêëē iìíîïī nñ oòóôõöøō uùúûüū yýÿ'.split(' '),
  ...'じぢ ずづ けゖ ~〜'.split(' '),
  ...'斎斉齋齊 沢澤 浜濱濵 辺邊邉 高髙 崎﨑嵜 島嶋 竜龍 桜櫻 国國 覚覺 広廣 万萬 寿壽 館舘 蔵藏'.split(
    ' ',
  ),
];
const lookalikesOf = new Map(
  lookalikes.flatMap(group => [...group].map(letter => [letter, group])),
);

const JOINERS = " ・'’.‐−-";
export const isJoiner = (letter: string) => JOINERS.includes(letter);

/** Lets "skytree" find "Sky Tree", and "4-6" find "4−6". */
export const ANY_JOINERS = `[${JOINERS}]*`;

/**
 * Matches one lower-case or hiragana character in any of its spellings, and nothing
 * else. Capitals are spelled out, as the `i` flag makes a pattern slow to compile.
 */
export function letterPattern(letter: string) {
  const alike = lookalikesOf.get(letter) ?? letter;
  const spellings = alike + inKatakana(alike.toUpperCase());
  return spellings === letter + letter
    ? letter.replace(/[\\^$.*+?()[\]{}|]/, '\\$&')
    : `[${spellings}]`;
}
