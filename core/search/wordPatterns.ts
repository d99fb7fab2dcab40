import {inHiragana} from '../text/kana';
import {ANY_JOINERS, isJoiner, letterPattern} from './letterPatterns';
import {romajiPattern} from './romajiPattern';

/** How a word is looked for. Patterns stay apart, as the engine skips ahead only to one first letter. */
export type WordPatterns = {
  inName: RegExp[];
  inDescription: RegExp[];
  inLatinDescription: RegExp[];
};

const ANY_LETTER = '[A-Za-zÀ-ū]';
const MAX_WORDS = 12;
const MAX_WORD_LENGTH = 64;
/** Shorter words are too easily another word, or a stray pair of kana in a sentence. */
const DISTINCT_LENGTH = 4;

/** The words of a query in lower case and hiragana, at normal width and without accents. */
export function wordsOf(query: string): string[] {
  const folded = inHiragana(query.normalize('NFKC').toLowerCase()).replace(
    /[à-åç-ïñ-öù-ýÿāēīōū]/g,
    letter => letter.normalize('NFD').charAt(0),
  );
  return [...new Set(folded.match(/[^\s\0]+/g))]
    .slice(0, MAX_WORDS)
    .map(word => word.slice(0, MAX_WORD_LENGTH));
}

const compiled = (...patterns: (string | null)[]) =>
  patterns.flatMap(pattern => (pattern ? new RegExp(pattern, 'g') : []));

// The look-behind follows the first letter, so the engine can still skip ahead to that letter.
const startingAWord = (letter: string, slack = 0) =>
  `${letter}(?<!${ANY_LETTER.repeat(slack + 1)}.)`;

export function wordPatterns(word: string): WordPatterns {
  const letters = [...word].filter(letter => !isJoiner(letter));
  const [first = '', ...rest] = (letters.length ? letters : [...word]).map(
    letterPattern,
  );
  const looseRest = rest.map(letter => ANY_JOINERS + letter).join('');
  if (!/^[a-z][ -ɏ’]*$/.test(word)) {
    const anywhere = compiled(first + looseRest);
    return {inName: anywhere, inDescription: anywhere, inLatinDescription: []};
  }
  // Part of a Latin word counts only in a name: in a sentence "art" must not find "start".
  const exactRest = [...word].slice(1).map(letterPattern).join('');
  const romaji = romajiPattern(word);
  return {
    inName: compiled(
      `${first}(?:${exactRest}|${startingAWord('')}${looseRest})`,
      romaji,
    ),
    inDescription: compiled(word.length >= DISTINCT_LENGTH ? romaji : null),
    inLatinDescription: compiled(startingAWord(first) + looseRest),
  };
}

/** For a word that found nothing as typed: what the person may have meant, if anything. */
export function forgivingPatterns(word: string): WordPatterns | null {
  // A Japanese keyboard shows らーめn on the way to らーめん; romaji passes through "jinj".
  const finished = word.replace(/[b-df-hj-np-tv-z]{1,2}$/, '');
  if (finished !== word && /[^ -~]$/.test(finished)) {
    return wordPatterns(finished);
  }
  if (word.length < DISTINCT_LENGTH || !/^[a-z]+$/.test(word)) {
    return null;
  }
  const typos = oneTypoFrom([...word].map(letterPattern));
  return {
    inName: compiled(...typos, romajiPattern(finished)),
    inDescription: [],
    inLatinDescription: compiled(...typos),
  };
}

/** The word with a wrong, extra, missing or swapped letter anywhere. */
function oneTypoFrom([first = '', second = '', ...rest]: string[]) {
  const tail = [second, ...rest];
  const laterTypos = tail.flatMap((letter, position) => {
    const before = tail.slice(0, position).join('');
    const next = tail[position + 1] ?? '';
    const after = tail.slice(position + 2).join('');
    return [
      `${ANY_LETTER}?${next}`,
      ANY_LETTER + letter + next,
      next + letter,
    ].map(typo => before + typo + after);
  });
  return [
    `${startingAWord(first, 1)}(?:${laterTypos.join('|')})`,
    `${startingAWord(second, 1)}${first}?${rest.join('')}`,
  ];
}
