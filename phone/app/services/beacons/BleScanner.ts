import {EDDYSTONE_SERVICE} from '@town-guide/core/beacons/decodeFrame';
import {ScanMode} from 'react-native-ble-plx';
import {bleManager} from './bleManager';
import {framesOf} from './framesOf';
import type {BeaconSource, ScanRequest} from './types';

/** Android refuses a sixth start within 30 s. */
const MOST_STARTS = 4;
const START_WINDOW_MS = 31_000;
/** It also quietly downgrades a scan that runs for long. */
const RENEW_MS = 5 * 60_000;
const RETRY_MS = 10_000;

/** Keeps one scan going, within the system's limits on starting them. */
export class BleScanner implements BeaconSource {
  private request: ScanRequest | null = null;
  private running: {inBackground: boolean; renewAt: number} | null = null;
  private starts: number[] = [];
  private timer: ReturnType<typeof setTimeout> | undefined;

  scan(request: ScanRequest | null) {
    this.request = request;
    this.tend();
  }

  private tend() {
    clearTimeout(this.timer);
    if (!this.request) {
      this.stop();
      return;
    }
    const now = Date.now();
    const {inBackground} = this.request;
    this.starts = this.starts.filter(
      time => Math.abs(now - time) < START_WINDOW_MS,
    );
    const dueAt = Math.max(
      this.running?.inBackground === inBackground ? this.running.renewAt : now,
      (this.starts.at(-MOST_STARTS) ?? -Infinity) + START_WINDOW_MS,
    );
    if (dueAt <= now) {
      this.start(inBackground, now);
    }
    const wait = dueAt <= now ? RENEW_MS : dueAt - now;
    this.timer = setTimeout(() => this.tend(), wait);
  }

  private start(inBackground: boolean, now: number) {
    this.stop();
    const run = {inBackground, renewAt: now + RENEW_MS};
    const retrySoon = () => {
      run.renewAt = Math.min(run.renewAt, Date.now() + RETRY_MS);
      this.tend();
    };
    this.running = run;
    this.starts.push(now);
    bleManager()
      .startDeviceScan(
        // With the screen off, both systems deliver only what passes a service filter.
        inBackground ? [EDDYSTONE_SERVICE] : [],
        {
          allowDuplicates: true,
          scanMode: inBackground ? ScanMode.Balanced : ScanMode.LowLatency,
        },
        (error, device) => {
          if (error) {
            retrySoon();
          } else if (device) {
            for (const {id} of framesOf(device)) {
              this.request?.onSighting({id, rssi: device.rssi});
            }
          }
        },
      )
      .catch(retrySoon);
  }

  private stop() {
    if (this.running) {
      this.running = null;
      // It fails only when there is no scan left to stop.
      bleManager()
        .stopDeviceScan()
        .catch(() => {});
    }
  }
}
