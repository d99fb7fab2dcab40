import type {ContentLink} from '@town-guide/core/schemas/fields';

/** On Android each is a channel that the visitor can silence by itself. */
export type Channel = 'news' | 'stamps' | 'nearby' | 'walk';

export type LocalNotification = {
  /** A second one with the same id replaces the first. */
  id: string;
  channel: Channel;
  title: string;
  body: string;
  /** What a tap opens. Without it, a tap brings the app to the front. */
  link?: ContentLink;
};

export type Tap = {id: string; link: ContentLink | null};

export type Notifier = {
  /** Does nothing while notifications are denied. */
  show(notification: LocalNotification): Promise<void>;
  /** Clears the tray of what `show` has put there. */
  dismissAll(): Promise<void>;
  vibrate(): void;
  /** Also hears the tap that started the app. */
  onTap(listener: (tap: Tap) => void): () => void;
};

/** Keeps the process running with the screen off. */
export type KeepAlive = {
  /** Android crashes unless the app is in front and has the location permission. */
  start(onStopPressed: () => void): Promise<void>;
  stop(): Promise<void>;
};
