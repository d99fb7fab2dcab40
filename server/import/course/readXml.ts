import {gpx, kml} from '@tmcw/togeojson';
import {limits} from '@town-guide/core/limits';
import {fieldsOf, type LooseFeature} from './readGeoJson';
import {refusals} from './wordings';
import {parseXml, type XmlElement} from './xmlTree';

export type XmlFile = {title: string; features: LooseFeature[]};

const all = (parent: XmlElement, tag: string) =>
  parent.getElementsByTagName(tag);

/** togeojson's types ask for a whole DOM. */
const asDom = (document: XmlElement) =>
  document as unknown as Parameters<typeof gpx>[0];

function parse(text: string) {
  // Counted in the text, so that a file past the limit is refused before it is parsed.
  if (
    (text.match(/<(trkpt|rtept|gx:coord)\b/g)?.length ?? 0) > limits.routePoints
  ) {
    throw refusals.tooManyPoints();
  }
  return parseXml(text);
}

/** togeojson would skip such a point, or read "34,7" as 34, and say nothing. */
function requireNumbers(written: string, numbers: (string | null)[]) {
  if (
    numbers.some(number => !number?.trim() || !Number.isFinite(Number(number)))
  ) {
    throw refusals.notAPosition(written);
  }
}

function titleIn(document: XmlElement, parents: string[]) {
  const title = all(document, 'name').find(name =>
    parents.includes(name.parentNode?.nodeName ?? ''),
  );
  return title?.textContent ?? '';
}

function readGpx(document: XmlElement): XmlFile {
  for (const point of [...all(document, 'trkpt'), ...all(document, 'rtept')]) {
    const [lat, lng] = [point.getAttribute('lat'), point.getAttribute('lon')];
    requireNumbers(`lat=${lat ?? ''} lon=${lng ?? ''}`, [lat, lng]);
  }
  const features = gpx(asDom(document)).features.map(
    ({properties, geometry}) => ({
      properties: fieldsOf(properties),
      geometry,
    }),
  );
  return {title: titleIn(document, ['metadata', 'gpx']), features};
}

function readKml(document: XmlElement): XmlFile {
  for (const list of all(document, 'coordinates')) {
    // Google Earth takes a space after a comma, so people type one.
    const tuples = list.textContent
      .trim()
      .split(/\s+/)
      .join(' ')
      .replace(/ ?, ?/g, ',');
    for (const tuple of tuples.match(/\S+/g) ?? []) {
      const [lng = null, lat = null, , ...more] = tuple.split(',');
      requireNumbers(tuple, more.length ? [null] : [lng, lat]);
    }
    list.textContent = tuples;
  }
  const placemarks = all(document, 'Placemark');
  const features = kml(asDom(document)).features.map(
    ({properties, geometry}, index) => {
      const placemark = placemarks[index];
      const aboveGround =
        placemark &&
        all(placemark, 'altitudeMode').some(mode =>
          mode.textContent.includes('relative'),
        );
      return {properties: {...properties, aboveGround}, geometry};
    },
  );
  return {title: titleIn(document, ['Document']), features};
}

/** GPX 1.0 or 1.1, or KML, told apart by the root element. */
export function readXml(text: string): XmlFile {
  const [, prefix, root] =
    /<([\w-]+:)?(gpx|kml|Document|Placemark)[\s>/]/.exec(text) ?? [];
  if (!root) {
    throw refusals.unknownFormat();
  }
  // togeojson looks elements up by their plain names.
  const plain = prefix
    ? text.replace(new RegExp(`<(/?)${prefix}`, 'g'), '<$1')
    : text;
  return (root === 'gpx' ? readGpx : readKml)(parse(plain.trim()));
}
