const withoutQuery = (url) => url?.replace(/[?#].*/, '');

const scrubFrame = ({ filename, function: name, lineno, colno, in_app }) => ({
    filename: withoutQuery(filename),
    function: name,
    lineno,
    colno,
    in_app,
});

// An error's message is left out: it can quote anything that the code was handling.
const scrubException = ({ type, mechanism, stacktrace }) => ({
    type,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: stacktrace && { frames: stacktrace.frames?.map(scrubFrame) },
});

const KEPT = ['event_id', 'timestamp', 'platform', 'level', 'environment', 'release', 'debug_meta'];

/** Builds the report from a list of what may leave, so that a field new to Sentry stays behind. */
export const scrubEvent = (event) => ({
    ...Object.fromEntries(KEPT.map((field) => [field, event[field]])),
    exception: { values: event.exception?.values?.map(scrubException) },
    user: event.user?.id ? { id: event.user.id } : undefined,
    sdk: { settings: { infer_ip: 'never' } },
});
