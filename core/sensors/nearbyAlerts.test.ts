import {spotSchema, type Spot} from '../schemas/spot';
import {fixAt, offset} from '../stamps/testing/rallyFixtures';
import {townDay} from '../time/townTime';
import {emptyAlertLog, nextAlert} from './nearbyAlerts';
import {indexPlaces} from './placeIndex';

const NOON = Date.parse('2030-04-10T12:00:00+09:00');
const spot = (id: string, meters: number, fields: Partial<Spot> = {}) =>
  spotSchema.parse({
    id,
    name: id,
    category: 'history',
    ...offset(meters),
    updatedAt: '2030-01-01T00:00:00Z',
    ...fields,
  });

/** Stands at the origin with a fix a minute, and lists each alert with its minute. */
function alertsOver(minutes: number, spots: Spot[], accuracy = 20) {
  let log = emptyAlertLog;
  const alerts: string[] = [];
  for (let minute = 0; minute < minutes; minute++) {
    const now = NOON + minute * 60_000;
    const alert = nextAlert(log, fixAt(0, 0, accuracy), {
      spots: indexPlaces(spots),
      isStampMissing: id => id.startsWith('missing'),
      isStamped: id => id === 'stamped',
      today: townDay(now, 'Asia/Tokyo'),
      now,
    });
    if (alert) {
      log = alert.log;
      alerts.push(`${alert.spot.id} at ${minute}`);
    }
  }
  return alerts;
}

test("a spot alerts once a day, by the town's midnight", () => {
  expect(alertsOver(800, [spot('ruin', 50)])).toEqual([
    'ruin at 0',
    'ruin at 720',
  ]);
});

test('a dense street gives no burst, and missing stamps come first', () => {
  const street = ['a', 'b', 'missing1', 'missing2'].map((id, index) =>
    spot(id, 10 * index),
  );
  expect(alertsOver(30, street)).toEqual([
    'missing1 at 0',
    'missing2 at 3',
    'a at 23',
  ]);
});

test('shops, far spots, stamped spots and events not on today stay quiet', () => {
  const event = (id: string, eventStart: string, eventEnd: string | null) =>
    spot(id, 0, {category: 'event', eventStart, eventEnd});
  expect(
    alertsOver(60, [
      spot('shop', 0, {category: 'shopping'}),
      spot('far', 160),
      spot('stamped', 0),
      event('over', '2030-04-10T08:00:00+09:00', '2030-04-10T11:00:00+09:00'),
      event('old', '2030-03-01T08:00:00+09:00', null),
      event('tomorrow', '2030-04-11T10:00:00+09:00', null),
      event('fair', '2030-04-10T10:00:00+09:00', '2030-04-10T17:00:00+09:00'),
    ]),
  ).toEqual(['fair at 0']);
});

test('a fix too coarse to say "nearby" alerts nothing', () => {
  expect(alertsOver(5, [spot('ruin', 0)], 900)).toEqual([]);
});
