const SCRIPT_OFFSET = 'ア'.charCodeAt(0) - 'あ'.charCodeAt(0);

const shifted = (offset: number) => (kana: string) =>
  String.fromCharCode(kana.charCodeAt(0) + offset);

// wanakana's converters also rewrite ー and are far slower, which sorting a town cannot afford.
export const inHiragana = (text: string) =>
  text.replace(/[ァ-ヶ]/g, shifted(-SCRIPT_OFFSET));
export const inKatakana = (text: string) =>
  text.replace(/[ぁ-ゖ]/g, shifted(SCRIPT_OFFSET));
