const UNREACHABLE = new Set([
    ...['ECONNREFUSED', 'ECONNRESET', 'EPIPE', 'ETIMEDOUT'],
    ...['EHOSTUNREACH', 'ENETUNREACH', 'ENOTFOUND', 'EAI_AGAIN'],
    'SQLITE_BUSY',
    // PostgreSQL: stopping, crashed, starting, out of connections, and a standby not yet promoted.
    ...['57P01', '57P02', '57P03', '53300', '25006'],
]);

// The pg package gives these no code.
const LOST_CONNECTION = /^(Connection terminated|Client .* not queryable|timeout exceeded when)/;

/** Whether the database or the bucket is away, so that the same request may succeed later. */
export const isOutage = (error) =>
    UNREACHABLE.has(error.cause?.code ?? error.code) ||
    LOST_CONNECTION.test(error.message) ||
    error.$metadata?.httpStatusCode >= 500;
