import type {Point} from '@town-guide/core/geo/distance';
import {
  MAX_ZOOM,
  MIN_ZOOM,
  zoomSpanning,
  type MapView,
} from '@town-guide/core/geo/mapView';
import {memo, useEffect, useMemo, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import GoogleMap, {
  Marker,
  Polyline,
  PROVIDER_GOOGLE,
  type LatLng,
  type Region,
} from 'react-native-maps';
import {settings} from '../../config/settings';
import {appearanceOf, isPressable, layerOf, lineLooks, samePin} from './looks';
import {PinFace} from './PinFace';
import type {MapLine, MapPin, SurfaceProps} from './types';

/** A Google map mounted without a key crashes natively. */
export const canDrawMap = () => settings.hasMapsKey;

const MOVE_MS = 400;
/** Long enough for a new marker's icon font to be drawn into its bitmap. */
const SETTLE_MS = 600;
const CENTER = {x: 0.5, y: 0.5};
/** Google's own shop pins would compete with the town's. */
const withoutBusinesses = [
  {featureType: 'poi.business', stylers: [{visibility: 'off'}]},
];

const toLatLng = ({lat, lng}: Point): LatLng => ({
  latitude: lat,
  longitude: lng,
});
const toPoint = ({latitude, longitude}: LatLng): Point => ({
  lat: latitude,
  lng: longitude,
});
const toCamera = ({center, zoom}: MapView) => ({
  center: toLatLng(center),
  zoom,
  heading: 0,
  pitch: 0,
});

const Pin = memo(
  function GooglePin({pin}: {pin: MapPin}) {
    // Left on, a custom marker is redrawn on every frame.
    const [drawing, setDrawing] = useState(true);
    useEffect(() => {
      const timer = setTimeout(() => setDrawing(false), SETTLE_MS);
      return () => clearTimeout(timer);
    }, []);
    return (
      <Marker
        identifier={pin.id}
        coordinate={toLatLng(pin.at)}
        anchor={CENTER}
        zIndex={layerOf(pin)}
        tappable={isPressable(pin)}
        accessibilityLabel={pin.label}
        tracksViewChanges={drawing}>
        <PinFace look={pin.look} selected={pin.selected} />
      </Marker>
    );
  },
  (before, after) => samePin(before.pin, after.pin),
);

const Line = memo(function GoogleLine({
  points,
  look,
}: Pick<MapLine, 'points' | 'look'>) {
  const {color, width, dashes, layer} = lineLooks[look];
  const coordinates = useMemo(
    () => points.map(([lat, lng]) => toLatLng({lat, lng})),
    [points],
  );
  return (
    <Polyline
      coordinates={coordinates}
      strokeColor={color}
      strokeWidth={width}
      lineDashPattern={dashes}
      zIndex={layer}
    />
  );
});

export function MapSurface({
  label,
  size,
  view,
  pins,
  lines,
  still,
  onSettled,
  onPinPress,
  onMapPress,
  onUserMove,
}: SurfaceProps) {
  const map = useRef<GoogleMap>(null);
  const [initialCamera] = useState(() => toCamera(view));
  const [ready, setReady] = useState(false);

  useEffect(() => {
    if (ready && view.animated) {
      map.current?.animateCamera(toCamera(view), {duration: MOVE_MS});
    } else if (ready) {
      map.current?.setCamera(toCamera(view));
    }
  }, [ready, view]);

  function settle(region: Region) {
    if (ready && region.longitudeDelta > 0) {
      onSettled({
        center: toPoint(region),
        zoom: zoomSpanning(region.longitudeDelta, size.width),
      });
    }
  }

  function pressPin(id: string) {
    if (pins.some(pin => pin.id === id && isPressable(pin))) {
      onPinPress?.(id);
    }
  }

  return (
    <GoogleMap
      ref={map}
      provider={PROVIDER_GOOGLE}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      pointerEvents={still ? 'none' : 'auto'}
      initialCamera={initialCamera}
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      scrollEnabled={!still}
      zoomEnabled={!still}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      userInterfaceStyle="light"
      customMapStyle={withoutBusinesses}
      onMapReady={() => setReady(true)}
      onRegionChangeStart={(_, details) => details.isGesture && onUserMove?.()}
      onRegionChangeComplete={settle}
      onMarkerPress={({nativeEvent}) => pressPin(nativeEvent.id)}
      onPress={({nativeEvent}) =>
        nativeEvent.action !== 'marker-press' &&
        onMapPress?.(toPoint(nativeEvent.coordinate))
      }>
      {lines.map(({id, points, look}) => (
        <Line key={id} points={points} look={look} />
      ))}
      {pins.map(pin => (
        <Pin key={pin.id + appearanceOf(pin)} pin={pin} />
      ))}
    </GoogleMap>
  );
}
