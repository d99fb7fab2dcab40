export type Connection = {online: boolean; wifi: boolean};

export type Device = {
  /** Changes with every release of the app. */
  appVersion: string;
  /** Permanent, so it is never sent as it is. */
  systemId(): Promise<string>;
  /** A BCP 47 tag. */
  locale(): string;
  /** Calls back with the present state, then at each change. */
  watchConnection(onChange: (connection: Connection) => void): () => void;
};
