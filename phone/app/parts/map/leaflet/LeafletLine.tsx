import * as L from 'leaflet';
import {useEffect} from 'react';
import {lineLooks} from '../looks';
import type {MapLine} from '../types';

const OVERLAY_Z_INDEX = 400;

type Props = Pick<MapLine, 'points' | 'look'> & {map: L.Map};

export function LeafletLine({map, points, look}: Props) {
  useEffect(() => {
    const {color, width, dashes, layer} = lineLooks[look];
    // A pane for each look keeps their order, whichever line was drawn last.
    const pane = map.getPane(look) ?? map.createPane(look);
    pane.style.zIndex = String(OVERLAY_Z_INDEX + layer);
    const line = L.polyline(points, {
      pane: look,
      color,
      weight: width,
      dashArray: dashes,
      interactive: false,
    }).addTo(map);
    return () => {
      line.remove();
    };
  }, [map, points, look]);
  return null;
}
