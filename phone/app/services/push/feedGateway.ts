import type {AxiosInstance} from 'axios';
import {fetchRecentPushes} from '../api/visitorApi';
import type {MessageHandler, PushGateway} from './types';

/** Push with no vendor: everyone reads the same public feed, so there is no token. */
export function createFeedGateway(http: AxiosInstance): PushGateway {
  const handlers = new Set<MessageHandler>();
  let registered = false;
  let polling: Promise<void> | null = null;

  async function readFeed() {
    const pushes = await fetchRecentPushes(http).catch(() => null);
    polling = null;
    if (pushes && registered) {
      await Promise.all(Array.from(handlers, handler => handler(pushes)));
    }
  }

  return {
    async register() {
      registered = true;
      return null;
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    async unregister() {
      registered = false;
    },
    async poll() {
      if (registered) {
        await (polling ??= readFeed());
      }
    },
  };
}
