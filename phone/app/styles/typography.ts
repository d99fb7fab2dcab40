import {useWindowDimensions} from 'react-native';
import {fonts, ownTextScale} from './fonts';
import type {ColorName} from './tokens';

export const sized = (size: number, leading = 1.45) => ({
  fontSize: size * ownTextScale,
  lineHeight: Math.round(size * ownTextScale * leading),
});

const variant = (
  size: number,
  weight: keyof typeof fonts,
  color: ColorName,
  leading?: number,
) => ({style: {...fonts[weight], ...sized(size, leading)}, color});

export const textVariants = {
  display: variant(32, 'bold', 'title', 1.25),
  title: variant(20, 'bold', 'title'),
  heading: variant(18, 'bold', 'title'),
  label: variant(16, 'bold', 'title'),
  body: variant(16, 'regular', 'body', 1.65),
  detail: variant(14, 'regular', 'body'),
  caption: variant(12, 'regular', 'hint'),
};
export type TextVariant = keyof typeof textVariants;

/** How much the reader has enlarged text, for layouts that must stack when it is large. */
export const useTextScale = () =>
  useWindowDimensions().fontScale * ownTextScale;
