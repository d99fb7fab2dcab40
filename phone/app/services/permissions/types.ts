/** `askable` may still be asked for in the app; `blocked` takes the system's settings. */
export type Grant = 'granted' | 'askable' | 'blocked' | 'unsupported';

export type PermissionKind =
  'location' | 'background' | 'bluetooth' | 'notifications';

export type PermissionReport = Record<PermissionKind, Grant> & {
  /** False when the visitor shares only an approximate position. */
  precise: boolean;
  /** The device's own switches. */
  locationOn: boolean;
  bluetoothOn: boolean;
  /** Android hides beacons from an app that may not know its precise position. */
  beaconsNeedLocation: boolean;
};

export type SettingsPage = 'app' | 'location' | 'bluetooth';

export type Permissions = {
  check(): Promise<PermissionReport>;
  /** Shows the system's prompt, and resolves once it is answered. */
  request(kind: PermissionKind): Promise<void>;
  /** Null where the app cannot open them, as in a browser. */
  openSettings: ((page: SettingsPage) => Promise<void>) | null;
  /** Calls back when something may have changed while the app stayed in front. */
  watch(onChange: () => void): () => void;
};
