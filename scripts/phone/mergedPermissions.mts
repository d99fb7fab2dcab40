import {DOMParser, onWarningStopParsing} from '@xmldom/xmldom';

export const parseXml = (text: string) =>
  new DOMParser({onError: onWarningStopParsing}).parseFromString(
    text,
    'text/xml',
  );

/** A permission with the attributes that narrow it, such as `maxSdkVersion`. */
type Request = {name: string; limits: Record<string, string>};

const plain = (...names: string[]) => names.map(name => ({name, limits: {}}));
const upToAndroid11 = {maxSdkVersion: '30'};

/** Libraries that Gradle fetches or that come prebuilt, as their published sources declare them. */
const prebuiltLibraries: Record<string, Request[]> = {
  RxAndroidBle: [
    {name: 'BLUETOOTH', limits: upToAndroid11},
    {name: 'BLUETOOTH_ADMIN', limits: upToAndroid11},
    {name: 'BLUETOOTH_SCAN', limits: {usesPermissionFlags: 'neverForLocation'}},
    ...plain('BLUETOOTH_CONNECT'),
  ],
  "Notifee's core": plain(
    'ACCESS_NETWORK_STATE',
    'ACCESS_NOTIFICATION_POLICY',
    'BROADCAST_CLOSE_SYSTEM_DIALOGS',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_DATA_SYNC',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'USE_FULL_SCREEN_INTENT',
    'VIBRATE',
    'WAKE_LOCK',
  ),
  TSBackgroundFetch: plain(
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'WAKE_LOCK',
  ),
};

const LIMITS = ['maxSdkVersion', 'usesPermissionFlags'];

const requestsIn = (manifest: string) =>
  [...parseXml(manifest).getElementsByTagName('uses-permission')].map(
    element => ({
      name: (element.getAttribute('android:name') ?? '').replace(
        'android.permission.',
        '',
      ),
      limits: Object.fromEntries(
        LIMITS.map(limit => [limit, element.getAttribute(`android:${limit}`)]),
      ),
      removed: element.getAttribute('tools:node') === 'remove',
      removedLimits: element.getAttribute('tools:remove') ?? '',
    }),
  );

/** What Android's manifest merger leaves, each as `NAME` or `NAME limit=value`. */
export function mergedPermissions(appManifest: string, libraries: string[]) {
  const own = requestsIn(appManifest);
  const all = [
    ...own,
    ...libraries.flatMap(requestsIn),
    ...Object.values(prebuiltLibraries).flat(),
  ];
  return [...new Set(all.map(({name}) => name))].flatMap(name => {
    const rule = own.find(request => request.name === name);
    const limits = LIMITS.flatMap(limit => {
      const value = all.find(
        request => request.name === name && request.limits[limit],
      )?.limits[limit];
      return value && !rule?.removedLimits.includes(limit)
        ? [`${limit}=${value}`]
        : [];
    });
    return rule?.removed ? [] : [[name, ...limits].join(' ')];
  });
}
