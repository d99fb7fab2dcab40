import {hasPosition, metersBetween, type Point} from '../geo/distance';
import type {Spot} from '../schemas/spot';
import {inHiragana} from '../text/kana';
import type {Language} from '../text/language';
import {romanize} from './romanize';

/** A stable sort that works each key out once, not in every comparison. */
export function sortedBy<Item>(
  items: readonly Item[],
  keyOf: (item: Item) => number | string,
): Item[] {
  return items
    .map(item => ({item, key: keyOf(item)}))
    .sort((a, b) => (a.key < b.key ? -1 : a.key > b.key ? 1 : 0))
    .map(keyed => keyed.item);
}

/** Nearest first, and places with no position last. */
export const sortByDistance = (spots: readonly Spot[], from: Point) =>
  sortedBy(spots, spot =>
    hasPosition(spot) ? metersBetween(from, spot) : Infinity,
  );

const SMALL_KANA = /[ぁぃぅぇぉっゃゅょゎ]/g;
const fullSize = (small: string) =>
  String.fromCharCode(small.charCodeAt(0) + 1);
const longVowel = (_: string, kana: string) =>
  kana + 'あいうえお'.charAt('aiueo'.indexOf(romanize(kana).slice(-1)));

/** Dictionary order: voicing, accents, small kana, punctuation and (株) do not count. */
const dictionaryKey = (text: string) =>
  inHiragana(text.normalize('NFKD').toLowerCase())
    .replace(/\([株有]\)|[^0-9a-zぁ-ゖー㐀-鿿]/g, '')
    .replace(SMALL_KANA, fullSize)
    .replace(/(.)ー/g, longVowel);

const spokenName = (spot: Spot) => spot.reading || spot.name;
const nameKeys = {
  ja: (spot: Spot) => dictionaryKey(spokenName(spot)),
  en: (spot: Spot) =>
    dictionaryKey(spot.en?.name || romanize(spokenName(spot))),
};
const knownKeys = {
  ja: new WeakMap<Spot, string>(),
  en: new WeakMap<Spot, string>(),
};

/** By reading in Japanese; in English by the English name, or else the romanised one. */
export function sortByName(spots: readonly Spot[], language: Language) {
  const known = knownKeys[language];
  return sortedBy(spots, spot => {
    const key = known.get(spot) ?? nameKeys[language](spot);
    known.set(spot, key);
    return key;
  });
}
