// The browser app's service worker. It keeps the app's code; content has its own local copy.
import {clientsClaim} from 'workbox-core';
import {
  precacheAndRoute,
  PrecacheFallbackPlugin,
  type PrecacheEntry,
} from 'workbox-precaching';
import {NavigationRoute, registerRoute} from 'workbox-routing';
import {NetworkOnly, StaleWhileRevalidate} from 'workbox-strategies';

declare const APP_FILES: PrecacheEntry[];
declare function skipWaiting(): Promise<void>;

// The network comes first for the page itself, so that a new release shows at once.
registerRoute(
  new NavigationRoute(
    new NetworkOnly({
      networkTimeoutSeconds: 3,
      plugins: [new PrecacheFallbackPlugin({fallbackURL: '/app/index.html'})],
    }),
    {denylist: [/^\/app\/vendor\//]},
  ),
);
precacheAndRoute(APP_FILES);
registerRoute(
  ({url, sameOrigin}) => sameOrigin && url.pathname.startsWith('/app/vendor/'),
  new StaleWhileRevalidate(),
);

void skipWaiting();
clientsClaim();
