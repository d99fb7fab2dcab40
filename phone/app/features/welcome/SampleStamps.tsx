import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {StampMark} from '../../parts/stampMark/StampMark';
import {useAppSelector} from '../../state/hooks';
import {colors, radii, space} from '../../styles/tokens';

const shown = ['sightseeing', 'event', 'eating'] as const;

/** A taste of the stamp card, with a stamp for three of the categories. */
export function SampleStamps() {
  const {t} = useTranslation();
  const now = useAppSelector(state => state.app.now);
  return (
    <View style={styles.paper}>
      {shown.map(category => (
        <StampMark
          key={category}
          spot={{
            id: category,
            category,
            name: t(`common.categories.${category}`),
          }}
          collectedAt={new Date(now).toISOString()}
          size={88}
          paper={colors.paper}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    paddingVertical: space.l,
    borderRadius: radii.panel,
    backgroundColor: colors.paper,
  },
});
