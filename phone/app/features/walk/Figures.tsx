import {StyleSheet, View} from 'react-native';
import {space} from '../../styles/tokens';
import {useTextScale} from '../../styles/typography';
import {AppText} from '../../ui/AppText';

type Props = {figures: {label: string; value: string}[]; large?: boolean};

/** A row of figures, each over its label, that wraps when text is large. */
export function Figures({figures, large}: Props) {
  const minWidth = (large ? 120 : 68) * useTextScale();
  return (
    <View style={styles.row}>
      {figures.map(({label, value}) => (
        <View
          accessible
          key={label}
          style={[styles.figure, {minWidth}, large && styles.half]}>
          <AppText variant={large ? 'display' : 'title'} center>
            {value}
          </AppText>
          <AppText variant={large ? 'detail' : 'caption'} center>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', rowGap: space.m},
  figure: {flexGrow: 1, flexBasis: 0},
  half: {flexBasis: '50%'},
});
