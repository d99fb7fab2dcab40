import {createHttp} from './api/http';
import {createBeaconSource} from './beacons/beaconSource';
import {device} from './device/device';
import {pictureCache} from './device/pictureCache';
import {exportFile} from './export/exportFile';
import {handoff} from './handoff/handoff';
import {locationSource} from './location/locationSource';
import {createKeepAlive, notifier} from './notifications/notifier';
import {createPermissions} from './permissions/permissions';
import {fileStore} from './storage/fileStore';
import {valueStore} from './storage/valueStore';

/** Everything outside the app that its state reaches. Tests replace parts of it. */
export function createServices() {
  const http = createHttp();
  return {
    http,
    device,
    handoff,
    exportFile,
    values: valueStore,
    files: fileStore,
    pictures: pictureCache,
    location: locationSource,
    beacons: createBeaconSource(),
    permissions: createPermissions(),
    notifier,
    keepAlive: createKeepAlive(),
    reportError: (error: unknown) => console.error(error),
  };
}

export type Services = ReturnType<typeof createServices>;
