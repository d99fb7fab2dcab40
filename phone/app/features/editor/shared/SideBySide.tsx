import {Children, isValidElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../../styles/tokens';
import {useTextScale} from '../../../styles/typography';

type Props = {children: ReactNode; narrowest?: number};

/** Equal columns, which stack where one would be narrower than its text needs. */
export function SideBySide({children, narrowest = 140}: Props) {
  const flexBasis = narrowest * useTextScale();
  return (
    <View style={styles.row}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map(child => (
          <View key={child.key} style={[styles.column, {flexBasis}]}>
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: space.s},
  column: {flexGrow: 1, flexShrink: 1},
});
