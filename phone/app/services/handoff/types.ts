import type {MapApp} from '@town-guide/core/places/directions';
import type {Shareable, SocialApp} from '@town-guide/core/places/share';

/** Hands things to other apps. None of it needs a network; each call rejects when no app takes it. */
export type Handoff = {
  mapApp: MapApp;
  open(url: string): Promise<unknown>;
  /** Resolves to false when the device may have no dialer. */
  dial(phone: string): Promise<boolean>;
  shareTo(app: SocialApp, item: Shareable): Promise<unknown>;
  /** Null where the system has no share sheet. Cancelling it is no failure. */
  shareBySystem: ((item: Shareable) => Promise<unknown>) | null;
  copy(text: string): Promise<void>;
};
