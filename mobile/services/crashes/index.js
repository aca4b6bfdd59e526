let reporter = null;

/** Sentry is fetched and started only here, so without a DSN none of it runs. */
export function watchForCrashes(dsn, userId) {
    reporter ??= import('./sentry').then(
        ({ startSentry }) => startSentry({ dsn }),
        () => (reporter = null),
    );
    reporter.then((sentry) => sentry?.identify(userId));
}

export const reportCrash = (error) => reporter?.then((sentry) => sentry?.report(error));
