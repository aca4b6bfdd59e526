import { STATUS_CODES } from 'node:http';
import { STATUS_BY_CODE } from '@expert-market/domain/errors';

const SILENCE_LIMIT_MS = 120_000;
const LINGER_MS = 5000;

/** For what is not HTTP, or has an address and headers of more than Node's 16 KB. */
function refuseUnreadable(error, socket) {
    if (socket.writableEnded) return;
    if (!socket.writable || !error.code?.startsWith('HPE_')) {
        socket.destroy();
        return;
    }
    const code = error.code === 'HPE_HEADER_OVERFLOW' ? 'REQUEST_TOO_LARGE' : 'INVALID_INPUT';
    const status = STATUS_BY_CODE[code];
    const body = JSON.stringify({ code });
    const head = [
        `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
        'Content-Type: application/json',
        `Content-Length: ${body.length}`,
        'Connection: close',
    ];
    // Closing at once would reset a client that is still sending, before it had read the answer.
    socket.end(`${head.join('\r\n')}\r\n\r\n${body}`);
    setTimeout(() => socket.destroy(), LINGER_MS).unref();
}

/** Fastify's options for connections that send nonsense, or fall silent in mid-request. */
export const CONNECTION_RULES = {
    clientErrorHandler: refuseUnreadable,
    connectionTimeout: SILENCE_LIMIT_MS,
};
