import type * as L from 'leaflet';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, radii, shadows, space} from '../../../styles/tokens';
import {IconButton} from '../../../ui/IconButton';

/** For a mouse, or one thumb. They sit above the locate button. */
export function ZoomButtons({map}: {map: L.Map}) {
  const {t} = useTranslation();
  return (
    <View style={styles.pair}>
      <IconButton
        icon="add"
        label={t('common.zoomIn')}
        onPress={() => map.zoomIn()}
      />
      <View style={styles.rule} />
      <IconButton
        icon="remove"
        label={t('common.zoomOut')}
        onPress={() => map.zoomOut()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pair: {
    ...shadows.floating,
    position: 'absolute',
    right: space.l + 3,
    bottom: 98,
    borderRadius: radii.pill,
    backgroundColor: colors.white,
  },
  rule: {height: 1, marginHorizontal: space.s, backgroundColor: colors.rule},
});
