import {hasPosition} from '../geo/distance';
import type {Course} from '../schemas/course';
import type {Spot} from '../schemas/spot';
import {heightsOf, lineMeters, type Route} from './measure';

export const GPX_MEDIA_TYPE = 'application/gpx+xml';
/** Holds what GPX has no element for, so that an export imports as the same course. */
const GPX_EXTENSION = 'urn:town-guide:course';

type ExportedCourse = Route &
  Pick<Course, 'name' | 'body' | 'distanceKm' | 'minutes' | 'stopSpotIds'>;
type ExportedStop = Pick<Spot, 'name' | 'lat' | 'lng'>;

/** XML 1.0 has no way to write these, escaped or not. */
const UNWRITABLE = /[^\t\n\r -\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

const escaped = (text: string) =>
  text
    .replace(UNWRITABLE, '')
    .replace(/[&<>"\r]/g, character => `&#${character.charCodeAt(0)};`);

const element = (name: string, text: string | number) =>
  `<${name}>${escaped(String(text))}</${name}>`;

/** GPX forbids the exponent that JavaScript gives to tiny numbers. */
const decimal = (value: number) =>
  Math.abs(value) < 1e-6 ? value.toFixed(7) : String(value);

const position = (lat: number, lng: number) =>
  `lat="${decimal(lat)}" lon="${decimal(lng)}"`;

/** Changes when the line is edited elsewhere, which voids the exported figures. */
export const lineSignature = ({routeLine}: Route) =>
  `${routeLine.length}/${Math.round(lineMeters(routeLine))}`;

/** GPX 1.1: the line as a track, and the stops that have a position as waypoints. */
export function courseToGpx(course: ExportedCourse, stops: ExportedStop[]) {
  const heights = heightsOf(course);
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    `<gpx version="1.1" creator="Town Tourism Guide" xmlns="http://www.topografix.com/GPX/1/1" xmlns:town="${GPX_EXTENSION}">`,
    `<metadata>${element('name', course.name)}</metadata>`,
    ...stops
      .filter(hasPosition)
      .map(
        stop =>
          `<wpt ${position(stop.lat, stop.lng)}>${element(
            'name',
            stop.name,
          )}</wpt>`,
      ),
    '<trk>',
    element('name', course.name),
    element('desc', course.body),
    '<extensions>',
    element('town:line', lineSignature(course)),
    element('town:distanceKm', course.distanceKm),
    element('town:minutes', course.minutes),
    element('town:stops', course.stopSpotIds.join(' ')),
    '</extensions>',
    '<trkseg>',
    ...course.routeLine.map(([lat, lng], index) => {
      const height = heights?.[index];
      const inside =
        height === undefined ? '' : element('ele', decimal(height));
      return `<trkpt ${position(lat, lng)}>${inside}</trkpt>`;
    }),
    '</trkseg>',
    '</trk>',
    '</gpx>',
    '',
  ].join('\n');
}

/** A name that every file system takes. */
export function gpxFileName(courseName: string) {
  const safe = courseName
    .replace(UNWRITABLE, '')
    .replace(/[\s\\/:*?"<>|.%#]+/g, ' ');
  return `${[...safe].slice(0, 60).join('').trim() || 'course'}.gpx`;
}
