import { accessToken } from './auth';
import { exchange } from './http';

async function send({ idempotencyKey, headers, ...request }) {
    const attempt = (token) =>
        exchange({
            ...request,
            headers: {
                ...headers,
                Authorization: `Bearer ${token}`,
                'Idempotency-Key': idempotencyKey,
            },
        });
    const token = await accessToken();
    try {
        return await attempt(token);
    } catch (error) {
        if (error.code !== 'UNAUTHORIZED') throw error;
        return attempt(await accessToken(token));
    }
}

const withBody = (method) => (url, data, options) => send({ method, url, data, ...options });

/** Signed-in calls. `options` are those of axios, and `idempotencyKey`. */
export const client = {
    get: (url, params, options) => send({ url, params, ...options }),
    post: withBody('post'),
    put: withBody('put'),
    patch: withBody('patch'),
    delete: withBody('delete'),
};
