import {pushSchema} from '../schemas/push';
import {judgePush} from './audience';

const sentAt = '2030-05-01T00:00:00Z';
const HOUR = 3_600_000;
const now = Date.parse(sentAt) + HOUR;
const visitor = {residency: 'visitor', area: null, topics: ['Events']};
const resident = {residency: 'resident', area: 'Harbour', topics: []};
const geofence = {lat: 35, lng: 138, radiusM: 500};
const north = (meters: number, time = now) => ({
  lat: 35 + meters / 111_195,
  lng: 138,
  accuracy: 20,
  time,
});

test.each([
  ['for everyone', {}, visitor, null, 'deliver'],
  ['on a followed topic', {topic: 'Events'}, visitor, null, 'deliver'],
  ['on another topic', {topic: 'Events'}, resident, null, 'drop'],
  ['for the reader’s area', {area: 'Harbour'}, resident, null, 'deliver'],
  ['for another area', {area: 'Hill'}, resident, null, 'drop'],
  [
    'for an area, to a visitor',
    {area: 'Harbour'},
    {...visitor, area: 'Harbour'},
    null,
    'drop',
  ],
  [
    'that meets one condition of two',
    {area: 'Harbour', topic: 'Events'},
    resident,
    null,
    'drop',
  ],
  ['inside its geofence', {geofence}, visitor, north(499), 'deliver'],
  ['outside its geofence', {geofence}, visitor, north(501), 'wait'],
  ['with no position', {geofence}, visitor, null, 'wait'],
  ['with an old position', {geofence}, visitor, north(0, now - HOUR), 'wait'],
  [
    'whose geofence is over a day old',
    {geofence, sentAt: '2030-04-30T00:59:00Z'},
    visitor,
    north(0),
    'drop',
  ],
])('a push %s', (_, fields, reader, fix, verdict) => {
  const push = pushSchema.parse({id: 'a', title: 'News', sentAt, ...fields});
  expect(judgePush(push, reader, fix, now)).toBe(verdict);
});
