import {limits} from '@town-guide/core/limits';
import {courseInputSchema} from '@town-guide/core/schemas/course';
import {Parser} from 'htmlparser2';
import type {Doubt} from '../problems';
import {linesOf, partOf, shapesOf} from './linesOf';
import {fieldsOf, type LooseFeature} from './readGeoJson';
import {sum, type Track} from './track';
import {about, refusals, remarks} from './wordings';

const NAME_KEY =
  /^(name|title|label|(course|route|trail|track)[ _]?name|経路名?|名称|名前|タイトル|(コース|ルート|路線)(名|名称)?)$/i;
const BODY_KEY = /^(desc|description|body|説明文?|概要|内容|解説)$/i;

const textOf = (value: unknown) =>
  typeof value === 'string' || typeof value === 'number'
    ? String(value).trim()
    : '';

function plainText(html: string) {
  let text = '';
  new Parser({
    ontext: piece => (text += piece),
    onclosetag: tag => (text += /^(br|p|div|li|tr)$/.test(tag) ? '\n' : ''),
  }).end(html);
  return text.trim();
}

/** KML descriptions are often HTML. */
function bodyOf(properties: LooseFeature['properties']) {
  const [, value] =
    Object.entries(properties).find(([key]) => BODY_KEY.test(key)) ?? [];
  const html = textOf(fieldsOf(value).value);
  return html ? plainText(html) : textOf(value);
}

/** Of the properties that may be a name, the one that best tells the lines apart. */
function nameKeyOf(features: LooseFeature[]) {
  const names = new Map<string, Set<string>>();
  for (const {properties} of features) {
    for (const [key, value] of Object.entries(properties)) {
      if (NAME_KEY.test(key) && textOf(value)) {
        names.set(
          key,
          (names.get(key) ?? new Set<string>()).add(textOf(value)),
        );
      }
    }
  }
  return names.has('name')
    ? 'name'
    : ([...names].sort(([, a], [, b]) => b.size - a.size)[0]?.[0] ?? '');
}

const exportedSchema = courseInputSchema.pick({
  distanceKm: true,
  minutes: true,
  stopSpotIds: true,
});

function exportedIn(properties: LooseFeature['properties']): Track['exported'] {
  const {data} = exportedSchema.safeParse({
    distanceKm: Number(properties.town_distanceKm),
    minutes: Number(properties.town_minutes),
    stopSpotIds: textOf(properties.town_stops).match(/\S+/g),
  });
  return data && {...data, line: textOf(properties.town_line)};
}

function noLineIn(features: LooseFeature[]) {
  const types = features
    .flatMap(({geometry}) => shapesOf(geometry))
    .map(({type}) => String(type));
  const countOf = (kind: string) =>
    types.filter(type => type.endsWith(kind)).length;
  return refusals.noLine(countOf('Point'), countOf('Polygon'));
}

/**
 * A track for each GPX track and each feature. GIS tools save one course as
 * many plain lines, so those that share a name, or have none, are gathered.
 */
export function tracksOf(features: LooseFeature[], title: string) {
  const drawn = features
    .map((feature, index) => ({
      ...feature,
      row: index + 1,
      lines: linesOf(feature.geometry),
    }))
    .filter(({lines}) => lines.length > 0);
  if (drawn.length === 0) {
    throw noLineIn(features);
  }
  if (
    sum(drawn.flatMap(({lines}) => lines.map(line => line.length))) >
    limits.routePoints
  ) {
    throw refusals.tooManyPoints();
  }
  const nameKey = nameKeyOf(drawn);
  const hasGpxTrack = drawn.some(
    ({properties}) => properties._gpxType === 'trk',
  );
  const tracks = new Map<string | number, Track>();
  const doubts: Doubt[] = [];

  for (const {properties, lines, row} of drawn) {
    const name = textOf(properties[nameKey]) || title;
    if (hasGpxTrack && properties._gpxType === 'rte') {
      doubts.push(about({row, name}, remarks.routeIgnored()));
      continue;
    }
    const recorded =
      properties._gpxType !== 'rte' &&
      'times' in fieldsOf(properties.coordinateProperties);
    const key =
      properties._gpxType || recorded || lines.length > 1 ? row : name;
    const track = tracks.get(key) ?? {
      row,
      name,
      body: bodyOf(properties),
      parts: [],
      recorded,
      exported: exportedIn(properties),
    };
    lines.forEach(line =>
      track.parts.push(partOf(line, !properties.aboveGround)),
    );
    tracks.set(key, track);
  }
  return {tracks: [...tracks.values()], doubts};
}
