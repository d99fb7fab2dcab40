import type {Grant, Permissions} from './types';

const grants = {
  granted: 'granted',
  denied: 'blocked',
  prompt: 'askable',
  default: 'askable',
} satisfies Record<PermissionState | NotificationPermission, Grant>;

const locationStatus = () => navigator.permissions.query({name: 'geolocation'});

const askForLocation = () =>
  new Promise<Grant>(resolve =>
    navigator.geolocation.getCurrentPosition(
      () => resolve('granted'),
      error =>
        resolve(error.code === error.PERMISSION_DENIED ? 'blocked' : 'granted'),
      // The answer to the prompt is wanted, not a position.
      {maximumAge: Infinity, timeout: 1000},
    ),
  );

export function createPermissions(): Permissions {
  // Safari and Firefox go on reading "prompt" after an answer that holds for one visit.
  let answer: Grant = 'askable';

  return {
    async check() {
      const {state} = await locationStatus();
      return {
        location: state === 'prompt' ? answer : grants[state],
        background: 'unsupported',
        bluetooth: 'unsupported',
        notifications:
          'Notification' in window
            ? grants[Notification.permission]
            : 'unsupported',
        precise: true,
        locationOn: true,
        bluetoothOn: false,
        beaconsNeedLocation: false,
      };
    },

    async request(kind) {
      if (kind === 'location') {
        answer = await askForLocation();
      } else if (kind === 'notifications') {
        await Notification.requestPermission();
      }
    },

    openSettings: null,

    watch(onChange) {
      const listening = new AbortController();
      void locationStatus().then(status =>
        status.addEventListener(
          'change',
          () => {
            answer = 'askable';
            onChange();
          },
          listening,
        ),
      );
      return () => listening.abort();
    },
  };
}
