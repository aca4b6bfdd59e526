import pino from 'pino';

const MAX_UNWRITTEN_BYTES = 1024 * 1024;

/** Standard output. While it cannot be written, as on a full disk, lines wait up to a limit. */
function openOutput() {
    const output = pino.destination({ maxLength: MAX_UNWRITTEN_BYTES });
    output.on('error', () => {});
    // Only a write that fits under the limit tries the waiting lines again.
    output.on('drop', () => output.write(''));
    return output;
}

/** Addresses hold coordinates and a database error quotes its row, so neither is logged whole. */
export const createLogger = (level, destination = openOutput()) =>
    pino(
        {
            level,
            serializers: {
                req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
                err: (error) => ({ type: error.name, code: error.code, stack: error.stack }),
            },
        },
        destination,
    );
