import path from 'node:path';
import {limits} from '@town-guide/core/limits';
import {unzipSync} from 'fflate';
import {tooLarge} from '../../refusal';
import {decodeText} from '../decodeText';
import {readGeoJson} from './readGeoJson';
import {readXml} from './readXml';
import {tracksOf} from './tracksOf';
import {refusals} from './wordings';

const ZIP = '504b0304';

function requireSize(bytes: number) {
  if (bytes > limits.importBytes) {
    throw tooLarge(
      {en: 'A route file', ja: 'ルートのファイル'},
      limits.importBytes,
    );
  }
}

/** Google Earth and My Maps save KML inside a zip unless asked not to. */
function kmlInside(zip: Buffer) {
  let size: number | undefined;
  let files;
  try {
    files = unzipSync(zip, {
      filter({name, originalSize}) {
        const isFirst = size === undefined && /\.kml$/i.test(name);
        size = isFirst ? originalSize : size;
        return isFirst && originalSize <= limits.importBytes;
      },
    });
  } catch (cause) {
    throw refusals.damaged('KMZ', cause);
  }
  requireSize(size ?? 0);
  const [kml] = Object.values(files);
  if (!kml) {
    throw refusals.unknownFormat();
  }
  return kml;
}

/** The format is told by content. The file's name serves for a course that has no other. */
export function readRouteFile(fileName: string, bytes: Buffer) {
  requireSize(bytes.length);
  const text = decodeText(
    bytes.toString('hex', 0, 4) === ZIP ? kmlInside(bytes) : bytes,
  ).trim();
  if (!text) {
    throw refusals.empty();
  }
  const {title, features} = /^[{[]/.test(text)
    ? {title: '', features: readGeoJson(text)}
    : readXml(text);
  return tracksOf(
    features,
    title.trim() || path.parse(fileName).name.trim() || 'Course',
  );
}
