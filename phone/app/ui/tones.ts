import {colors} from '../styles/tokens';

export const tones = {
  neutral: {ink: 'body', wash: colors.field},
  accent: {ink: 'accentText', wash: colors.accentWash},
  good: {ink: 'good', wash: colors.goodWash},
  danger: {ink: 'danger', wash: colors.dangerWash},
} as const;
export type Tone = keyof typeof tones;
