import {measureRoute} from '@town-guide/core/course/measure';
import {courseInputSchema} from '@town-guide/core/schemas/course';
import {castle} from './art/ruinScenes';
import {cape} from './art/seaScenes';
import {autumn, noon} from './art/palettes';
import {oldStreet} from './art/streetScenes';
import {capeTrail, castleTrail} from './baseMap';
import {heightAt, onMap, paced, plan, type PlanPoint} from './ground';
import type {Bilingual} from './spots/sampleSpot';
import type {SpotId} from './spots/spotInputs';

export type SampleCourse = {
  name: Bilingual;
  body: Bilingual;
  way: PlanPoint[];
  stops: SpotId[];
  picture: () => string;
  /** With time to look around. */
  minutes: number;
  hasHeights?: boolean;
};

export const sampleCourses = {
  oldTown: {
    name: ['蔵と陣屋の城下町めぐり', 'Old Town Loop'],
    body: [
      '駅から駅へ、平らな道をひと回り。陣屋跡と三重塔をたずね、白壁の蔵通りを抜けて川沿いを戻ります。スタンプラリーの六か所をすべて通ります。',
      'A level round from the station and back: the magistrate’s gate, the pagoda and the white storehouses, then home along the river. It passes all six stamps of the rally.',
    ],
    way: plan(
      '100,470 320,470 320,200 440,200 440,0 -410,0 -410,300 -110,300 -110,470 100,470',
    ),
    stops: [
      'garden',
      'magistrate',
      'pagoda',
      'storehouses',
      'brewery',
      'bridge',
      'cherryBank',
      'museum',
    ],
    picture: oldStreet,
    minutes: 50,
  },
  castleHill: {
    name: ['城跡と滝の山みち', 'Castle Hill and the Falls'],
    body: [
      'つづら折りを登って、海を見下ろす城跡へ。滝と棚田を通って下れば、ゴールは温泉です。山道があるので、歩きやすい靴でお出かけください。',
      'Zigzag up to the castle ruins and their view of the sea, come down past the falls and the rice terraces, and finish in the hot spring. Wear shoes for a mountain path.',
    ],
    way: [...plan('100,470 320,470'), ...castleTrail, ...plan('-110,712')],
    stops: ['information', 'gate', 'castle', 'falls', 'terraces', 'hotSpring'],
    picture: () => castle(autumn),
    minutes: 75,
    hasHeights: true,
  },
  coast: {
    name: ['古墳から灯台へ 潮風のみち', 'Sea Breeze Way to the Lighthouse'],
    body: [
      '5世紀の古墳から明治の灯台まで、海沿いに町の歴史をたどります。午後に出発すれば、岬で夕日に間に合います。帰りはなぎバスが便利です。',
      'Follow the shore through the town’s history, from a fifth-century tomb to the lighthouse. Set out in the afternoon to reach the cape for sunset, and take the Nagi Bus back.',
    ],
    way: [...plan('-1100,150 -1100,-380'), ...capeTrail],
    stops: [
      'mound',
      'milestone',
      'saltPans',
      'beach',
      'harbour',
      'shrine',
      'battery',
      'teaHouse',
      'lighthouse',
    ],
    picture: () => cape(noon),
    minutes: 100,
  },
} satisfies Record<string, SampleCourse>;

export function routeOf({way, hasHeights}: SampleCourse) {
  const points = paced(way);
  return {
    routeLine: points.map(onMap),
    elevations: hasHeights ? points.map(heightAt) : null,
  };
}

export function courseInput(course: SampleCourse, imageUrl: string) {
  const route = routeOf(course);
  return courseInputSchema.parse({
    name: course.name[0],
    body: course.body[0],
    ...route,
    distanceKm: measureRoute(route).distanceKm,
    minutes: course.minutes,
    stopSpotIds: course.stops,
    imageUrl,
    published: true,
    en: {name: course.name[1], body: course.body[1]},
  });
}
