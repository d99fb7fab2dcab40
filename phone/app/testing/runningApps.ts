export const runningApps: {stop(): void}[] = [];
