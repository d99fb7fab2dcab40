import {seededSpots, townCenter} from '../../bench/seededTown';
import {MAX_ZOOM, viewportOf} from '../geo/mapView';
import {clusterSpots, type MapItem} from './clusters';
import {aSpot, namesOf} from './testing/aSpot';

const phoneScreen = (zoom: number) =>
  viewportOf({center: townCenter, zoom}, {width: 390, height: 844});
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
