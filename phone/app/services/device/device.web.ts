import type {Device} from './types';

const {connection}: Navigator & {connection?: {type?: string}} = navigator;

export const device: Device = {
  // The scripts' names carry a hash of their code.
  appVersion: Array.from(document.querySelectorAll('script[defer]'), script =>
    script.getAttribute('src'),
  ).join(),
  systemId: async () => 'browser',
  locale: () => navigator.language,
  // NetInfo listens to the connection object alone in Chromium, and so misses going offline.
  watchConnection(onChange) {
    const listening = new AbortController();
    const report = () =>
      onChange({online: navigator.onLine, wifi: connection?.type === 'wifi'});
    window.addEventListener('online', report, listening);
    window.addEventListener('offline', report, listening);
    report();
    return () => listening.abort();
  },
};
