import {seededSpots, townCenter} from '../../bench/seededTown';
import {clusterSpots, MAX_ZOOM, type MapItem} from './clusters';
import {aSpot, namesOf} from './testing/aSpot';

/** What a 390 by 844 point screen shows around the town's centre. */
function phoneScreen(zoom: number) {
  const degrees = 360 / 256 / 2 ** zoom;
  const {lat, lng} = townCenter;
  const [across, up] = [195 * degrees, 422 * degrees * 0.82];
  return {
    zoom,
    bounds: {
      west: lng - across,
      east: lng + across,
      south: lat - up,
      north: lat + up,
    },
  };
}
const countOf = (item: MapItem) => ('spot' in item ? 1 : item.count);

test('5,000 spots are a bounded number of items at every zoom, and none is lost', () => {
  const clusters = clusterSpots(seededSpots(5000));
  for (let zoom = 2; zoom <= 21; zoom++) {
    expect(clusters.visibleIn(phoneScreen(zoom)).length).toBeLessThan(160);
  }
  const counts = clusters.visibleIn(phoneScreen(11)).map(countOf);
  expect(counts.reduce((sum, count) => sum + count)).toBe(5000);
});

function openOnlyCluster(northward: number) {
  const clusters = clusterSpots([
    aSpot('a', townCenter),
    aSpot('b', {...townCenter, lat: townCenter.lat + northward}),
    aSpot('nowhere'),
  ]);
  const [cluster] = clusters.visibleIn(phoneScreen(12));
  if (!cluster || 'spot' in cluster) {
    throw new Error('The two spots did not form a cluster');
  }
  return {clusters, opened: clusters.open(cluster)};
}

test('a cluster opens at the zoom that parts it', () => {
  const {clusters, opened} = openOnlyCluster(0.001);
  const zoom = 'zoom' in opened ? opened.zoom : NaN;
  expect(zoom).toBeLessThan(MAX_ZOOM);
  expect(clusters.visibleIn(phoneScreen(zoom))).toHaveLength(2);
});

test('places that share a point are listed instead', () => {
  const {opened} = openOnlyCluster(0);
  expect('spots' in opened && namesOf(opened.spots).sort()).toEqual(['a', 'b']);
});
