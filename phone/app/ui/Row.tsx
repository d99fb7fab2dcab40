import {Children, isValidElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii, space} from '../styles/tokens';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

type WordsProps = {
  label: string;
  icon?: IconName;
  detail?: string;
  destructive?: boolean;
};

function RowWords({label, icon, detail, destructive}: WordsProps) {
  const ink = destructive ? 'danger' : 'title';
  return (
    <>
      {icon && <Icon name={icon} color={colors[ink]} />}
      <View style={styles.words}>
        <AppText color={ink}>{label}</AppText>
        {detail ? (
          <AppText variant="detail" color="hint">
            {detail}
          </AppText>
        ) : null}
      </View>
    </>
  );
}

export function LinkRow({
  onPress,
  ...words
}: WordsProps & {onPress: () => void}) {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <RowWords {...words} />
      {!words.destructive && (
        <Icon name="chevron-forward" size={18} color={colors.outline} />
      )}
    </Touchable>
  );
}

type SwitchProps = WordsProps & {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
};

/** The whole row is the switch, so it is one large target with one spoken label. */
export function SwitchRow({value, onChange, disabled, ...words}: SwitchProps) {
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}>
      <RowWords {...words} />
      <View
        style={[
          styles.track,
          value && styles.trackOn,
          disabled && styles.faded,
        ]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

/** Rows on one white card, with hairlines between them. */
export function RowGroup({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}) {
  return (
    <View style={styles.section}>
      {title && (
        <AppText
          variant="detail"
          bold
          role="heading"
          aria-level={2}
          style={styles.title}>
          {title}
        </AppText>
      )}
      <View style={styles.group}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <View key={row.key} style={index > 0 && styles.ruled}>
              {row}
            </View>
          ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: space.s},
  title: {paddingHorizontal: space.xs},
  group: {
    paddingHorizontal: space.l,
    borderRadius: radii.panel,
    backgroundColor: colors.white,
  },
  ruled: {borderTopWidth: 1, borderTopColor: colors.rule},
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingVertical: space.s,
  },
  words: {flex: 1},
  track: {
    width: 48,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  trackOn: {alignItems: 'flex-end', backgroundColor: colors.accentText},
  faded: {opacity: 0.4},
  thumb: {
    width: 22,
    height: 22,
    borderRadius: 11,
    backgroundColor: colors.white,
  },
});
