import {pushSchema, type Push} from '@town-guide/core/schemas/push';
import type {MessageHandler, PushGateway} from '../services/push/types';

export const aPush = (fields = {}): Push =>
  pushSchema.parse({
    id: 'push',
    title: 'Fireworks at eight',
    sentAt: new Date().toISOString(),
    ...fields,
  });

/** Emits what a test tells it to, and has no token. */
export class ScriptedPushGateway implements PushGateway {
  registered = false;
  private handlers = new Set<MessageHandler>();

  /** `backlog` was sent before the app first asked. */
  constructor(private backlog: Push[] = []) {}

  async register() {
    this.registered = true;
    return null;
  }

  onMessage(handler: MessageHandler) {
    this.handlers.add(handler);
    return () => void this.handlers.delete(handler);
  }

  async unregister() {
    this.registered = false;
  }

  async poll() {
    await this.emit(...this.backlog.splice(0));
  }

  async emit(...newestFirst: Push[]) {
    if (this.registered) {
      await Promise.all(
        [...this.handlers].map(handler => handler(newestFirst)),
      );
    }
  }
}
