import {toRomaji} from 'wanakana';
import type {Spot} from '../schemas/spot';
import {inHiragana} from '../text/kana';

const SYLLABLE = /っ?[ぁ-ゖ][ゃゅょぁぃぅぇぉ]?/g;
const romajiOfSyllable = new Map<string, string>();

/** wanakana spells the フェ of loanwords "fye" and ティ "tei". */
function hepburnOf(syllable: string) {
  const vowel = 'ぁぃぅぇぉ'.indexOf(syllable.slice(-1));
  return vowel < 0
    ? toRomaji(syllable)
    : toRomaji(syllable.slice(0, -1)).replace(/^u$/, 'wu').slice(0, -1) +
        'aiueo'.charAt(vowel);
}

function romanizeSyllable(syllable: string) {
  const romaji = romajiOfSyllable.get(syllable) ?? hepburnOf(syllable);
  romajiOfSyllable.set(syllable, romaji);
  return romaji;
}

/** Hepburn for the kana in a text, a syllable at a time so that a whole town is quick. */
export const romanize = (text: string) =>
  inHiragana(text.normalize('NFKC'))
    .replace(SYLLABLE, romanizeSyllable)
    .replace(/[ー〜~]/g, '');

/** Readings come without spaces. These words, where the name has them, show where to put some. */
const commonWords = Object.entries({
  '&': 'あんど',
  神社: 'じんじゃ',
  公園: 'こうえん',
  温泉: 'おんせん',
  商店: 'しょうてん',
  本店: 'ほんてん',
  食堂: 'しょくどう',
  食事処: 'しょくじどころ',
  料理: 'りょうり',
  居酒屋: 'いざかや',
  水産: 'すいさん',
  食品: 'しょくひん',
  旅館: 'りょかん',
  駅前: 'えきまえ',
  記念館: 'きねんかん',
  資料館: 'しりょうかん',
  美術館: 'びじゅつかん',
  博物館: 'はくぶつかん',
  図書館: 'としょかん',
  病院: 'びょういん',
  古墳: 'こふん',
});

function spacedReading(name: string, reading: string) {
  const words = [
    ...commonWords.flatMap(([word, kana]) => (name.includes(word) ? kana : [])),
    ...(name.match(/[ァ-ヶー]{3,}|[ぁ-ゖ]{3,}/g) ?? []).map(inHiragana),
  ];
  return words.reduce(
    (spaced, word) => spaced.replace(word, ` ${word} `),
    inHiragana(reading),
  );
}

const JAPANESE = /[ぁ-ヿ㐀-鿿]/;

/** How to say a Japanese name. Null for a name in Latin letters, or in kanji with no reading. */
export function romanizedName(spot: Pick<Spot, 'name' | 'reading'>) {
  const name = spot.name.normalize('NFKC');
  const reading = (spot.reading || name).normalize('NFKC');
  const romaji = romanize(spacedReading(name, reading))
    .replace(/[\s・「」『』]+/g, ' ')
    .trim();
  return JAPANESE.test(name) && !JAPANESE.test(romaji)
    ? romaji.replace(/(^|[ (])[a-z]/g, start => start.toUpperCase())
    : null;
}
