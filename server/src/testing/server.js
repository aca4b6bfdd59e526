import { after } from 'node:test';
import { buildApp } from '../app.js';
import { readConfig } from '../platform/config.js';
import { createClient, signUpAt } from './client.js';
import { createDataStore } from './dataStore.js';

export { NAIROBI, PASSWORD, assertRefused, eventually } from './client.js';

/** A real server in this process, on an empty store. It stops when the test or file ends. */
export async function startServer(settings = {}, overrides = {}) {
    const store = await createDataStore();
    const env = { RATE_LIMIT_FACTOR: '1000', LOG_LEVEL: 'error', ...store.settings, ...settings };
    const app = await buildApp({ ...readConfig(env), checksAnswers: true, ...overrides });
    const address = await app.listen({ host: '127.0.0.1', port: 0 });
    const sockets = [];
    after(async () => {
        sockets.forEach((socket) => socket.close());
        await app.close();
        await store.remove();
    });
    return {
        app,
        address,
        env,
        ctx: app.ctx,
        visitor: createClient(address, undefined, sockets),
        clientWith: (token) => createClient(address, token, sockets),
        signUp: (person) => signUpAt(address, person, sockets),
    };
}
