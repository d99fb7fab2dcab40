import {useTranslation} from 'react-i18next';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {useAppDispatch, useAppSelector} from '../state/hooks';
import {
  selectIsBackgroundRefused,
  selectMayLocate,
} from '../state/sensors/availability';
import {turnOn} from '../state/sensors/permissions';
import {Banner} from '../ui/Banner';

/** For a visitor who counts on background location, which the system has refused or taken back. */
export function BackgroundBanner({style}: {style?: StyleProp<ViewStyle>}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const isShown = useAppSelector(
    state => selectMayLocate(state) && selectIsBackgroundRefused(state),
  );
  return (
    isShown && (
      <View style={style}>
        <Banner
          icon="moon-outline"
          message={t('sensors.backgroundDenied')}
          action={{
            label: t('sensors.allow'),
            onPress: () => void dispatch(turnOn('background')),
          }}
        />
      </View>
    )
  );
}
