import {readFileSync} from 'node:fs';
import {stampedAtSeconds} from './replay';

const SPOT = '35.1,138.2';
const replayed = (text: string, spot = SPOT) =>
  stampedAtSeconds(Buffer.from(text), spot);
const HEADER = 't_s,lat,lng,accuracy_m\n';

test.each([
  ['a clean file', `${HEADER}0,35.1,138.2,8\n31.5,35.1,138.2,8`],
  [
    'a title, semicolons and decimal commas',
    '\uFEFFMy walk\r\n\r\nAccuracy (m);Latitude;Longitude;T_S\r\n8,5;35,1;138,2;0\r\n8;35,1;138,2;31,5\r\n',
  ],
  [
    'dates',
    'time,lat,lon,accuracy\n2030-04-01T10:00:00Z,35.1,138.2,8\n2030-04-01T10:00:31.500Z,35.1,138.2,8',
  ],
  [
    'Unix milliseconds',
    `${HEADER}1900000000000,35.1,138.2,8\n1900000031500,35.1,138.2,8`,
  ],
  [
    'rows with no position or accuracy, and a repeated header',
    `${HEADER}0,35.1,138.2,8\n9,,,\n${HEADER}30,35.1,138.2,N/A\n31.5,35.1,138.2,8`,
  ],
])('%s stamps at 31.5 s', async (_, text) => {
  expect(await replayed(text)).toBe(31.5);
});

test.each([
  ['t_s,lat,lng\n0,35.1,138.2', SPOT, 'no accuracy_m column'],
  [`${HEADER}soon,35.1,138.2,8`, SPOT, 'Row 2: "soon" is not a time'],
  [`${HEADER}0,138.2,35.1,8`, SPOT, 'Row 2: "138.2" is not a latitude'],
  [`${HEADER}0,35,1,138,2,8`, SPOT, 'Row 2: The row has more cells'],
  [`${HEADER}0,35.1,138.2,8`, '138.2,35.1', '--spot takes LAT,LNG'],
])('%j at %s is refused with its cause', async (text, spot, cause) => {
  await expect(replayed(text, spot)).rejects.toThrow(cause);
});

const folder = process.env.REAL_DATA_DIR;

(folder ? test : test.skip).each([
  ['library_arrival_android_control', '37.380699,-122.113511', 235],
  ['campus_walk_android', '37.869553,-122.257675', 635],
  ['library_arrival_android_high_sparse', '37.38061,-122.113391', null],
  ['library_arrival_iphone_medium', '37.38095,-122.1133', null],
])('the recording %s at %s stamps at %s', async (name, spot, expected) => {
  const bytes = readFileSync(`${folder}/gps/${name}.csv`);
  const seconds = await stampedAtSeconds(bytes, spot);
  expect(seconds && Math.round(seconds)).toBe(expected);
});
