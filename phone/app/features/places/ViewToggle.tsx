import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {colors, space} from '../../styles/tokens';
import {useTextScale} from '../../styles/typography';
import {AppText} from '../../ui/AppText';
import {Icon} from '../../ui/Icon';
import {Touchable} from '../../ui/Touchable';

export function ViewToggle({
  onMap,
  onChange,
}: {
  onMap: boolean;
  onChange: (onMap: boolean) => void;
}) {
  const {t} = useTranslation();
  const hasRoomForLabel = useTextScale() < 1.5;
  const label = t(onMap ? 'places.showList' : 'places.showMap');
  return (
    <Touchable
      aria-label={label}
      onPress={() => onChange(!onMap)}
      style={styles.toggle}>
      <Icon name={onMap ? 'list' : 'map-outline'} color={colors.accentText} />
      {hasRoomForLabel && (
        <AppText variant="detail" color="accentText" bold>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.m,
  },
});
