import { Refusal, STATUS_BY_CODE } from '@expert-market/domain/errors';
import { isOutage } from './outages.js';

// The last is PostgreSQL's.
const DISK_FULL = new Set(['ENOSPC', 'EDQUOT', 'SQLITE_FULL', 'SQLITE_IOERR_SHMSIZE', '53100']);

export const isDiskFull = (error) => DISK_FULL.has(error.cause?.code ?? error.code);

function codeOf(error) {
    if (error.statusCode === 413) return 'REQUEST_TOO_LARGE';
    if (error.statusCode === 404) return 'NOT_FOUND';
    if (error.statusCode >= 400 && error.statusCode < 500) return 'INVALID_INPUT';
    if (isDiskFull(error)) return 'STORAGE_FULL';
    return isOutage(error) ? 'SERVER_UNAVAILABLE' : 'SERVER_ERROR';
}

/** What a client is told of any failure, over HTTP or a socket. Faults of ours are logged. */
export function describeFailure(error, log) {
    if (error instanceof Refusal) return { code: error.code, fields: error.fields };
    const code = codeOf(error);
    if (STATUS_BY_CODE[code] >= 500) log.error({ err: error }, 'request failed');
    return { code };
}

export function replyWithFailure(error, request, reply) {
    const failure = describeFailure(error, request.log);
    if (error.retryAfterSeconds) reply.header('retry-after', error.retryAfterSeconds);
    reply.code(STATUS_BY_CODE[failure.code]).type('application/json').send(JSON.stringify(failure));
}

/** For `executeTakeFirstOrThrow(notFound)`. */
export const notFound = () => new Refusal('NOT_FOUND');
