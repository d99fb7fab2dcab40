import type {Push} from '@town-guide/core/schemas/push';

/** Gets the messages that came together, newest first; the same one may come again. It resolves once they are stored and shown. */
export type MessageHandler = (pushes: Push[]) => Promise<void>;

export type PushGateway = {
  /** Resolves to the push token, or null where none is needed. */
  register(): Promise<string | null>;
  onMessage(handler: MessageHandler): () => void;
  unregister(): Promise<void>;
  /** Asks for waiting messages now. It never rejects: the next call is the retry. */
  poll(): Promise<void>;
};
