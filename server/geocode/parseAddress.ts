const KANJI_DIGITS = '〇一二三四五六七八九';
const KANJI_NUMBER =
  /(?:(?:[一二三四五六七八九]?[百十]){1,2}[一二三四五六七八九]?|[一二三四五六七八九])(?=丁|[条線番号]|-\d)/g;

/** Spellings that the same place goes by. */
// prettier-ignore
const VARIANTS: Record<string, string> = {
  ヶ: 'ケ', ヵ: 'ケ', が: 'ケ', ガ: 'ケ', 之: 'ノ', の: 'ノ',
  﨑: '崎', 髙: '高', 禰: '祢', 澤: '沢', 濱: '浜', 嶋: '島', 邊: '辺', 邉: '辺', 龍: '竜', 櫻: '桜', 國: '国', 廣: '広',
};

export type Address = {
  /** All before the first number of the street address. */
  place: string;
  numbers: number[];
  /** Whether the first number is written as a 丁目 or as a lot. Null in 4-6-3, which does not say. */
  firstIs: 'chome' | 'lot' | null;
};

function kanjiToNumber(kanji: string) {
  let [total, digit] = [0, 0];
  for (const letter of kanji) {
    const unit = letter === '百' ? 100 : letter === '十' ? 10 : 0;
    total += unit * (digit || 1);
    digit = unit ? 0 : KANJI_DIGITS.indexOf(letter);
  }
  return total + digit;
}

const fold = (text: string) =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/^\s*(?:日本[、, ]*(?=〒|\d))?〒?\s*\d{3}\D?\d{4}(?!\d)/, '')
    .replace(/[‐-―−]|(?<=\d ?)[ー?](?= ?\d)/g, '-')
    .replace(/./g, letter => VARIANTS[letter] ?? letter)
    .replace(KANJI_NUMBER, kanji => String(kanjiToNumber(kanji)))
    // A space between two numbers ends the address, as in "4-6-3 2F". Others mean nothing.
    .replace(/(?<=\d)\s+(?=\d)/g, '/')
    .replace(/\s+/g, '');

/** Numbers that belong to a name, as in 北1条西 and 1番町, stay in the place. */
const PARTS =
  /^((?:\D|\d{1,3}(?=[条線区]|番[町丁]|地割))*)((?:\d+(?:丁目?-?|番地?ノ?|[-ノ]))*\d*)/;

/** Makes 本町4-6-3, 本町四丁目6番3号 and their full-width forms agree. */
export function parseAddress(text: string): Address {
  const [, place = '', street = ''] = PARTS.exec(fold(text)) ?? [];
  return {
    place: place.replace(/-$/, ''),
    numbers: street.match(/\d+/g)?.map(Number) ?? [],
    firstIs: /^\d+丁/.test(street)
      ? 'chome'
      : /^\d+番/.test(street)
        ? 'lot'
        : null,
  };
}
