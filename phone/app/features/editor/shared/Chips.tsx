import {StyleSheet, View} from 'react-native';
import {space} from '../../../styles/tokens';
import {Chip} from '../../../ui/Chip';

type Props<Value> = {
  label: string;
  options: readonly Value[];
  labelOf: (option: Value) => string;
  value: Value | undefined;
  onChange: (option: Value) => void;
};

/** A few options, of which one is chosen. */
export function Chips<Value extends string>({
  label,
  options,
  labelOf,
  value,
  onChange,
}: Props<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.chips}>
      {options.map(option => (
        <Chip
          key={option}
          role="radio"
          label={labelOf(option)}
          selected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s},
});
