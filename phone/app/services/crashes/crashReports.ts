import {
  captureException,
  init,
  type ReactNativeOptions,
} from '@sentry/react-native';
import {Platform} from 'react-native';
import {device} from '../device/device';
import {anonymousEvent} from './anonymousEvent';

/** Without a DSN, Sentry is never started. */
export function startCrashReports(
  dsn: string | null,
  transport?: ReactNativeOptions['transport'],
) {
  if (!dsn) {
    return;
  }
  init({
    dsn,
    transport,
    release: `town-guide-${Platform.OS}@${device.appVersion}`,
    // The native SDKs send by themselves, past `beforeSend`, with an installation id.
    enableNative: false,
    enableNativeNagger: false,
    sendDefaultPii: false,
    sendClientReports: false,
    enableAutoSessionTracking: false,
    maxBreadcrumbs: 0,
    beforeSend: anonymousEvent,
  });
}

export function reportError(error: unknown) {
  console.error(error);
  captureException(error);
}
