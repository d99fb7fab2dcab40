import type {Point} from './distance';

/** One reading from a location source. */
export type Fix = Point & {
  /** Radius in metres. Sources give 0 or less for "unknown". */
  accuracy: number;
  /** The source's own timestamp in milliseconds, not the time of arrival. */
  time: number;
  simulated?: boolean;
};
