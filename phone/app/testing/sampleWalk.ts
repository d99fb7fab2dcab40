import {
  at,
  lineThrough,
  routeOf,
  shapes,
} from '@town-guide/core/walk/testing/shapes';
import {pointAt} from '@town-guide/core/walk/route';
import {gps} from './fakeLocation';
import {aCourse, aRally, aSpot} from './sampleItems';

export const spots = [
  aSpot({
    id: 'gate',
    name: 'Castle Gate',
    summary: 'Built in 1603.',
    imageUrls: ['https://pictures.example/gate.jpg'],
    ...at(300, 5),
  }),
  aSpot({id: 'well', name: 'Old Well', ...at(600, 300)}),
  aSpot({id: 'van', name: 'Tea Van', lat: null, lng: null}),
];
export const course = aCourse({
  routeLine: shapes.loop,
  stopSpotIds: ['gate', 'unpublished', 'van', 'well'],
});

/** A 2 km loop past two stops, one of which has a stamp. */
export const walkingTown = {
  spots,
  courses: [course],
  rallies: [aRally({spotIds: ['gate']})],
};

/** One fix, two seconds later. Timers stay still, as they do on Android with the screen off. */
function stepTo(point) {
  jest.setSystemTime(Date.now() + 2000);
  gps.emit(point);
}

export function walkThrough(...corners: [number, number][]) {
  const path = routeOf(lineThrough(...corners));
  for (let along = 0; along < path.length + 2.5; along += 2.5) {
    stepTo(pointAt(path, along));
  }
}

export function stayAt(east: number, north: number, seconds: number) {
  for (let waited = 0; waited < seconds; waited += 2) {
    stepTo(at(east, north));
  }
}
