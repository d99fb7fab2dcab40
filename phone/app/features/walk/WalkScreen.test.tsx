import {act, screen} from '@testing-library/react-native';
import {sensorsChosen} from '../../state/sensors/choices';
import {startWalk} from '../../state/walk/actions';
import {setAppState} from '../../testing/fakeForeground';
import {gps} from '../../testing/fakeLocation';
import {allow, system} from '../../testing/fakePermissions';
import {renderApp} from '../../testing/renderApp';
import {course, spots, walkingTown} from '../../testing/sampleWalk';

async function openWalk() {
  allow();
  const {store} = await renderApp('walk', {content: walkingTown});
  await act(async () => {
    store.dispatch(sensorsChosen({background: true}));
    await store.dispatch(startWalk(course));
  });
  await screen.findByText('Pause');
}

test.each([
  [8, /^Stamp: Stay here, \d+ s more$/],
  [45, /^Stamp: GPS is weak \(±45 m\)/],
  [0, /^Stamp: This position has no accuracy/],
])('at a stop, an accuracy of %d m is told as %s', async (accuracy, words) => {
  await openWalk();
  for (const wait of [1000, 2000, 3000]) {
    await act(async () =>
      gps.emit(spots[0], {accuracy, time: Date.now() + wait}),
    );
  }
  expect(await screen.findByText(words)).toBeVisible();
});

test('background location taken back in mid-walk is told until it is mended', async () => {
  const words = /stops with the screen off/;
  await openWalk();
  expect(screen.queryByText(words)).toBeNull();
  system.background = 'blocked';
  await act(async () => setAppState('active'));
  expect(await screen.findByText(words)).toBeVisible();
  allow();
  await act(async () => setAppState('active'));
  expect(screen.queryByText(words)).toBeNull();
});
