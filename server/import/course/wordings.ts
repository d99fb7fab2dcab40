import type {Point} from '@town-guide/core/geo/distance';
import {limits} from '@town-guide/core/limits';
import {Refusal, type Wording} from '../../refusal';
import {quote, unreadableFile, type Doubt} from '../problems';

export const MOST_COURSES = 500;
export const MOST_KM = 10_000;
/** More would not fit the JSON body in which an editor saves the course. */
export const MOST_KEPT_POINTS = 50_000;

const count = (value: number) => value.toLocaleString('en');
const meters = (value: number) => `${Math.round(value)} m`;
/** As a map's search box takes it. */
const place = (point?: Point) =>
  `${point?.lat.toFixed(5)},${point?.lng.toFixed(5)}`;

const tooMuch = (wording: Wording) => new Refusal(413, wording);

/** Why a whole file is turned down. */
export const refusals = {
  empty: () =>
    unreadableFile({en: 'The file is empty', ja: 'ファイルが空です'}),
  unknownFormat: () =>
    unreadableFile({
      en: 'The file is not GPX, KML, KMZ or GeoJSON',
      ja: 'GPX、KML、KMZ、GeoJSON のいずれかを選んでください',
    }),
  damaged: (format: string, cause: unknown) => {
    const detail = quote(
      cause instanceof Error ? cause.message : String(cause),
    );
    return unreadableFile({
      en: `The ${format} is damaged or cut short: ${detail}`,
      ja: `${format} が壊れているか、途中で切れています: ${detail}`,
    });
  },
  noLine: (points: number, areas: number) => {
    const [en, ja] = points
      ? [
          `, only ${points === 1 ? 'one separate point' : `${count(points)} separate points`}`,
          `（地点が ${count(points)} 件あるだけです）`,
        ]
      : areas
        ? [', only areas', '（面のデータだけです）']
        : ['', ''];
    return unreadableFile({
      en: `The file has no line${en}. Export the course as a track, a route or a line.`,
      ja: `ファイルに線がありません${ja}。コースをトラック、ルートまたは線として書き出してください。`,
    });
  },
  notAPosition: (written: string) =>
    unreadableFile({
      en: `${quote(written)} is not a position. Write degrees with a decimal point, like 138.32.`,
      ja: `${quote(written)} は座標として読めません。138.32 のように小数の度で書いてください。`,
    }),
  swapped: (written: string) =>
    unreadableFile({
      en: `Latitude and longitude look swapped in ${quote(written)}. KML and GeoJSON put longitude first.`,
      ja: `${quote(written)} は緯度と経度が逆のようです。KML と GeoJSON では経度が先です。`,
    }),
  notDegrees: (written: string) =>
    unreadableFile({
      en: `${quote(written)} is not a longitude and latitude. Export the file in WGS 84 (EPSG:4326).`,
      ja: `${quote(written)} は経度・緯度ではありません。WGS 84（EPSG:4326）で書き出してください。`,
    }),
  tooManyPoints: () =>
    tooMuch({
      en: `A route file may have at most ${count(limits.routePoints)} points`,
      ja: `ルートの点は ${count(limits.routePoints)} 個までです`,
    }),
  tooManyCourses: () =>
    tooMuch({
      en: `A route file may hold at most ${MOST_COURSES} separate lines`,
      ja: `1 ファイルのコースは ${MOST_COURSES} 本までです`,
    }),
  tooLong: () =>
    tooMuch({
      en: `The lines of a route file may add up to at most ${count(MOST_KM)} km. Look for a point in the wrong place.`,
      ja: `線の長さは合計 ${count(MOST_KM)} km までです。位置の誤った点がないか確かめてください。`,
    }),
  tooDetailed: (name: string) =>
    tooMuch({
      en: `${quote(name)} has over ${count(MOST_KEPT_POINTS)} points even when simplified. Split it into shorter courses.`,
      ja: `${quote(name)} は間引いても ${count(MOST_KEPT_POINTS)} 点を超えます。短いコースに分けてください。`,
    }),
  tooTangled: () =>
    tooMuch({
      en: 'Too many lines lie on top of each other to find a walk through them',
      ja: '重なっている線が多すぎて、道順を決められません',
    }),
};

/** A doubt about one track, before it is given that track's row and name. */
export type Remark = Omit<Doubt, 'row'>;

const aboutLine = (en: string, ja: string): Remark => ({
  field: 'routeLine',
  cause: {en, ja},
});

export const remarks = {
  branch: (length: number, at?: Point) =>
    aboutLine(
      `A branch of ${meters(length)} at ${place(at)} was left out`,
      `${place(at)} 付近の枝道 ${meters(length)} は含めていません`,
    ),
  scrap: (length: number, at?: Point) =>
    aboutLine(
      `A piece of ${meters(length)} at ${place(at)} is cut off by a gap, and was left out`,
      `${place(at)} 付近の ${meters(length)} の線は、途切れているため含めていません`,
    ),
  gap: (width: number, at?: Point) =>
    aboutLine(
      `The line has a gap of ${meters(width)} at ${place(at)}, so each side became a course of its own`,
      `${place(at)} 付近で線が ${meters(width)} 途切れているため、別々のコースにしました`,
    ),
  pause: (width: number, at?: Point) =>
    aboutLine(
      `The recording has a gap of ${meters(width)} at ${place(at)}, which was joined with a straight line`,
      `${place(at)} 付近で記録が ${meters(width)} 途切れているため、直線でつなぎました`,
    ),
  jump: (width: number, at?: Point) =>
    aboutLine(
      `The line runs straight for ${meters(width)} from ${place(at)}, which may be a gap. Check it on the map.`,
      `${place(at)} から ${meters(width)} が直線です。記録が抜けていないか地図で確かめてください。`,
    ),
  strays: (points: number) =>
    aboutLine(
      `Points far off the line were left out: ${points}`,
      `線から大きく外れた点 ${points} 個を除きました`,
    ),
  notProvenLongest: () =>
    aboutLine(
      'The network has too many junctions to try every way, so a longer walk may exist',
      '分岐が多くすべての道順を試せないため、もっと長い道順があるかもしれません',
    ),
  noLength: () =>
    aboutLine(
      'This line has no length, and was left out',
      '長さのない線は含めていません',
    ),
  routeIgnored: () =>
    aboutLine(
      'This route was left out, since the file also has a track',
      'トラックがあるため、このルートは使っていません',
    ),
  farAway: (km: number) =>
    aboutLine(
      `The course starts ${Math.round(km)} km from the town centre`,
      `スタート地点が町の中心から ${Math.round(km)} km 離れています`,
    ),
  shortened: (field: string, length: number): Remark => ({
    field,
    cause: {
      en: `The ${field} was cut to ${count(length)} characters`,
      ja: `文章を ${count(length)} 文字に縮めました`,
    },
  }),
  tooManyStops: (most: number): Remark => ({
    field: 'stopSpotIds',
    cause: {
      en: `Only the first ${most} spots near the line became stops`,
      ja: `線の近くのスポットのうち、最初の ${most} 件だけを立ち寄り先にしました`,
    },
  }),
  alreadyStored: (): Remark => ({
    field: 'name',
    cause: {
      en: 'This course is already in the guide, and was not added again',
      ja: 'このコースは登録済みのため、追加していません',
    },
  }),
};

export const about = (
  {row, name}: {row: number; name: string},
  {field, cause}: Remark,
): Doubt => {
  const label = name && `${quote(name)}: `;
  return {row, field, cause: {en: label + cause.en, ja: label + cause.ja}};
};
