import {limits} from '@town-guide/core/limits';
import Encoding from 'encoding-japanese';
import {zipSync} from 'fflate';
import {
  feature,
  geoJson,
  gpxFile,
  gpxPoints,
  gpxTrack,
  kmlFile,
  positions,
  read,
  way,
} from './testing/routeFiles';

const CORNER = '0,0 300,0 300,400';
const corner = way(CORNER);
const gpx = gpxFile(gpxTrack('城山', [corner]));
const kmlLine = (line = corner, mode = 'clampToGround') =>
  `<LineString><altitudeMode>${mode}</altitudeMode><coordinates>\n${positions(line).join('\n')}\n</coordinates></LineString>`;
const kml = kmlFile(`<name>城山</name>${kmlLine()}`);
const gxCoords = positions(corner).map(
  position => `<gx:coord>${position.join(' ')}</gx:coord>`,
);

test.each<[string, string | Uint8Array]>([
  ['GPX 1.1', gpx],
  ['GPX 1.0', gpx.replace('1.1', '1.0').replace('GPX/1/1', 'GPX/1/0')],
  [
    'a GPX route',
    gpxFile(`<rte><name>城山</name>${gpxPoints(corner, 'rtept')}</rte>`),
  ],
  [
    'a name in the metadata',
    gpxFile('<metadata><name>城山</name></metadata>', gpxTrack('', [corner])),
  ],
  ['an empty segment', gpxFile(gpxTrack('城山', [[], corner]))],
  [
    'a byte-order mark, a blank line and CRLF',
    `\uFEFF\r\n${gpx.replaceAll('\n', '\r\n')}`,
  ],
  ['UTF-16', Buffer.from(`\uFEFF${gpx}`, 'utf16le')],
  [
    'Shift_JIS',
    Uint8Array.from(
      Encoding.convert(Encoding.stringToCode(gpx), 'SJIS', 'UNICODE'),
    ),
  ],
  [
    'prefixed elements',
    gpx.replace(/<(\/?)(?=\w)/g, '<$1g:').replace('xmlns', 'xmlns:g'),
  ],
  ['character references', gpx.replace('城山', '&#22478;&#x5C71;')],
  ['KML', kml],
  ['KML with spaces after commas', kml.replaceAll(',', ', ')],
  [
    'a KML track',
    kmlFile(`<name>城山</name><gx:Track>${gxCoords.join('')}</gx:Track>`),
  ],
  [
    'a KML line beside a point',
    kmlFile(
      `<name>城山</name><MultiGeometry><Point><coordinates>138,35</coordinates></Point>${kmlLine()}</MultiGeometry>`,
    ),
  ],
  ['KMZ', zipSync({'doc.kml': Buffer.from(kml)})],
  ['GeoJSON', geoJson(feature([corner], {NAME: '城山'}))],
  ['one GeoJSON feature', JSON.stringify(feature([corner], {名称: '城山'}))],
  [
    'quoted GeoJSON numbers',
    geoJson(feature([corner], {title: '城山'})).replace(/[\d.]+/g, '"$&"'),
  ],
])('%s gives the same course', async (_, file) => {
  expect(await read(file)).toMatchObject({
    courses: [{name: '城山', distanceKm: 0.7, minutes: 11, elevations: null}],
    lines: [CORNER],
    messages: [],
  });
});

test('a bare geometry is named after its file', async () => {
  const {courses} = await read(
    JSON.stringify(feature([corner]).geometry),
    'maps/River walk.json',
  );
  expect(courses).toMatchObject([{name: 'River walk'}]);
});

test('the name is the property that tells the lines apart', async () => {
  const {courses} = await read(
    geoJson(
      ...['東', '西'].map(経路 => feature([corner], {コース名: '高山', 経路})),
    ),
  );
  expect(courses.map(({name}) => name)).toEqual(['東', '西']);
});

test('a track is preferred to a route, and separate tracks stay separate', async () => {
  const {courses, lines, messages} = await read(
    gpxFile(
      `<rte><name>Plan</name>${gpxPoints(corner, 'rtept')}</rte>`,
      gpxTrack('Log', [way('0,0 100,0')]),
      gpxTrack('Log', [way('100,0 100,90')]),
    ),
  );
  expect(courses.map(({name}) => name)).toEqual(['Log (1)', 'Log (2)']);
  expect(lines).toEqual(['0,0 100,0', '100,0 100,90']);
  expect(messages).toEqual([
    expect.stringMatching(/"Plan".*route was left out/),
  ]);
});

test('an HTML description becomes plain text', async () => {
  const {courses} = await read(
    kmlFile(
      `<description><![CDATA[<b>Steep</b><br>Tea &amp; cake]]></description>${kmlLine()}`,
    ),
  );
  expect(courses).toMatchObject([
    {name: 'Document title', body: 'Steep\nTea & cake'},
  ]);
});

test.each([
  ['absolute', [20, 60, 90]],
  ['relativeToGround', null],
])('KML heights that are %s give %j', async (mode, elevations) => {
  const {courses} = await read(
    kmlFile(kmlLine(way('0,0,20 300,0,60 300,400,90'), mode)),
  );
  expect(courses).toMatchObject([{elevations}]);
});

test('an overlong name is cut, and reported', async () => {
  const {courses, messages} = await read(gpx.replace('城山', '道'.repeat(300)));
  expect(courses[0]?.name).toBe('道'.repeat(194));
  expect(messages).toEqual([expect.stringContaining('name was cut')]);
});

const lineAt = (...coordinates: unknown[]) =>
  JSON.stringify({type: 'LineString', coordinates});

test.each<[string, string | Uint8Array, RegExp]>([
  ['nothing', ' \n', /is empty/],
  ['a spreadsheet', 'name,lat\nGate,35', /not GPX, KML, KMZ or GeoJSON/],
  ['other JSON', '{"name": "Gate"}', /not GPX/],
  ['a zip of something else', zipSync({'a.shp': Buffer.from('x')}), /not GPX/],
  [
    'waypoints',
    gpxFile(gpxPoints(corner, 'wpt')),
    /no line, only 3 separate points/,
  ],
  [
    'an area',
    JSON.stringify({type: 'Polygon', coordinates: [positions(corner)]}),
    /no line, only areas/,
  ],
  ['a line that stays in one place', lineAt([138, 35], [138, 35]), /no line/],
  ['half a GPX file', gpx.slice(0, -40), /XML is damaged or cut short/],
  [
    'half a GeoJSON file',
    lineAt([138, 35]).slice(0, -3),
    /GeoJSON is damaged or cut short/,
  ],
  ['endless nesting', gpxFile('<a>'.repeat(10_000)), /nested too deeply/],
  [
    'a decimal comma in GPX',
    gpx.replace('lat="35.', 'lat="35,'),
    /lat=35,0+ .* is not a position/,
  ],
  [
    'decimal commas in KML',
    kml.replace(/(\d)\.(\d)/g, '$1,$2'),
    /is not a position/,
  ],
  [
    'a null coordinate',
    lineAt([138, 35], [null, 35]),
    /\[null,35\].* is not a position/,
  ],
  ['latitude first', lineAt([35, 138], [35.1, 138]), /look swapped/],
  [
    'plane coordinates',
    lineAt([-15_200, -120_400], [-15_100, -120_400]),
    /WGS 84/,
  ],
  [
    'too many points',
    gpxFile('<trkpt/>'.repeat(limits.routePoints + 1)),
    /at most 200,000 points/,
  ],
  [
    'too many bytes once unpacked',
    zipSync({'doc.kml': new Uint8Array(limits.importBytes + 1)}),
    /at most 20 MB/,
  ],
  [
    'too many courses',
    gpxFile(gpxTrack('Log', [corner]).repeat(501)),
    /at most 500/,
  ],
  [
    'a line round the world',
    lineAt([138, 35], [-60, -30]),
    /at most 10,000 km/,
  ],
  [
    'a line too detailed to edit',
    lineAt(
      ...Array.from({length: 51_000}, (_, step) => [
        138 + step / 1e4,
        35 + (step % 2) / 1e4,
      ]),
    ),
    /over 50,000 points even when simplified/,
  ],
])('%s is refused with its cause', async (_, file, cause) => {
  await expect(read(file)).rejects.toThrow(cause);
});
