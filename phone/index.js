import './app/providers/platformSetup';
import {registerRootComponent} from 'expo';
import {App} from './App';
import {settings} from './app/config/settings';
import {sharedRuntime} from './app/providers/sharedRuntime';
import {startCrashReports} from './app/services/crashes/crashReports';
import {registerBackgroundFetch} from './app/services/push/backgroundFetch';
import {pollInBackground} from './app/state/inbox/polling';

startCrashReports(settings.sentryDsn);
registerBackgroundFetch(async () => {
  const {store} = await sharedRuntime();
  await store.dispatch(pollInBackground());
});
registerRootComponent(App);
