import type {Fix} from '@town-guide/core/geo/fix';
import type {LocationRate} from '@town-guide/core/sensors/policy';

export type LocationRequest = LocationRate & {inBackground: boolean};

export type LocationListener = {
  onFixes(fixes: Fix[]): void;
  /** The source has no position, or has lost its permission. It goes on trying. */
  onTrouble(): void;
};

export type LocationSource = {
  /** Only one watch may run at a time. Returns what stops it. */
  watch(request: LocationRequest, listener: LocationListener): () => void;
};
