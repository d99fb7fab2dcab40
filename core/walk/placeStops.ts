import type {Point} from '../geo/distance';
import {nearestPass, passesNear, type Pass} from './projection';
import type {Route} from './route';

/** A pass this much further off than the closest may still be the one meant. */
const LEEWAY_M = 40;
const OUT_OF_ORDER_COST = 1000;
/** Breaks the tie between two passes of one path in favour of the first. */
const COST_PER_METER_ALONG = 0.001;

type Choice = {pass: Pass; cost: number; before?: Choice};

const cheapest = (choices: Choice[]) =>
  choices.reduce((best, choice) => (choice.cost < best.cost ? choice : best));

/**
 * Where each stop lies along the line. Where the line passes a stop more than
 * once, the pass that keeps the stops in their listed order is taken.
 */
export function placeStops(route: Route, stops: Point[]): Pass[] {
  let choices: Choice[] = [{pass: {along: -Infinity, offset: 0}, cost: 0}];
  for (const stop of stops) {
    const earlier = choices;
    const within = nearestPass(route, stop).offset + LEEWAY_M;
    choices = passesNear(route, stop, within).map(pass =>
      cheapest(
        earlier.map(before => ({
          pass,
          before,
          cost:
            before.cost +
            pass.offset +
            pass.along * COST_PER_METER_ALONG +
            (pass.along < before.pass.along ? OUT_OF_ORDER_COST : 0),
        })),
      ),
    );
  }
  const passes: Pass[] = [];
  for (let last = cheapest(choices); last.before; last = last.before) {
    passes.unshift(last.pass);
  }
  return passes;
}
