import type {FileEnds} from '@town-guide/core/pamphlets/pdfFile';

export type PdfDownload = {
  url: string;
  name: string;
  signal: AbortSignal;
  onProgress(bytes: number): void;
  /** The file gets its name only if this accepts it. */
  isWhole(ends: FileEnds): boolean;
};

/** A download that receives nothing for this long has failed. */
export const STALL_MS = 30_000;

/** The pamphlets' PDFs on this device. Whatever has a name is whole. */
export type PdfFiles = {
  /** For start-up: it also clears what a killed download left. */
  list(): Promise<string[]>;
  download(job: PdfDownload): Promise<void>;
  remove(name: string): Promise<void>;
  /** An address that a viewer can read, until it is released. */
  open(name: string): Promise<{uri: string; release(): void}>;
};
