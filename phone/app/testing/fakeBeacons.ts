import {AppState, Platform} from 'react-native';
import {system} from './fakePermissions';

const EDDYSTONE = '0000feaa-0000-1000-8000-00805f9b34fb';
const base64 = (hex: string) => Buffer.from(hex, 'hex').toString('base64');
const hex16 = (number: string) => Number(number).toString(16).padStart(4, '0');

const stateListeners = [];
let rangingListener;

/** The fake beacon source, with the limits that each system puts on scans. */
export const radio = {
  state: 'PoweredOn',
  scan: null,
  starts: [],
  refusedStarts: 0,
  rangedUuids: [],

  /** One advertisement of the beacon with this canonical id. */
  emit(id: string, rssi: number | null = -60) {
    const [first, major, minor] = id.split(':');
    const isIBeacon = minor !== undefined;
    if (isIBeacon && Platform.OS === 'ios') {
      if (radio.rangedUuids.includes(first)) {
        const uuid = first.toUpperCase();
        rangingListener({
          beacons: [{uuid, major: +major, minor: +minor, rssi}],
        });
      }
      return;
    }
    const passesFilter = radio.scan?.uuids.length
      ? !isIBeacon && radio.scan.uuids.includes(EDDYSTONE)
      : AppState.currentState !== 'background';
    if (!passesFilter) {
      return;
    }
    const data = isIBeacon
      ? `4c000215${first.replaceAll('-', '')}${hex16(major)}${hex16(minor)}c5`
      : `00ee${first}${major}`;
    const record = isIBeacon ? `1aff${data}` : `0303aafe1516aafe${data}`;
    radio.scan?.listener(null, {
      rssi,
      manufacturerData: isIBeacon ? base64(data) : null,
      serviceData: isIBeacon ? null : {[EDDYSTONE]: base64(data)},
      rawScanRecord: Platform.OS === 'ios' ? btoa('{}') : base64(record),
    });
  },

  setState(state: 'PoweredOn' | 'PoweredOff') {
    radio.state = state;
    stateListeners.forEach(listener => listener(state));
  },

  reset: () =>
    Object.assign(radio, {
      state: 'PoweredOn',
      scan: null,
      starts: [],
      refusedStarts: 0,
      rangedUuids: [],
    }),
};

class BleManager {
  constructor() {
    if (system.bluetooth !== 'granted') {
      system.prompts.push('bluetooth, raised by creating the manager');
    }
  }
  state = async () => radio.state;
  onStateChange = listener => stateListeners.push(listener);
  stopDeviceScan = async () => void (radio.scan = null);

  async startDeviceScan(uuids, options, listener) {
    if (uuids === null || options === null || radio.scan) {
      throw new Error('A null argument, or a scan that was not stopped');
    }
    if (radio.starts.filter(time => Date.now() - time < 30_000).length >= 5) {
      radio.refusedStarts++;
      queueMicrotask(() => listener({errorCode: 600}, null));
    } else {
      radio.starts.push(Date.now());
      radio.scan = {uuids, listener};
    }
  }
}

export const bleModule = {
  BleManager,
  State: {PoweredOff: 'PoweredOff', Unsupported: 'Unsupported'},
  ScanMode: {Balanced: 1, LowLatency: 2},
};

export const rangingModule = {
  range: uuids => (radio.rangedUuids = uuids),
  addListener: (_, listener) => (rangingListener = listener),
};
