/** Named pieces of text that outlive the app. A write replaces the old text whole or not at all. */
export type TextStore = {
  read(name: string): Promise<string | null>;
  write(name: string, text: string): Promise<void>;
  /** Tells of writes by the app in another browser tab. */
  watch?(onWrite: (name: string, text: string) => void): () => void;
};
