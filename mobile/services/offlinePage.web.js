/** Browsers allow a service worker only over HTTPS and on localhost. Without one, a reload needs the server. */
export function keepPageForOffline() {
    if (__DEV__) return;
    window.addEventListener('load', () =>
        navigator.serviceWorker?.register('/service-worker.js').catch(() => {}),
    );
}
