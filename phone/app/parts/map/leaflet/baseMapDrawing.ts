import {
  baseMapKinds,
  type BaseMap,
  type BaseMapKind,
} from '@town-guide/core/schemas/baseMap';
import type {Geometry, Position} from 'geojson';
import * as L from 'leaflet';

/** `width` is at street zoom; below `fromZoom` a kind's lines are only clutter. */
const looks: Record<
  BaseMapKind,
  {color: string; width: number; fromZoom: number; dashArray?: string}
> = {
  park: {color: '#CDE6C2', width: 3, fromZoom: 0},
  water: {color: '#B3D8EE', width: 5, fromZoom: 0},
  path: {color: '#BDB3A2', width: 1.5, fromZoom: 14, dashArray: '3 4'},
  street: {color: '#FFFFFF', width: 5, fromZoom: 12.5},
  mainStreet: {color: '#FBE3AE', width: 8, fromZoom: 0},
  railway: {color: '#8C9199', width: 2.5, fromZoom: 0, dashArray: '10 6'},
};
const STREET_ZOOM = 16;

type Shapes = {lines: Position[][]; areas: Position[][][]};

function collect(geometry: Geometry, {lines, areas}: Shapes) {
  switch (geometry.type) {
    case 'LineString':
      return lines.push(geometry.coordinates);
    case 'MultiLineString':
      return geometry.coordinates.forEach(line => lines.push(line));
    case 'Polygon':
      return areas.push(geometry.coordinates);
    case 'MultiPolygon':
      return geometry.coordinates.forEach(area => areas.push(area));
  }
}

/** Draws the base map on one canvas, with one path for all lines of a kind. Returns what removes it. */
export function drawBaseMap(map: L.Map, baseMap: BaseMap) {
  const common = {
    renderer: L.canvas({pane: 'tilePane', padding: 0.4}),
    interactive: false,
  };
  const group = L.layerGroup();
  const lineLayers = baseMapKinds.map(kind => {
    const shapes: Shapes = {lines: [], areas: []};
    baseMap.features
      .filter(feature => feature.properties.kind === kind)
      .forEach(feature => collect(feature.geometry, shapes));
    const {color, dashArray} = looks[kind];
    shapes.areas.forEach(area =>
      L.polygon(L.GeoJSON.coordsToLatLngs(area, 1), {
        ...common,
        color,
        stroke: false,
        fillOpacity: 1,
      }).addTo(group),
    );
    const layer = L.polyline(L.GeoJSON.coordsToLatLngs(shapes.lines, 1), {
      ...common,
      color,
      dashArray,
    }).addTo(group);
    return {layer, ...looks[kind]};
  });

  function fitWidthsToZoom() {
    const zoom = map.getZoom();
    lineLayers.forEach(({layer, width, fromZoom}) =>
      layer.setStyle({
        stroke: zoom >= fromZoom,
        weight: Math.max(1, width * 1.5 ** (zoom - STREET_ZOOM)),
      }),
    );
  }

  fitWidthsToZoom();
  group.addTo(map);
  map.on('zoomend', fitWidthsToZoom);
  return () => {
    map.off('zoomend', fitWidthsToZoom);
    group.remove();
  };
}
