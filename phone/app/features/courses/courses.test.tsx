import {act, fireEvent, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import Share from 'react-native-share';
import {disk} from '../../testing/fakeDisk';
import {setNetwork} from '../../testing/fakeNetwork';
import {allow, system} from '../../testing/fakePermissions';
import {renderApp} from '../../testing/renderApp';
import {aCourse} from '../../testing/sampleItems';
import {course, walkingTown} from '../../testing/sampleWalk';
import {startWalk} from '../../state/walk/actions';

const button = name => screen.findByRole('button', {name});
const press = async name => fireEvent.press(await button(name));
const open = (changes = {}) =>
  renderApp('courses/ruins', {
    content: {...walkingTown, courses: [{...course, ...changes}]},
  });

test('the list is filtered by the time one has', async () => {
  const courses = [
    aCourse({id: 'long', name: 'Ridge', minutes: 100}),
    {...course, minutes: 45},
  ];
  await renderApp('courses', {content: {...walkingTown, courses}});
  expect(
    await button(/Ruins Walk.*2\.0 km.*45 min.*3 stops.*1 stamp/),
  ).toBeVisible();
  await fireEvent.press(screen.getByRole('radio', {name: 'Up to 1 h'}));
  expect(screen.queryByText('Ridge')).toBeNull();
  await fireEvent.press(screen.getByRole('radio', {name: 'Up to 30 min'}));
  expect(screen.getByText('The shortest takes 45 min.')).toBeVisible();
  await press('Show all courses');
  expect(screen.getByText('Ridge')).toBeVisible();
});

test('an unpublished stop is left out, and one with no position says so', async () => {
  await open();
  expect(await button(/Tea Van.*Not on the map/)).toBeVisible();
  expect(
    screen.getAllByText(/ m · | km · /).map(leg => leg.props.children),
  ).toEqual(['300 m · 5 min', '600 m · 9 min', '1.1 km · 16 min']);
  expect(screen.queryByText('Simulate this walk')).toBeNull();
});

test('a course with no line can be walked from stop to stop', async () => {
  await open({routeLine: []});
  expect(await screen.findByText(/has no set route/)).toBeVisible();
  expect(screen.getByText('420 m in a straight line')).toBeVisible();
  expect(screen.queryByText('Export GPX')).toBeNull();
  expect(await button('Start walk')).toBeVisible();
});

test('a course with nothing on the map cannot be started', async () => {
  await open({routeLine: [], stopSpotIds: ['van']});
  expect(await screen.findByText(/cannot be guided/)).toBeVisible();
  expect(screen.queryByText('Start walk')).toBeNull();
});

test('offline, the message stands over a drawing', async () => {
  await open();
  await act(() => setNetwork('none'));
  expect(
    await screen.findByText('The map is not available offline'),
  ).toBeVisible();
  expect(
    screen.getByLabelText('Drawing of the route of Ruins Walk'),
  ).toBeVisible();
});

test('the GPX file is handed to another app, and directions lead to the start', async () => {
  await open({name: '城跡 #1/2'});
  await press('Export GPX');
  const [{url, type}] = jest.mocked(Share.open).mock.lastCall;
  expect([decodeURIComponent(url), type]).toEqual([
    'file:///cache/城跡 1 2.gpx',
    'application/gpx+xml',
  ]);
  expect(disk.get(url)).toContain('<name>Castle Gate</name>');
  jest.mocked(Linking.openURL).mockResolvedValue(undefined);
  await press('Get to the start');
  expect(
    decodeURIComponent(jest.mocked(Linking.openURL).mock.lastCall[0]),
  ).toContain('34.9');
});

test('starting offers background location with the battery warning', async () => {
  allow('location');
  await open();
  await press('Start walk');
  expect(await screen.findByText(/battery/i)).toBeVisible();
  await press('Turn on');
  expect(await button('Pause')).toBeVisible();
  expect(system.prompts).toEqual(['background', 'notifications']);
});

test('starting another walk asks first', async () => {
  const {store} = await open();
  await act(() =>
    store.dispatch(startWalk(aCourse({id: 'other', name: 'Ridge'}))),
  );
  await press('Start walk');
  await press('Cancel');
  expect(store.getState().walkPlan?.course.id).toBe('other');
  await press('Start walk');
  await press('End it and start this one');
  await press('Not now');
  expect(store.getState().walkPlan?.course.id).toBe('ruins');
  expect(store.getState().pastWalks.records).toMatchObject([{name: 'Ridge'}]);
});
