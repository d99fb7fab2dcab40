import 'leaflet/dist/leaflet.css';
import {MAX_ZOOM, MIN_ZOOM} from '@town-guide/core/geo/mapView';
import * as L from 'leaflet';
import {useCallback, useEffect, useEffectEvent, useRef, useState} from 'react';
import {MAP_GROUND} from '../looks';
import type {SurfaceProps} from '../types';
import {BaseMapLayer} from './BaseMapLayer';
import {LeafletLine} from './LeafletLine';
import {LeafletPin} from './LeafletPin';
import {ZoomButtons} from './ZoomButtons';

const ZOOM_ANIMATION_MS = 300;
/** On a lower map they would hide the pins. */
const ZOOM_BUTTONS_MIN_HEIGHT = 400;

function createMap(element: HTMLElement, still: boolean) {
  const map = L.map(element, {
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    zoomSnap: 0,
    wheelPxPerZoomLevel: 30,
    zoomControl: false,
    attributionControl: false,
    // A screen under another is hidden, and would be measured as empty.
    trackResize: false,
    dragging: !still,
    keyboard: !still,
    touchZoom: !still,
    doubleClickZoom: !still,
    scrollWheelZoom: !still,
    boxZoom: false,
  });
  L.control.scale({imperial: false}).addTo(map);
  return map;
}

export function LeafletSurface({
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
  const element = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<L.Map | null>(null);

  const showFirstView = useEffectEvent((own: L.Map) =>
    own.setView(view.center, view.zoom),
  );
  const settle = useEffectEvent((own: L.Map) => {
    const {lat, lng} = own.getCenter();
    onSettled({center: {lat, lng}, zoom: own.getZoom()});
  });
  const press = useEffectEvent(({lat, lng}: L.LatLng) =>
    onMapPress?.({lat, lng}),
  );
  // One identity, so that a new handler does not redraw every pin.
  const latestPinPress = useRef(onPinPress);
  useEffect(() => {
    latestPinPress.current = onPinPress;
  });
  const pressPin = useCallback(
    (id: string) => latestPinPress.current?.(id),
    [],
  );
  const takeOver = useEffectEvent(() => onUserMove?.());

  useEffect(() => {
    if (!element.current) {
      return;
    }
    const own = createMap(element.current, still);
    showFirstView(own);
    own.on('moveend', () => settle(own));
    own.on('click', event => press(event.latlng.wrap()));
    own.on('dragstart dblclick', () => takeOver());
    setMap(own);
    return () => {
      own.off('moveend');
      // Layers leave first, and a zoom under way must end before the map does.
      setTimeout(() => own.remove(), ZOOM_ANIMATION_MS);
    };
  }, [still]);

  useEffect(() => {
    map?.invalidateSize();
  }, [map, size]);

  useEffect(() => {
    map?.setView(view.center, view.zoom, {animate: view.animated});
  }, [map, view]);

  return (
    <>
      <div
        ref={element}
        role={still ? 'img' : 'group'}
        aria-label={label}
        style={still ? stillStyle : surfaceStyle}
      />
      {map && (
        <>
          <BaseMapLayer map={map} />
          {!still && size.height >= ZOOM_BUTTONS_MIN_HEIGHT && (
            <ZoomButtons map={map} />
          )}
          {lines.map(({id, points, look}) => (
            <LeafletLine key={id} map={map} points={points} look={look} />
          ))}
          {pins.map(pin => (
            <LeafletPin
              key={pin.id}
              map={map}
              pin={pin}
              onPress={still || !onPinPress ? undefined : pressPin}
            />
          ))}
        </>
      )}
    </>
  );
}

const surfaceStyle = {
  position: 'absolute',
  inset: 0,
  zIndex: 0,
  background: MAP_GROUND,
  // The scale's label has to fit its bar, whatever the browser's text size.
  fontSize: 12,
} as const;
const stillStyle = {...surfaceStyle, pointerEvents: 'none'} as const;
