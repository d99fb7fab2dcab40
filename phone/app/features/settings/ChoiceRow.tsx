import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, space} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Icon, type IconName} from '../../ui/Icon';
import {LinkRow} from '../../ui/Row';
import {Sheet} from '../../ui/Sheet';
import {Touchable} from '../../ui/Touchable';

type Props<Value> = {
  icon: IconName;
  label: string;
  values: readonly Value[];
  value: Value;
  nameOf: (value: Value) => string;
  onChange: (value: Value) => void;
};

/** A row that shows its value, and opens a sheet of the others. */
export function ChoiceRow<Value extends string | null>(props: Props<Value>) {
  const {icon, label, values, value, nameOf, onChange} = props;
  const [open, setOpen] = useState(false);
  function choose(chosen: Value) {
    setOpen(false);
    onChange(chosen);
  }
  return (
    <>
      <LinkRow
        icon={icon}
        label={label}
        detail={nameOf(value)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <View role="radiogroup">
            {values.map(option => (
              <Touchable
                key={option ?? ''}
                role="radio"
                aria-checked={option === value}
                onPress={() => choose(option)}
                style={styles.option}>
                <AppText
                  color="title"
                  bold={option === value}
                  style={styles.name}>
                  {nameOf(option)}
                </AppText>
                {option === value && (
                  <Icon name="checkmark" color={colors.accentText} />
                )}
              </Touchable>
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    borderTopWidth: 1,
    borderTopColor: colors.rule,
  },
  name: {flex: 1},
});
