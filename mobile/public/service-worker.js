// Lets the page open without the server. It keeps the app's own files only, never an API answer.
// The web build writes RELEASE above this line, so each release is a new worker with its own cache.
/* global RELEASE */
const CACHE = `app-${RELEASE.id}`;
const PAGE = '/index.html';
const PATIENCE_MS = 4000;

// The page's integrity ties it to these files, should another release be deployed meanwhile.
async function keepRelease() {
    const cache = await caches.open(CACHE);
    const page = new Request(PAGE, { cache: 'no-cache', integrity: RELEASE.pageIntegrity });
    await cache.addAll([page, ...RELEASE.essentials]);
    await self.skipWaiting();
}

async function dropOtherReleases() {
    const others = (await caches.keys()).filter((name) => name !== CACHE);
    await Promise.all(others.map((name) => caches.delete(name)));
}

/** The server's page comes first, so an upgrade shows at the next load. */
async function openPage(request) {
    const fetched = fetch(request);
    const late = new Promise((resolve) => setTimeout(resolve, PATIENCE_MS));
    const response = await Promise.race([fetched, late]).catch(() => {});
    if (response?.status < 500) return response;
    return (await caches.match(PAGE, { cacheName: CACHE, ignoreVary: true })) ?? fetched;
}

/** These files are named by their content, so a copy is never out of date. */
async function openFile(event, path) {
    const cache = await caches.open(CACHE);
    const kept = await cache.match(path, { ignoreVary: true });
    if (kept) return kept;
    const response = await fetch(event.request);
    if (response.status === 200) event.waitUntil(cache.put(path, response.clone()));
    return response;
}

self.addEventListener('install', (event) => event.waitUntil(keepRelease()));
self.addEventListener('activate', (event) => event.waitUntil(dropOtherReleases()));
self.addEventListener('fetch', (event) => {
    const { origin, pathname } = new URL(event.request.url);
    if (origin !== location.origin || event.request.method !== 'GET') return;
    if (/^\/(_expo|assets)\//.test(pathname)) event.respondWith(openFile(event, pathname));
    else if (event.request.mode === 'navigate' && !/^\/(api|health)\b/.test(pathname))
        event.respondWith(openPage(event.request));
});
