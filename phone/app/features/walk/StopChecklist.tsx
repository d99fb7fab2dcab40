import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {StopNumber} from '../../parts/course/StopNumber';
import {colors, space} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Icon} from '../../ui/Icon';
import {Touchable} from '../../ui/Touchable';

type Props = {
  stops: {name: string; reached: boolean}[];
  onPress: (index: number) => void;
};

export function StopChecklist({stops, onPress}: Props) {
  const {t} = useTranslation();
  return (
    <View>
      {stops.map(({name, reached}, index) => (
        <Touchable
          key={index}
          aria-label={t(reached ? 'walk.reached' : 'walk.notReached', {
            number: index + 1,
            name,
          })}
          onPress={() => onPress(index)}
          style={styles.row}>
          <StopNumber
            look={reached ? 'reached' : 'unplaced'}
            number={index + 1}
          />
          <AppText color={reached ? 'title' : 'body'} style={styles.name}>
            {name}
          </AppText>
          <Icon name="chevron-forward" size={18} color={colors.outline} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingVertical: space.s,
  },
  name: {flex: 1},
});
