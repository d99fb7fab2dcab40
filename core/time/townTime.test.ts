import * as fc from 'fast-check';
import {
  endOfTownDay,
  isTimeZone,
  phaseOn,
  startOfTownDay,
  townClock,
  townDay,
  townInstant,
} from './townTime';

test('the town’s day turns at its own midnight', () => {
  const midnight = Date.parse('2030-03-31T15:00:00Z');
  expect(townDay(midnight - 1, 'Asia/Tokyo')).toBe('2030-03-31');
  expect(townClock(midnight, 'Asia/Tokyo')).toEqual({
    day: '2030-04-01',
    weekday: 1,
    minutes: 0,
  });
});

test('a time that daylight saving skips falls just after the gap', () => {
  expect(townInstant('2030-03-10', 150, 'America/New_York')).toBe(
    Date.parse('2030-03-10T03:30:00-04:00'),
  );
});

test('every instant lies within its day, in zones with and without daylight saving', () => {
  fc.assert(
    fc.property(
      fc.integer({
        min: Date.parse('2020-01-01'),
        max: Date.parse('2040-01-01'),
      }),
      fc.constantFrom(
        'Asia/Tokyo',
        'America/Santiago',
        'Europe/London',
        'Asia/Kathmandu',
        'Pacific/Kiritimati',
      ),
      (now, zone) => {
        const day = townDay(now, zone);
        expect(day).toBe(
          new Date(now).toLocaleDateString('sv', {timeZone: zone}),
        );
        expect(townDay(startOfTownDay(day, zone), zone)).toBe(day);
        expect(townDay(startOfTownDay(day, zone) - 1, zone)).not.toBe(day);
        expect(endOfTownDay(day, zone)).toBeGreaterThanOrEqual(now);
      },
    ),
    {seed: 1, numRuns: 500},
  );
});

test('a run of days includes both its ends', () => {
  const phases = ['2030-03-31', '2030-04-01', '2030-04-30', '2030-05-01'].map(
    today => phaseOn(today, '2030-04-01', '2030-04-30'),
  );
  expect(phases).toEqual(['coming', 'active', 'active', 'ended']);
});

test('a made-up zone is refused', () => {
  expect(isTimeZone('Asia/Tokyo')).toBe(true);
  expect(isTimeZone('Asia/Nowhere')).toBe(false);
});
