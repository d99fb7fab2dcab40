import type {TextStyle} from 'react-native';

const fontFamily = '"Noto Sans JP", sans-serif';

export const fonts: Record<'regular' | 'bold', TextStyle> = {
  regular: {fontFamily, fontWeight: '400'},
  bold: {fontFamily, fontWeight: '700'},
};

/** react-native-web sets sizes in pixels, which ignore the browser's font size setting. */
export const ownTextScale =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

/** Even lines, broken between phrases, so that Japanese leaves no lone character on the last. */
export const centeredText = {
  textAlign: 'center',
  textWrap: 'balance',
  wordBreak: 'auto-phrase',
};
