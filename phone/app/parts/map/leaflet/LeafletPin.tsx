import {captionBox} from '@town-guide/core/places/captions';
import * as L from 'leaflet';
import {
  memo,
  useEffect,
  useLayoutEffect,
  useMemo,
  type KeyboardEvent,
} from 'react';
import {createPortal} from 'react-dom';
import {fonts} from '../../../styles/fonts';
import {colors} from '../../../styles/tokens';
import {isPressable, layerOf, samePin} from '../looks';
import {PIN_BOX, PinFace} from '../PinFace';
import type {MapPin} from '../types';

/** More than Leaflet adds for a pin's height on the screen. */
const LAYER_STEP = 100_000;

type Props = {map: L.Map; pin: MapPin; onPress?: (id: string) => void};

export const LeafletPin = memo(
  function PinOnLeaflet({map, pin, onPress}: Props) {
    const {id, at, label, caption} = pin;
    const press = isPressable(pin) ? onPress : undefined;
    const interactive = Boolean(press);
    const layer = layerOf(pin);
    const {holder, marker} = useMemo(() => {
      const html = document.createElement('div');
      const icon = L.divIcon({
        html,
        className: '',
        iconSize: [PIN_BOX, PIN_BOX],
      });
      return {
        holder: html,
        marker: L.marker([0, 0], {icon, interactive, keyboard: false}),
      };
    }, [interactive]);

    useLayoutEffect(() => {
      marker.setLatLng(at).setZIndexOffset(layer * LAYER_STEP);
    }, [marker, at, layer]);

    useLayoutEffect(() => {
      marker.addTo(map);
      return () => {
        marker.remove();
      };
    }, [map, marker]);

    // Leaflet's own click, since it knows a tap from the end of a drag.
    useEffect(() => {
      marker.on('click', () => press?.(id));
      return () => {
        marker.off('click');
      };
    }, [marker, press, id]);

    function pressByKey(event: KeyboardEvent) {
      if (event.key === 'Enter' || event.key === ' ') {
        event.preventDefault();
        press?.(id);
      }
    }

    const role = press
      ? {
          role: 'button',
          tabIndex: 0,
          onKeyDown: pressByKey,
          'aria-current': pin.selected,
        }
      : {role: 'img', 'aria-hidden': !label};
    return createPortal(
      <>
        <div {...role} aria-label={label}>
          <PinFace look={pin.look} selected={pin.selected} />
        </div>
        {caption && (
          <div aria-hidden style={captionStyle}>
            {caption}
          </div>
        )}
      </>,
      holder,
    );
  },
  (before, after) =>
    before.map === after.map &&
    before.onPress === after.onPress &&
    samePin(before.pin, after.pin),
);

const captionStyle = {
  position: 'absolute',
  top: PIN_BOX / 2 + captionBox.top,
  left: (PIN_BOX - captionBox.width) / 2,
  width: captionBox.width,
  overflow: 'hidden',
  whiteSpace: 'nowrap',
  textOverflow: 'ellipsis',
  textAlign: 'center',
  pointerEvents: 'none',
  font: `700 12px/${captionBox.height}px ${fonts.bold.fontFamily}`,
  color: colors.title,
  paintOrder: 'stroke',
  WebkitTextStroke: `3px ${colors.white}`,
} as const;
