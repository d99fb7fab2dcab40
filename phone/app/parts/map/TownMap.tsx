import type {Point} from '@town-guide/core/geo/distance';
import {
  viewportOf,
  type Size,
  type Viewport,
} from '@town-guide/core/geo/mapView';
import {
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {useTown} from '../../state/hooks';
import {MAP_GROUND} from './looks';
import {MapMessage, useMapTrouble} from './MapMessage';
import {MapSurface} from './MapSurface';
import type {Camera, MapLine, MapPin, SurfaceProps} from './types';
import {arrowsOn} from './arrows';
import {useCamera} from './useCamera';

const JAPAN = {center: {lat: 36.5, lng: 137.5}, zoom: 5};
const TOWN_ZOOM = 14;
const NONE: never[] = [];

type Props = Pick<
  SurfaceProps,
  'label' | 'onPinPress' | 'onMapPress' | 'onUserMove'
> & {
  /** Null leaves the map where it is; at first that is the town's centre. */
  camera: Camera | null;
  pins?: readonly MapPin[];
  lines?: readonly MapLine[];
  /** Where the user is. */
  position?: Point | null;
  /** A picture of a map, which lets the page scroll over it. */
  still?: boolean;
  onViewport?: (viewport: Viewport) => void;
  /** Shown under the message when the map cannot be drawn. */
  fallback?: ReactNode;
  /** Controls over the map. They go away with it. */
  children?: ReactNode;
  /** Must give it a height, or `flex`. */
  style?: StyleProp<ViewStyle>;
};

/** The app's one map: Google's on a phone, Leaflet in a browser, and a message where neither can be had. */
export function TownMap({fallback, style, ...map}: Props) {
  const trouble = useMapTrouble();
  const [failed, setFailed] = useState(false);
  return (
    <View style={[styles.frame, style]}>
      {trouble || failed ? (
        <MapMessage
          trouble={trouble ?? 'offline'}
          onRetry={trouble ? undefined : () => setFailed(false)}>
          {fallback}
        </MapMessage>
      ) : (
        <LiveMap {...map} onFailed={() => setFailed(true)} />
      )}
    </View>
  );
}

function LiveMap({
  camera,
  pins = NONE,
  lines = NONE,
  position,
  still = false,
  onViewport,
  children,
  ...surface
}: Props & Pick<SurfaceProps, 'onFailed'>) {
  const {t} = useTranslation();
  const {center} = useTown();
  const windowSize = useWindowDimensions();
  const [measured, setMeasured] = useState<Size | null>(null);
  const size = measured ?? windowSize;
  const home = center ? {center, zoom: TOWN_ZOOM} : JAPAN;
  const {target, current, settle} = useCamera(
    camera,
    home,
    size,
    measured !== null,
  );
  const viewport = useMemo(() => viewportOf(current, size), [current, size]);

  const report = useEffectEvent((seen: Viewport) => onViewport?.(seen));
  useEffect(() => report(viewport), [viewport]);

  function measure({nativeEvent: {layout}}: LayoutChangeEvent) {
    // A browser measures a screen under another as empty.
    if (layout.width > 0 && layout.height > 0) {
      setMeasured({width: layout.width, height: layout.height});
    }
  }

  const allPins: MapPin[] = [
    ...lines.flatMap(line => (line.arrows ? arrowsOn(line, viewport) : [])),
    ...pins,
  ];
  if (position) {
    const at = {lat: position.lat, lng: position.lng};
    allPins.push({id: 'user', at, look: {kind: 'user'}, label: t('map.you')});
  }

  return (
    <View style={StyleSheet.absoluteFill} onLayout={measure}>
      <MapSurface
        {...surface}
        size={size}
        view={target}
        pins={allPins}
        lines={lines}
        still={still}
        onSettled={settle}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {overflow: 'hidden', backgroundColor: MAP_GROUND},
});
