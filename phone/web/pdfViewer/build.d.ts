export function writeAndroidViewer(file: string): void;
export function writeBrowserViewer(folder: string): void;
