import type {TextStyle} from 'react-native';

/** Named as both Android's file and iOS's PostScript name, so no weight is synthesised. */
export const fonts: Record<'regular' | 'bold', TextStyle> = {
  regular: {fontFamily: 'NotoSansJP-Regular', includeFontPadding: false},
  bold: {fontFamily: 'NotoSansJP-Bold', includeFontPadding: false},
};

/** The system scales a phone's text by itself. */
export const ownTextScale: number = 1;

export const centeredText: TextStyle = {textAlign: 'center'};
