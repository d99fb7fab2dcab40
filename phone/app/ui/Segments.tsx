import {StyleSheet, View} from 'react-native';
import {space} from '../styles/tokens';
import {Chip} from './Chip';

type Props<Key extends string> = {
  labels: Record<Key, string>;
  value: Key;
  onChange: (value: Key) => void;
};

/** Chooses which of a screen's lists is shown. */
export function Segments<Key extends string>({
  labels,
  value,
  onChange,
}: Props<Key>) {
  return (
    <View role="radiogroup" style={styles.row}>
      {(Object.keys(labels) as Key[]).map(key => (
        <Chip
          key={key}
          role="radio"
          label={labels[key]}
          selected={key === value}
          onPress={() => onChange(key)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s},
});
