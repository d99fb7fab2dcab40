import type {Point} from '@town-guide/core/geo/distance';
import type {MapView, Padding, Size} from '@town-guide/core/geo/mapView';
import type {RouteLine} from '@town-guide/core/schemas/course';
import type {Category} from '@town-guide/core/schemas/spot';

export type StampState = 'collected' | 'missing';

export type PinLook =
  | {kind: 'category'; category: Category}
  | {
      kind: 'number';
      number: number;
      passed?: boolean;
      stamp?: StampState;
      /** The stop is also where the course starts or finishes. */
      end?: 'start' | 'finish';
    }
  | {kind: 'stamp'; stamp: StampState}
  | {kind: 'count'; count: number}
  | {kind: 'arrow'; degrees: number}
  /** `point` is a plain pin; `dot` is a small one, such as a corner of a line. */
  | {kind: 'start' | 'finish' | 'point' | 'dot' | 'user'};

export type MapPin = {
  id: string;
  at: Point;
  look: PinLook;
  /** Spoken. A pin without one is decoration and cannot be pressed. */
  label?: string;
  /** Written under the pin in the browser, whose base map has no names. */
  caption?: string;
  selected?: boolean;
};

export type MapLine = {
  id: string;
  /** Keep its identity while it is unchanged, or the line is drawn again. */
  points: RouteLine;
  /** `walked` and the dashed `guide` are drawn over a `route`. */
  look: 'route' | 'walked' | 'guide';
  /** Shows the line's direction. */
  arrows?: boolean;
};

/**
 * The map moves whenever this changes in value, and otherwise stays where the
 * user leaves it. To follow a walker, pass each fix as `center`.
 */
export type Camera = (
  | {fit: readonly Point[]; padding?: Partial<Padding>}
  | {center: Point; zoom?: number}
) & {
  /** Change it to go to the same place again. */
  turn?: number;
};

/** What the phone's and the browser's map each draw. */
export type SurfaceProps = {
  label: string;
  size: Size;
  /** Gone to whenever its identity changes. */
  view: MapView & {animated: boolean};
  pins: readonly MapPin[];
  lines: readonly MapLine[];
  still: boolean;
  onSettled: (view: MapView) => void;
  onFailed: () => void;
  onPinPress?: (id: string) => void;
  onMapPress?: (point: Point) => void;
  onUserMove?: () => void;
};
