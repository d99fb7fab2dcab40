import {spotInputSchema} from '@town-guide/core/schemas/spot';
import {shiftDay, townInstant, type Day} from '@town-guide/core/time/townTime';
import {onMap} from '../ground';
import {TIME_ZONE, townName} from '../town';
import {eating} from './eating';
import {events} from './events';
import {history} from './history';
import {living} from './living';
import {districts, type SampleSpot} from './sampleSpot';
import {shopping} from './shopping';
import {sightseeing} from './sightseeing';

const byCategory = {
  event: events,
  sightseeing,
  history,
  shopping,
  eating,
  living,
};

export const sampleSpots = {
  ...events,
  ...sightseeing,
  ...history,
  ...shopping,
  ...eating,
  ...living,
};
export type SpotId = keyof typeof sampleSpots;

/** No Japanese exchange begins with 0, so these ring nowhere. */
const phoneNumber = (last: number) =>
  `054-000-${String(100 + last).padStart(4, '0')}`;

const beaconId = (instance: number) =>
  `6e6167696e6f75726130:${String(instance).padStart(12, '0')}`;

function whereabouts(place: SampleSpot['place']) {
  if (!place) {
    return null;
  }
  const [district, east, north] = place;
  const [lat, lng] = onMap([east, north]);
  const [ja, en] = districts[district];
  const lot = `${1 + (Math.abs(Math.round(east / 110)) % 5)}-${1 + (Math.abs(north) % 19)}`;
  return {
    lat,
    lng,
    address: `${townName[0]}${ja}${lot}`,
    addressEn: `${lot} ${en}, ${townName[1]}`,
  };
}

function eventDates(
  {days: [first, last], from, to}: NonNullable<SampleSpot['held']>,
  today: Day,
) {
  const instant = (days: number, hour: number) =>
    new Date(
      townInstant(shiftDay(today, days), hour * 60, TIME_ZONE),
    ).toISOString();
  return {eventStart: instant(first, from), eventEnd: instant(last, to)};
}

/** `storePicture` turns a drawing into the link that the spot keeps. */
export const spotInputs = (
  today: Day,
  storePicture: (draw: () => string) => Promise<string>,
) =>
  Promise.all(
    Object.entries(byCategory).flatMap(([category, spots]) =>
      Object.entries<SampleSpot>(spots).map(async ([id, spot]) => {
        const {addressEn, ...where} = whereabouts(spot.place) ?? {};
        const input = spotInputSchema.parse({
          category,
          name: spot.name[0],
          reading: spot.reading,
          summary: spot.summary[0],
          body: spot.body[0],
          ...where,
          phone: spot.phone && phoneNumber(spot.phone),
          hours: spot.hours?.text[0],
          schedule: spot.hours?.schedule,
          imageUrls: await Promise.all(spot.pictures.map(storePicture)),
          ...(spot.held && eventDates(spot.held, today)),
          beaconId: spot.beacon && beaconId(spot.beacon),
          published: true,
          en: {
            name: spot.name[1],
            summary: spot.summary[1],
            body: spot.body[1],
            address: addressEn,
            hours: spot.hours?.text[1],
          },
        });
        return {id, input};
      }),
    ),
  );
