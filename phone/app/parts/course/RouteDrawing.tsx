import {pointOf} from '@town-guide/core/course/measure';
import {boundsOf} from '@town-guide/core/geo/bounds';
import {formatDistance, type Point} from '@town-guide/core/geo/distance';
import {
  metersPerPoint,
  project,
  viewFitting,
  viewportOf,
  type MapView,
  type Size,
} from '@town-guide/core/geo/mapView';
import type {RouteLine} from '@town-guide/core/schemas/course';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {G, Path, Rect, Text} from 'react-native-svg';

import {colors} from '../../styles/tokens';
import {arrowsOn} from '../map/arrows';
import {layerOf, lineLooks, MAP_GROUND} from '../map/looks';
import type {Camera, MapLine, MapPin} from '../map/types';
import {drawnFont, DrawnPin} from './DrawnPin';

const STREET_ZOOM = 16.5;
const margins = {top: 26, right: 30, bottom: 38, left: 30};
const SCALE_LENGTHS_M = [
  50_000, 10_000, 5000, 2000, 1000, 500, 200, 100, 50, 20,
];
const LONGEST_SCALE = 80;
const smallPrint = {...drawnFont, fontSize: 11, fill: colors.body};

function viewFor(camera: Camera, size: Size): MapView | null {
  if ('center' in camera) {
    return {center: camera.center, zoom: STREET_ZOOM};
  }
  const bounds = boundsOf(camera.fit);
  return bounds && viewFitting(bounds, size, margins, STREET_ZOOM);
}

/** Drawn around its own first point, since native SVG has too few digits for world coordinates. */
function pathOf(points: RouteLine, zoom: number) {
  const drawn = points.map(point => project(pointOf(point), zoom));
  const [origin = {x: 0, y: 0}] = drawn;
  return `M${drawn.map(({x, y}) => `${(x - origin.x).toFixed(1)} ${(y - origin.y).toFixed(1)}`).join('L')}`;
}

function DrawnLine({points, look, zoom}: MapLine & {zoom: number}) {
  const path = useMemo(() => pathOf(points, zoom), [points, zoom]);
  const {color, width, dashes} = lineLooks[look];
  return (
    <Path
      d={path}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeDasharray={dashes}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

function ScaleAndNorth({view, size}: {view: MapView; size: Size}) {
  const {t} = useTranslation();
  const perPoint = metersPerPoint(view);
  const meters =
    SCALE_LENGTHS_M.find(length => length / perPoint <= LONGEST_SCALE) ?? 10;
  return (
    <G transform={`translate(12 ${size.height - 10})`}>
      <Rect
        x={-6}
        y={-17}
        width={86 + meters / perPoint}
        height={23}
        rx={6}
        fill={MAP_GROUND}
        opacity={0.85}
      />
      <Path d="M4 -13L8 0L4 -3L0 0Z" fill={colors.body} />
      <Text {...smallPrint} x={11}>
        {t('walk.north')}
      </Text>
      <Path
        d={`M32 -4v4h${meters / perPoint}v-4`}
        fill="none"
        stroke={colors.body}
      />
      <Text {...smallPrint} x={38 + meters / perPoint}>
        {formatDistance(meters)}
      </Text>
    </G>
  );
}

export type DrawingProps = {
  label: string;
  camera: Camera;
  lines: MapLine[];
  pins: MapPin[];
  position?: Point | null;
  onPinPress?: (id: string) => void;
};

/** The route with no map under it, north up. It needs no network, and fills whatever holds it. */
export function RouteDrawing({
  label,
  camera,
  lines,
  pins,
  position,
  onPinPress,
}: DrawingProps) {
  const [size, setSize] = useState<Size>({width: 320, height: 200});
  const view = useMemo(() => viewFor(camera, size), [camera, size]);
  if (!view) {
    return null;
  }
  const middle = project(view.center, view.zoom);
  const moveTo = (point: Point) => {
    const {x, y} = project(point, view.zoom);
    return `translate(${x - middle.x + size.width / 2} ${y - middle.y + size.height / 2})`;
  };
  const walker: MapPin[] = position
    ? [{id: 'user', at: position, look: {kind: 'user'}}]
    : [];
  const arrows = lines.flatMap(line =>
    line.arrows ? arrowsOn(line, viewportOf(view, size)) : [],
  );
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={StyleSheet.absoluteFill}
      onLayout={({nativeEvent: {layout}}) =>
        layout.width > 0 && setSize(layout)
      }>
      <Svg width={size.width} height={size.height}>
        {lines.map(
          line =>
            line.points[0] && (
              <G key={line.id} transform={moveTo(pointOf(line.points[0]))}>
                <DrawnLine {...line} zoom={view.zoom} />
              </G>
            ),
        )}

        {[...arrows, ...pins, ...walker]
          .sort((a, b) => layerOf(a) - layerOf(b))
          .map(pin => (
            <G
              key={pin.id}
              transform={moveTo(pin.at)}
              onPress={
                pin.label && onPinPress ? () => onPinPress(pin.id) : undefined
              }>
              <DrawnPin {...pin} />
            </G>
          ))}
        <ScaleAndNorth view={view} size={size} />
      </Svg>
    </View>
  );
}
