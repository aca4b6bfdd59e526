import pino from 'pino';

/** Addresses hold coordinates and a database error quotes its row, so neither is logged whole. */
export const createLogger = (level, destination) =>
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
