import {pointOf} from '../course/measure';
import {hasPosition, type Point} from '../geo/distance';
import type {Course} from '../schemas/course';
import type {Spot} from '../schemas/spot';
import {placeStops} from './placeStops';
import type {Pass} from './projection';
import {buildRoute, type Route} from './route';

export type Stop = {
  /** Its place in the course, from 0. One spot may be two stops. */
  index: number;
  spot: Spot;
  /** Null when the spot has no coordinates. */
  point: Point | null;
  /** Null also when the course has no line. */
  pass: Pass | null;
};

/** A course made ready for following. */
export type Guide = {course: Course; route: Route | null; stops: Stop[]};

/** `spots` are the course's stops that are still published, in order. */
export function buildGuide(course: Course, spots: Spot[]): Guide {
  const route = buildRoute(course.routeLine);
  const passes = route ? placeStops(route, spots.filter(hasPosition)) : [];
  const stops = spots.map((spot, index) =>
    hasPosition(spot)
      ? {
          index,
          spot,
          point: {lat: spot.lat, lng: spot.lng},
          pass: passes.shift() ?? null,
        }
      : {index, spot, point: null, pass: null},
  );
  return {course, route, stops};
}

/** Null when nothing says where the course is. */
export function startOf(course: Course, spots: Spot[]): Point | null {
  const [first] = course.routeLine;
  return first ? pointOf(first) : (spots.find(hasPosition) ?? null);
}
