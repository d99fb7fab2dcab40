import {lineSignature} from '@town-guide/core/course/gpx';
import {cleanHeights} from '@town-guide/core/course/heights';
import {
  measureRoute,
  metersAlong,
  type LatLng,
  type Route,
} from '@town-guide/core/course/measure';
import {simplifyRoute} from '@town-guide/core/course/simplify';
import type {CourseInput} from '@town-guide/core/schemas/course';
import {BODY_LENGTH, NAME_LENGTH} from '@town-guide/core/schemas/fields';
import {joinParts} from './joinParts';
import {newSearchBudget, type SearchBudget} from './longestWalk';
import {mendPart} from './mendPart';
import {readRouteFile} from './readRouteFile';
import {partMeters, sum, type Part, type Track} from './track';
import {
  about,
  MOST_COURSES,
  MOST_KEPT_POINTS,
  MOST_KM,
  refusals,
  remarks,
  type Remark,
} from './wordings';

/** A course as its file gives it. Only an export of this guide names its stops. */
export type ReadCourse = Route &
  Pick<CourseInput, 'name' | 'body' | 'distanceKm' | 'minutes'> & {
    row: number;
    stopSpotIds?: string[];
  };

/** Leaves room for the number that tells courses of one name apart. */
const LONGEST_NAME = NAME_LENGTH - ` (${MOST_COURSES})`.length;

/** To about 10 cm. */
const roundedDegrees = (degrees: number) => Math.round(degrees * 1e6) / 1e6;

function routeAlong(part: Part): Route {
  const routeLine = part.map(({lat, lng}): LatLng => [
    roundedDegrees(lat),
    roundedDegrees(lng),
  ]);
  const elevations = cleanHeights(
    metersAlong(routeLine),
    part.map(({height}) => height),
  );
  return simplifyRoute({routeLine, elevations});
}

/** An export whose line is untouched was cleaned once already, and is taken as it is. */
function asExported({
  exported,
  parts: [part = [], ...others],
  row,
  name,
  body,
}: Track): ReadCourse | null {
  const routeLine = exported
    ? part.map(({lat, lng}): LatLng => [lat, lng])
    : [];
  if (
    !exported ||
    others.length > 0 ||
    exported.line !== lineSignature({routeLine})
  ) {
    return null;
  }
  const heights = part.flatMap(({height}) => height ?? []);
  const {distanceKm, minutes, stopSpotIds} = exported;
  return {
    row,
    name,
    body,
    routeLine,
    elevations: heights.length === part.length ? heights : null,
    distanceKm,
    minutes,
    stopSpotIds,
  };
}

function coursesOf(
  track: Track,
  budget: SearchBudget,
  note: (remark: Remark) => void,
): ReadCourse[] {
  const lines = joinParts(track, budget, note).filter(
    line => partMeters(line) >= 1,
  );
  if (lines.length === 0) {
    note(remarks.noLength());
  }
  const cut = (field: 'name' | 'body', most: number) => {
    if (track[field].length > most) {
      note(remarks.shortened(field, most));
    }
    return track[field].slice(0, most).replace(/[\ud800-\udbff]$/, '');
  };
  const text = {
    name: cut('name', LONGEST_NAME).replace(/\s*[\r\n]\s*/g, ' '),
    body: cut('body', BODY_LENGTH),
  };
  return lines.map(routeAlong).map(route => {
    const {distanceKm, minutes} = measureRoute(route);
    return {row: track.row, ...text, ...route, distanceKm, minutes};
  });
}

function numbered(courses: ReadCourse[]) {
  return courses.map(course => {
    const namesakes = courses.filter(({name}) => name === course.name);
    return namesakes.length > 1
      ? {...course, name: `${course.name} (${namesakes.indexOf(course) + 1})`}
      : course;
  });
}

/** The courses in a GPX, KML, KMZ or GeoJSON file, and what is doubtful about them. */
export async function readCourses(fileName: string, bytes: Buffer) {
  const {tracks, doubts} = await readRouteFile(fileName, bytes);
  const budget = newSearchBudget();
  const courses: ReadCourse[] = [];
  let meters = 0;
  for (const track of tracks) {
    const note = (remark: Remark) => doubts.push(about(track, remark));
    const exported = asExported(track);
    const parts = exported
      ? track.parts
      : track.parts
          .flatMap(part => mendPart(part, track.recorded, note))
          .filter(part => partMeters(part) > 0);
    meters += sum(parts.map(partMeters));
    if (meters > MOST_KM * 1000) {
      throw refusals.tooLong();
    }
    const found = exported
      ? [exported]
      : coursesOf({...track, parts}, budget, note);
    if (found.some(({routeLine}) => routeLine.length > MOST_KEPT_POINTS)) {
      throw refusals.tooDetailed(track.name);
    }
    if (courses.push(...found) > MOST_COURSES) {
      throw refusals.tooManyCourses();
    }
  }
  if (courses.length === 0) {
    throw refusals.noLine(0, 0);
  }
  return {courses: numbered(courses), doubts};
}
