import {useEffect, useEffectEvent, useState, type ComponentType} from 'react';
import type {SurfaceProps} from './types';

/** The browser's map needs no key: it draws the town's own base map. */
export const canDrawMap = () => true;

let loaded: ComponentType<SurfaceProps> | undefined;

/** Leaflet is fetched when the first map is shown. */
export function MapSurface(props: SurfaceProps) {
  const [Surface, setSurface] = useState(() => loaded);
  const fail = useEffectEvent(props.onFailed);
  useEffect(() => {
    import('./leaflet/LeafletSurface').then(
      ({LeafletSurface}) => setSurface(() => (loaded = LeafletSurface)),
      () => fail(),
    );
  }, []);
  return Surface ? <Surface {...props} /> : null;
}
