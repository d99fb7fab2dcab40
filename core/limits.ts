const MB = 1024 * 1024;

/** Input past one of these is refused before any work is spent on it. */
export const limits = {
  jsonBytes: 2 * MB,
  pictureBytes: 25 * MB,
  picturePixels: 100_000_000,
  pdfBytes: 100 * MB,
  importBytes: 20 * MB,
  importRows: 50_000,
  routePoints: 200_000,
} as const;
