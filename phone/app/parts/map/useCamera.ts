import {boundsOf} from '@town-guide/core/geo/bounds';
import {
  viewFitting,
  type MapView,
  type Size,
} from '@town-guide/core/geo/mapView';
import {useState} from 'react';
import type {Camera} from './types';

const STREET_ZOOM = 16;
const CLOSEST_FIT = 17;
const MARGIN = 36;
const padding = {top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN};

function aimOf(camera: Camera | null) {
  if (camera && 'fit' in camera) {
    const bounds = boundsOf(camera.fit);
    return (
      bounds && {
        bounds,
        padding: {...padding, ...camera.padding},
        turn: camera.turn,
      }
    );
  }
  return (
    camera && {
      center: {lat: camera.center.lat, lng: camera.center.lng},
      zoom: camera.zoom,
      turn: camera.turn,
    }
  );
}

/**
 * Turns a camera into the view that the map is sent to (`target`), and keeps
 * the view that it last came to rest at (`current`).
 */
export function useCamera(
  camera: Camera | null,
  home: MapView,
  size: Size,
  measured: boolean,
) {
  const aim = aimOf(camera);
  const key = JSON.stringify([aim, measured]);

  function viewFrom(start: MapView | null): MapView {
    if (!aim) {
      return start ?? home;
    }
    return aim.bounds
      ? viewFitting(aim.bounds, size, aim.padding, CLOSEST_FIT)
      : {center: aim.center, zoom: aim.zoom ?? start?.zoom ?? STREET_ZOOM};
  }

  const [sent, setSent] = useState(() => ({
    key,
    measured,
    target: {...viewFrom(null), animated: false},
  }));
  const [current, settle] = useState<MapView>(sent.target);
  if (key !== sent.key) {
    const target = aim
      ? {...viewFrom(current), animated: sent.measured}
      : sent.target;
    setSent({key, measured, target});
    if (aim && !target.animated) {
      settle(target);
    }
  }
  return {target: sent.target, current, settle};
}
