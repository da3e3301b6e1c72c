// Serves the build's own files. Any other request, and so the whole API, passes it by.
import { WEB_PREFIX } from '@ms-monitoring/core/api/web';
import { cacheNames, clientsClaim, setCacheNameDetails } from 'workbox-core';
import { addPlugins, createHandlerBoundToURL, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { createPartialResponse, RangeRequestsPlugin } from 'workbox-range-requests';
import { NavigationRoute, registerRoute } from 'workbox-routing';

declare const self: ServiceWorkerGlobalScope;
/** Filled in by scripts/build-worker.mjs. */
declare const BUILD: { id: string; files: PrecacheEntry[] };

const PAGES = new RegExp(`^/(${WEB_PREFIX}(/.*)?)?(\\?|$)`);

// A new build takes over at once, so that any reload opens it. Pages that are open run on untouched: each build has
// a cache of its own, which stays for as long as a page might ask for its scripts.
setCacheNameDetails({ prefix: 'build', suffix: BUILD.id });
void self.skipWaiting();
clientsClaim();

async function dropEarlierBuilds({ resultingClientId }: FetchEvent): Promise<void> {
  const others = (await caches.keys()).filter((name) => name !== cacheNames.precache);
  const pages = await self.clients.matchAll({ includeUncontrolled: true });
  const { installing, waiting } = self.registration;
  if (installing || waiting || pages.some(({ id }) => id !== resultingClientId)) return;
  await Promise.all(others.map((name) => caches.delete(name)));
}

async function fromAnyBuild({ request }: { request: Request }): Promise<Response> {
  const held = await caches.match(request.url);
  if (!held) return fetch(request);
  return request.headers.has('range') ? createPartialResponse(request, held) : held;
}

self.addEventListener('fetch', (event) => {
  if (event.request.mode === 'navigate') event.waitUntil(dropEarlierBuilds(event));
});

// Safari plays a sound only if its Range requests get partial replies.
addPlugins([new RangeRequestsPlugin()]);
precacheAndRoute(BUILD.files);
registerRoute(new NavigationRoute(createHandlerBoundToURL('/index.html'), { allowlist: [PAGES] }));
registerRoute(({ url }) => /^\/(_expo|assets)\//.test(url.pathname), fromAnyBuild);
