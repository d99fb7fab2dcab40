/** Only the phone app sends crash reports. */
export function startCrashReports(_dsn: string | null) {}

export const reportError = (error: unknown) => console.error(error);
