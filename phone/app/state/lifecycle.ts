import {AppState} from 'react-native';
import {i18n} from '../locales';
import {
  appStarted,
  cameToFront,
  clockTicked,
  connectionChanged,
  deviceLocaleRead,
  wentToBack,
} from './app';
import {selectLanguage} from './language';
import type {Effect} from './store';

const MINUTE = 60_000;

export const followConnection: Effect = (_, {dispatch}, {device}) =>
  device.watchConnection(connection => dispatch(connectionChanged(connection)));

export const followForeground: Effect = (listen, {dispatch}, {device}) => {
  function report(status: string | null | undefined) {
    // iOS reads "inactive" under its own permission prompts, when the app is still in front.
    if (status === 'background') {
      dispatch(wentToBack());
    } else if (status === 'active') {
      dispatch(deviceLocaleRead(device.locale()));
      dispatch(clockTicked(Date.now()));
      dispatch(cameToFront());
    }
  }
  listen({
    actionCreator: appStarted,
    effect: () => report(AppState.currentState),
  });
  const subscription = AppState.addEventListener('change', report);
  return () => subscription.remove();
};

export const tickEachMinute: Effect = (_, {dispatch}) => {
  let timer: ReturnType<typeof setTimeout>;
  (function tick() {
    dispatch(clockTicked(Date.now()));
    timer = setTimeout(tick, MINUTE - (Date.now() % MINUTE));
  })();
  return () => clearTimeout(timer);
};

export const followLanguage: Effect = (
  listen,
  {dispatch, getState},
  {device},
) => {
  const apply = () => void i18n.changeLanguage(selectLanguage(getState()));
  dispatch(deviceLocaleRead(device.locale()));
  apply();
  listen({
    predicate: (_, state, before) =>
      selectLanguage(state) !== selectLanguage(before),
    effect: apply,
  });
};
