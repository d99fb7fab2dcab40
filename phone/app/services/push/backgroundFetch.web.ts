/** Nothing wakes a closed page. */
export function registerBackgroundFetch(_work: () => Promise<unknown>) {}
