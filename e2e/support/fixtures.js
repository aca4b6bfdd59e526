import { test as base, expect } from '@playwright/test';
import { NAIROBI, PASSWORD, signUpAt } from '../../server/src/testing/client.js';
import { createDataStore } from '../../server/src/testing/dataStore.js';
import { spawnServer } from '../../server/src/testing/serverProcess.js';

export { NAIROBI, PASSWORD, expect };

export async function signInBrowser(context, { email }, language) {
    const response = await context.request.post('/api/auth/login', {
        data: { email, password: PASSWORD },
        headers: { 'x-token-store': 'cookie' },
    });
    const user = JSON.stringify((await response.json()).user);
    // Only once, so that signing out and reloading behave as they do for a person.
    await context.addInitScript(
        (stored) => {
            if (location.protocol !== 'http:' || localStorage.getItem('seeded')) return;
            Object.assign(localStorage, stored, { seeded: true });
        },
        { user, language },
    );
}

export const test = base.extend({
    /** Extra environment for the server: `test.use({ settings })`. */
    settings: [{}, { option: true }],

    /** The script that starts the server, if not `expert-market serve`. */
    script: [undefined, { option: true }],

    /** A real server on an empty store. `signUp` makes a person in Nairobi, with an API client. */
    async server({ settings, script }, use) {
        const store = await createDataStore();
        const env = { ...store.settings, SAMPLE_DIR: store.settings.DATA_DIR, ...settings };
        let running = await spawnServer(env, script && [script]);
        const { address, port } = running;
        const sockets = [];
        await use({
            address,
            env,
            signUp: (person) => signUpAt(address, { at: NAIROBI, ...person }, sockets),
            stop: (signal) => running.stop(signal),
            start: async () =>
                (running = await spawnServer({ ...env, PORT: port }, script && [script])),
        });
        sockets.forEach((socket) => socket.close());
        await running.stop('SIGKILL');
        await store.remove();
    },

    /** `open(person, options)` gives a phone-sized page, signed in unless `person` is null. */
    async open({ browser, server }, use) {
        const contexts = [];
        const crashes = [];
        await use(
            async (
                person,
                { path = '/', language = 'en', width = 390, height = 780, ...options } = {},
            ) => {
                const context = await browser.newContext({
                    baseURL: server.address,
                    viewport: { width, height },
                    locale: language,
                    ...options,
                });
                contexts.push(context);
                if (person) await signInBrowser(context, person, language);
                const page = await context.newPage();
                page.on('pageerror', (error) => crashes.push(error.stack ?? error.message));
                await page.goto(path);
                return page;
            },
        );
        await Promise.all(contexts.map((context) => context.close()));
        expect(crashes).toEqual([]);
    },
});
