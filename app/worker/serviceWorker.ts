// Serves the build's own files. Any other request, and so the whole API, passes it by.
import { WEB_PREFIX } from '@ms-monitoring/core/api/web';
import { cacheNames, clientsClaim, setCacheNameDetails, type RouteHandlerCallback } from 'workbox-core';
import { addPlugins, createHandlerBoundToURL, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { createPartialResponse, RangeRequestsPlugin } from 'workbox-range-requests';
import { NavigationRoute, registerRoute } from 'workbox-routing';

declare const self: ServiceWorkerGlobalScope;
/** Filled in by scripts/build-worker.mjs. */
declare const BUILD: { id: string; files: PrecacheEntry[] };

const APP_PAGES = new RegExp(`^/${WEB_PREFIX}([/?]|$)`);
const FRONT_PAGE = /^\/(\?|$)/;
const FRONT_PAGE_WAIT_MS = 3000;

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

const storedPage: RouteHandlerCallback = (options) => createHandlerBoundToURL('/index.html')(options);

/** The server is asked first, since it may show another page here, as the demo does. */
const frontPage: RouteHandlerCallback = async (options) => {
  const tooSlow = new Promise<void>((resolve) => setTimeout(resolve, FRONT_PAGE_WAIT_MS));
  const reply = await Promise.race([fetch(options.url), tooSlow]).catch(() => null);
  return reply?.ok && !reply.redirected ? reply : storedPage(options);
};

self.addEventListener('fetch', (event) => {
  if (event.request.mode === 'navigate') event.waitUntil(dropEarlierBuilds(event));
});

// Safari plays a sound only if its Range requests get partial replies.
addPlugins([new RangeRequestsPlugin()]);
registerRoute(new NavigationRoute(frontPage, { allowlist: [FRONT_PAGE] }));
registerRoute(new NavigationRoute(storedPage, { allowlist: [APP_PAGES] }));
precacheAndRoute(BUILD.files);
registerRoute(({ url }) => /^\/(_expo|assets)\//.test(url.pathname), fromAnyBuild);
