import type {LatLng} from '@town-guide/core/course/measure';
import {toProblems} from '../../problems';
import {readCourses} from '../readCourses';

/** Metres east and north of one place, and a height. */
export type Offset = [east: number, north: number, height?: number];

const METERS_PER_DEGREE = 111_195;
const EAST_SCALE = METERS_PER_DEGREE * Math.cos((35 * Math.PI) / 180);

export const latLng = ([east, north]: Offset): LatLng => [
  35 + north / METERS_PER_DEGREE,
  138 + east / EAST_SCALE,
];

/** Reads "x,y x,y,height". */
export const way = (text: string) =>
  text.split(' ').map(point => point.split(',').map(Number) as Offset);

/** The inverse of `way`, to the metre. */
export const spelled = (line: LatLng[]) =>
  line
    .map(
      ([lat, lng]) =>
        `${Math.round((lng - 138) * EAST_SCALE) + 0},${Math.round((lat - 35) * METERS_PER_DEGREE) + 0}`,
    )
    .join(' ');

export const positions = (line: Offset[]) =>
  line.map(point => [...latLng(point).reverse(), ...point.slice(2)]);

export const feature = (parts: Offset[][], properties: object = {}) => ({
  type: 'Feature',
  properties,
  geometry:
    parts.length === 1
      ? {type: 'LineString', coordinates: parts.map(positions)[0]}
      : {type: 'MultiLineString', coordinates: parts.map(positions)},
});

export const geoJson = (...features: object[]) =>
  JSON.stringify({type: 'FeatureCollection', features});

export const gpxPoints = (line: Offset[], tag = 'trkpt', inside = '') =>
  line
    .map(point => {
      const [lat, lng] = latLng(point).map(degrees => degrees.toFixed(7));
      const height =
        point[2] === undefined ? '' : `<ele>${point[2].toFixed(1)}</ele>`;
      return `<${tag} lat="${lat}" lon="${lng}">${height}${inside}</${tag}>`;
    })
    .join('\n');

export const gpxTrack = (name: string, segments: Offset[][], inside = '') =>
  `<trk><name>${name}</name>${segments.map(line => `<trkseg>${gpxPoints(line, 'trkpt', inside)}</trkseg>`).join('')}</trk>`;

export const gpxFile = (...elements: string[]) =>
  `<?xml version="1.0"?>\n<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">${elements.join('\n')}</gpx>`;

/** A track whose points have times. */
export const recording = (...segments: Offset[][]) =>
  gpxFile(gpxTrack('Walk', segments, '<time>2030-04-01T01:00:00Z</time>'));

export const kmlFile = (placemark: string) =>
  `<?xml version="1.0"?><kml xmlns="http://www.opengis.net/kml/2.2"><Document><name>Document title</name><Placemark>${placemark}</Placemark></Document></kml>`;

/** The streets of a town of square blocks, a part for each side of a block. */
export function streetGrid(blocks: number) {
  return Array.from({length: blocks * (blocks + 1)}, (_, index): Offset[][] => {
    const [along, across] = [
      (index % blocks) * 100,
      Math.floor(index / blocks) * 100,
    ];
    return [
      [
        [along, across],
        [along + 100, across],
      ],
      [
        [across, along],
        [across, along + 100],
      ],
    ];
  }).flat();
}

export async function read(file: string | Uint8Array, fileName = 'walk.dat') {
  const {courses, doubts} = await readCourses(fileName, Buffer.from(file));
  return {
    courses,
    lines: courses.map(({routeLine}) => spelled(routeLine)),
    messages: toProblems(doubts, 'en').map(({message}) => message),
  };
}
