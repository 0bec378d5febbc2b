/** Lets the web app start with no connection. It keeps the build, and never any data. */

// The build writes this file. The browser installs the worker again when it changes.
self.importScripts('/precache.js');
const { version, files } = self.PRECACHE;

const PAGE = '/index.html';
const NOT_THE_APP = /^\/(api|mail|processor)(\/|$)/;
/** For Wi-Fi that is connected but leads nowhere. */
const PAGE_TIMEOUT_MS = 3000;

async function keepBuild() {
  const cache = await caches.open(version);
  await cache.addAll(files);
  await self.skipWaiting();
}

async function dropOlderBuilds() {
  const older = (await caches.keys()).filter((name) => name !== version);
  await Promise.all(older.map((name) => caches.delete(name)));
  await self.clients.claim();
}

const kept = (path) =>
  caches.match(path, { cacheName: version, ignoreVary: true });

/** The server comes first, so that a new build shows on the very next load. */
async function openPage(request) {
  const fresh = fetch(request);
  const late = new Promise((resolve) => setTimeout(resolve, PAGE_TIMEOUT_MS));
  const answer = await Promise.race([fresh, late]).catch(() => undefined);
  if (answer && answer.status < 500) return answer;
  return (await kept(PAGE)) ?? fresh;
}

const openFile = async (request) => (await kept(request)) ?? fetch(request);

self.addEventListener('install', (event) => event.waitUntil(keepBuild()));

self.addEventListener('activate', (event) =>
  event.waitUntil(dropOlderBuilds()),
);

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== 'GET' || origin !== self.origin) return;
  if (NOT_THE_APP.test(pathname)) return;
  if (request.mode === 'navigate') event.respondWith(openPage(request));
  else if (files.includes(pathname)) event.respondWith(openFile(request));
});
