import {createHttp} from './api/http';
import {createBeaconSource} from './beacons/beaconSource';
import {reportError} from './crashes/crashReports';
import {device} from './device/device';
import {pictureCache} from './device/pictureCache';
import {exportFile} from './export/exportFile';
import {handoff} from './handoff/handoff';
import {locationSource} from './location/locationSource';
import {createKeepAlive, notifier} from './notifications/notifier';
import {pdfFiles} from './pdfs/pdfFiles';
import {createPermissions} from './permissions/permissions';
import {createFeedGateway} from './push/feedGateway';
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
    pushGateway: createFeedGateway(http),
    pdfFiles,
    reportError,
  };
}

export type Services = ReturnType<typeof createServices>;
