import {Text, type TextProps} from 'react-native';
import {centeredText, fonts} from '../styles/fonts';
import {colors, type ColorName} from '../styles/tokens';
import {textVariants, type TextVariant} from '../styles/typography';

type Props = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  bold?: boolean;
  center?: boolean;
};

export function AppText({
  variant = 'body',
  color,
  bold,
  center,
  style,
  ...rest
}: Props) {
  const look = textVariants[variant];
  return (
    <Text
      textBreakStrategy={center ? 'balanced' : undefined}
      lineBreakStrategyIOS="standard"
      {...rest}
      style={[
        look.style,
        {color: colors[color ?? look.color]},
        bold && fonts.bold,
        center && centeredText,
        style,
      ]}
    />
  );
}
