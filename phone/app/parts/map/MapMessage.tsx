import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAppSelector} from '../../state/hooks';
import {space} from '../../styles/tokens';
import {Banner} from '../../ui/Banner';
import {canDrawMap} from './MapSurface';

export type MapTrouble = 'offline' | 'noKey';

/** Why no map can be shown now, if so. */
export function useMapTrouble(): MapTrouble | null {
  const online = useAppSelector(state => state.app.online);
  if (!canDrawMap()) {
    return 'noKey';
  }
  return online ? null : 'offline';
}

type BannerProps = {trouble: MapTrouble; onRetry?: () => void};

export function MapBanner({trouble, onRetry}: BannerProps) {
  const {t} = useTranslation();
  return (
    <Banner
      tone="neutral"
      icon={trouble === 'offline' ? 'cloud-offline-outline' : 'map-outline'}
      message={t(`map.${trouble}`)}
      action={onRetry && {label: t('common.retry'), onPress: onRetry}}
    />
  );
}

/** Fills a map's place. `children` stand in for the map, under the message. */
export function MapMessage({
  children,
  ...banner
}: BannerProps & {children: ReactNode}) {
  return (
    <View style={styles.place}>
      <View style={styles.message}>
        <MapBanner {...banner} />
      </View>
      {children ? <View style={styles.standIn}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  place: {flex: 1, justifyContent: 'center'},
  message: {padding: space.s},
  standIn: {flex: 1},
});
