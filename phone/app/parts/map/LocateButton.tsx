import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {colors, radii, shadows, space} from '../../styles/tokens';
import {IconButton} from '../../ui/IconButton';

/** Goes in a map's lower right corner. */
export function MapButton(props: ComponentProps<typeof IconButton>) {
  return <IconButton {...props} color={colors.link} style={styles.button} />;
}

/** `active` is for a map that follows the user. */
export function LocateButton({
  onPress,
  active,
}: {
  onPress: () => void;
  active?: boolean;
}) {
  const {t} = useTranslation();
  return (
    <MapButton
      icon={active ? 'navigate' : 'navigate-outline'}
      label={t('map.locate')}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    ...shadows.floating,
    position: 'absolute',
    right: space.l,
    bottom: space.xxl,
    width: 50,
    height: 50,
    borderRadius: radii.pill,
    backgroundColor: colors.white,
  },
});
