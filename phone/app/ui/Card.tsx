import type {ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {colors, radii, shadows, space} from '../styles/tokens';
import {AppText} from './AppText';
import {Touchable, type TouchableProps} from './Touchable';

type PanelProps = {
  title?: string;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
};

/** A white section of a grey screen. */
export function Panel({title, children, style}: PanelProps) {
  return (
    <View style={[styles.panel, style]}>
      {title && <SectionTitle>{title}</SectionTitle>}
      {children}
    </View>
  );
}

/** A list row that opens something: a picture on the left, text on the right. */
export function RowCard({style, ...rest}: TouchableProps) {
  return <Touchable {...rest} style={[styles.rowCard, style]} />;
}

export function SectionTitle({children}: {children: string}) {
  return (
    <AppText variant="heading" role="heading" aria-level={2}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: space.m,
    padding: space.l,
    borderRadius: radii.panel,
    backgroundColor: colors.white,
  },
  rowCard: {
    ...shadows.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    padding: space.s,
    borderRadius: radii.card,
    backgroundColor: colors.white,
  },
});
