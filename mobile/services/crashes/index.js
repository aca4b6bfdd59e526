import { BUILT_IN_DSN, loadSentry } from './build';

let reporter = null;

/** The build's DSN, or else the server's. Sentry is loaded only here, so with neither none of it runs. */
export function watchForCrashes(serverDsn, userId) {
    const dsn = BUILT_IN_DSN ?? serverDsn;
    if (!dsn) return;
    reporter ??= loadSentry().then(
        ({ startSentry }) => startSentry({ dsn }),
        () => (reporter = null),
    );
    reporter.then((sentry) => sentry?.identify(userId));
}

export const reportCrash = (error) => reporter?.then((sentry) => sentry?.report(error));

// A crash may come before the first screen, or before the server has ever answered.
watchForCrashes();
