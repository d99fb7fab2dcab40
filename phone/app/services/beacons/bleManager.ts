import {BleManager, State} from 'react-native-ble-plx';

let manager: BleManager | undefined;
const powerListeners = new Set<() => void>();

/** Creating it raises the iOS prompt, so call this only once Bluetooth is granted. */
export function bleManager() {
  if (!manager) {
    manager = new BleManager();
    manager.onStateChange(() => powerListeners.forEach(listener => listener()));
  }
  return manager;
}

/** iOS starts in `Unknown`, which is not worth a warning. */
export async function isBluetoothOn() {
  const state = await bleManager().state();
  return state !== State.PoweredOff && state !== State.Unsupported;
}

export function watchBluetoothPower(listener: () => void) {
  powerListeners.add(listener);
  return () => void powerListeners.delete(listener);
}
