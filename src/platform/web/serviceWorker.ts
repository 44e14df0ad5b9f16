import {clientsClaim, type WorkboxPlugin} from 'workbox-core';
import {precacheAndRoute, PrecacheFallbackPlugin, type PrecacheEntry} from 'workbox-precaching';
import {NavigationRoute, registerRoute} from 'workbox-routing';
import {NetworkOnly, StaleWhileRevalidate} from 'workbox-strategies';

declare const self: {__WB_MANIFEST: PrecacheEntry[]};

const SERVER_PATHS = /^\/(api|socket\.io|\.well-known|dev|health|ready)([/?]|$)/;
const PAGE_TIMEOUT_SECONDS = 3;

const serverErrorPlugin: WorkboxPlugin = {
  async fetchDidSucceed({response}) {
    if (response.status >= 500) {
      throw new Error(`The page request failed with status ${response.status}`);
    }
    return response;
  },
};

// Pages come from the server while it answers, so a reload always gets the latest release.
const pageStrategy = new NetworkOnly({
  networkTimeoutSeconds: PAGE_TIMEOUT_SECONDS,
  plugins: [serverErrorPlugin, new PrecacheFallbackPlugin({fallbackURL: '/index.html'})],
});
registerRoute(new NavigationRoute(pageStrategy, {denylist: [SERVER_PATHS]}));

precacheAndRoute(self.__WB_MANIFEST);

// A page of a newer release finds its files among those that its waiting worker has cached.
registerRoute(
  /\/static\//,
  async ({request}) => (await caches.match(request, {ignoreVary: true})) ?? fetch(request),
);

// The parts of the base map that have been shown stay available offline.
registerRoute(/\/base-map\//, new StaleWhileRevalidate({cacheName: 'base-map'}));

// There is no skipWaiting: activation deletes the previous release's files, which an open page
// may still load.
clientsClaim();
