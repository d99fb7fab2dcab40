import {Platform} from 'react-native';
import {appStarted, cameToFront} from '../app';
import {profileEdited} from '../profile/profileSlice';
import {selectMayNotify} from '../sensors/availability';
import {checkPermissions} from '../sensors/permissions';
import {fixesArrived} from '../sensors/sensorsSlice';
import type {AppThunk, Effect} from '../store';

const WHILE_OPEN_MS = 15_000;
/** Each call wakes the radio. */
const SCREEN_OFF_MS = 60_000;

export const registerForPushes =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, {pushGateway}) => {
    const pushToken = await pushGateway.register();
    if (pushToken !== getState().profile.fields.pushToken) {
      dispatch(profileEdited({pushToken}));
    }
  };

/** For when the system wakes the app with no screen. */
export const pollInBackground =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, {pushGateway}) => {
    await dispatch(checkPermissions());
    if (selectMayNotify(getState())) {
      await pushGateway.poll();
    }
  };

/** With notifications denied, the feed is read only as the app opens. */
export const pollForPushes: Effect = (listen, store, {pushGateway}) => {
  let polledAt = 0;
  function poll() {
    polledAt = Date.now();
    return pushGateway.poll();
  }

  listen({
    actionCreator: appStarted,
    effect: (_, {dispatch}) => dispatch(registerForPushes()),
  });
  listen({
    predicate: (action, {app}, before) =>
      cameToFront.match(action) ||
      (app.foreground && app.online && !before.app.online),
    effect: poll,
  });
  // Android stops timers with the screen off, so a walk's fixes keep the time.
  listen({
    predicate: (action, state) =>
      fixesArrived.match(action) &&
      !state.app.foreground &&
      selectMayNotify(state) &&
      Math.abs(Date.now() - polledAt) >= SCREEN_OFF_MS,
    effect: poll,
  });
  const timer = setInterval(() => {
    const {app, permissions} = store.getState();
    // Android reports a refusal just as it does "not asked yet".
    const denied =
      Platform.OS === 'android'
        ? permissions?.notifications !== 'granted'
        : permissions?.notifications === 'blocked';
    if (app.foreground && app.online && !denied) {
      void poll();
    }
  }, WHILE_OPEN_MS);
  return () => clearInterval(timer);
};
