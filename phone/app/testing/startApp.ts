import {startRuntime} from '../providers/runtime';
import {createServices} from '../services/services';
import {syncContent} from '../state/content/sync';
import {sensorsChosen} from '../state/sensors/choices';
import {checkPermissions} from '../state/sensors/permissions';
import {FakeBackend} from './FakeBackend';
import {runningApps} from './runningApps';

/**
 * The app with no screen, on the phone's own adapters over mocked native modules.
 * Starting it again within a test is a restart: what was stored is still there.
 */
export async function startApp({
  content = {},
  backend = new FakeBackend(content),
  services = {},
  locale = 'en-US',
  synced = true,
  firstLaunch = false,
} = {}) {
  runningApps.splice(0).forEach(app => app.stop());
  const real = createServices();
  real.http.defaults.adapter = backend.adapter;
  const all = {
    ...real,
    device: {...real.device, locale: () => locale},
    ...services,
  };
  const runtime = await startRuntime(all);
  runningApps.push(runtime);
  if (!firstLaunch) {
    runtime.store.dispatch(sensorsChosen({welcomed: true}));
  }
  await runtime.store.dispatch(checkPermissions());
  if (synced) {
    await runtime.store.dispatch(syncContent());
  }
  return {...runtime, backend, services: all};
}
