import type {KeepAlive, Notifier, Tap} from './types';

const listeners = new Set<(tap: Tap) => void>();

export const notifier: Notifier = {
  async show({id, title, body, link = null}) {
    try {
      new Notification(title, {body, tag: id}).onclick = () => {
        window.focus();
        listeners.forEach(listener => listener({id, link}));
      };
    } catch {
      // Phone browsers show notifications only for a service worker.
    }
  },

  // A browser clears a page's notifications by itself.
  async dismissAll() {},

  vibrate() {
    // Chromium refuses until the page has been touched, and Safari cannot at all.
    if (navigator.userActivation?.hasBeenActive) {
      navigator.vibrate?.(200);
    }
  },

  onTap(listener) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
};

/** A hidden page gets no position, and its permission report says so. */
export const createKeepAlive = (): KeepAlive => ({
  async start() {},
  async stop() {},
});
