import {spotInputSchema} from '@town-guide/core/schemas/spot';
import {townForEachTest} from '../../testing/testTown';
import {realFile, spotImporter, withRealData} from '../testing/importing';

const town = townForEachTest();
const upload = (fileName, options = {}) =>
  spotImporter(town)(realFile(`places/${fileName}`), {
    fileName,
    publish: true,
    ...options,
  });

// The last of the 157 cultural properties has no name.
const files = [
  ['yaizu_tourism.csv', 186, {}],
  ['yaizu_yakumo_map.csv', 12, {}],
  ['yaizu_public_facilities.csv', 28, {category: 'living'}],
  ['yaizu_public_toilets.csv', 112, {category: 'living'}],
  ['yaizu_emergency_hospitals.csv', 3, {}],
  [
    'yaizu_cultural_properties.geojson',
    156,
    {category: 'history', map: {name: 'item4', body: 'item8'}},
  ],
  ['takamatsu_cultural_properties.csv', 172, {}],
  ['takamatsu_tourist_facilities.xlsx', 52, {}],
  ['hamamatsu_events_sjis.csv', 269, {}],
];

withRealData(
  'every file comes in whole, as spots that the form accepts, and a second time changes nothing',
  async () => {
    for (const [name, rows, options] of files) {
      const {counts, spots} = await upload(name, options);
      expect([name, counts.created]).toEqual([name, rows]);
      expect(
        spots.filter(
          spot => !spotInputSchema.safeParse(spot).success || spot.lat === 0,
        ),
      ).toEqual([]);
    }
    for (const [name, rows, options] of files) {
      expect([name, (await upload(name, options)).counts.unchanged]).toEqual([
        name,
        rows,
      ]);
    }
  },
);

withRealData(
  'at least 60 of the tourism file’s places get a schedule, each with the times of its text',
  async () => {
    const scheduled = (await upload('yaizu_tourism.csv')).spots.filter(
      spot => spot.schedule,
    );
    expect(scheduled.length).toBeGreaterThanOrEqual(60);
    for (const {hours, schedule} of scheduled) {
      const text = hours.normalize('NFKC');
      const written = [...text.matchAll(/(\d+) ?:(\d\d)/g)].map(
        ([, hour, minute]) => hour * 60 + Number(minute),
      );
      expect(written).toEqual(
        expect.arrayContaining(schedule.days.flat().flatMap(Object.values)),
      );
      expect(text).not.toMatch(/不定|季節/);
      const weeklyClosings = text
        .split('休業日:')[1]
        .split('(')[0]
        .split(/第\d/)[0];
      for (const [, weekday] of weeklyClosings.matchAll(/(.)曜/g)) {
        expect(schedule.days['日月火水木金土'.indexOf(weekday)]).toEqual([]);
      }
    }
  },
);

withRealData.each([
  ['yaizu_tourism.csv', 77],
  ['yaizu_public_toilets.csv', 93],
  ['takamatsu_cultural_properties.csv', 45],
  ['takamatsu_tourist_facilities.xlsx', 5],
  ['hamamatsu_events_sjis.csv', 0],
])('%s has %i places with a schedule', async (name, count) => {
  const {spots} = await upload(name);
  expect(spots.filter(({schedule}) => schedule)).toHaveLength(count);
});
