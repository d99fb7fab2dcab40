export type TextFile = {name: string; mediaType: string; text: string};

/** Hands a file to the user. Cancelling is no failure. */
export type ExportFile = (file: TextFile) => Promise<void>;
