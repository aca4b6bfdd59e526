import assert from 'node:assert/strict';
import { mkdtemp } from 'node:fs/promises';
import path from 'node:path';
import { createClient, signUpAt } from '../testing/client.js';
import { createDataStore } from '../testing/dataStore.js';
import { spawnServer } from '../testing/serverProcess.js';
import { openLink } from './link.js';

const LINKED_SETTINGS = { database: 'DATABASE_URL', redis: 'REDIS_URL', bucket: 'S3_ENDPOINT' };

/** A server process with its own disk, and its own breakable link to each service. */
async function createMachine(shared, args, cleanUps) {
    const settings = { ...shared, DATA_DIR: await mkdtemp(path.join(shared.DATA_DIR, 'disk-')) };
    const links = {};
    for (const [service, name] of Object.entries(LINKED_SETTINGS)) {
        const url = new URL(shared[name]);
        const { port } = url;
        links[service] = await openLink(() => [port]);
        url.port = links[service].port;
        settings[name] = url.href;
        cleanUps.push(links[service].close);
    }
    const sockets = [];
    const machine = {
        links,
        settings,
        /** Also after `stop`, and then on a new port. */
        start: async () => Object.assign(machine, await spawnServer(settings, args)),
        signUp: (person) => signUpAt(machine.address, person, sockets),
        /** The same person, or a visitor, talking to this server. */
        as: (person) => ({
            ...person,
            ...createClient(machine.address, person?.accessToken, sockets),
        }),
        assertRunning: () => assert.equal(machine.child.exitCode ?? machine.child.signalCode, null),
    };
    cleanUps.push(() => {
        sockets.forEach((socket) => socket.close());
        return machine.stop?.('SIGKILL');
    });
    return machine;
}

/** Two servers, started at the same moment on one empty store. They end with the test `t`. */
export async function startCluster(t, { settings, services, args } = {}) {
    const store = await createDataStore({ ...process.env, ...services });
    const cleanUps = [store.remove];
    t.after(async () => {
        for (const cleanUp of cleanUps.reverse()) await cleanUp();
    });
    const shared = { ...store.settings, ...settings };
    const a = await createMachine(shared, args, cleanUps);
    const b = await createMachine(shared, args, cleanUps);
    const starts = await Promise.allSettled([a.start(), b.start()]);
    starts.forEach(({ reason }) => assert.ifError(reason));
    return { a, b, settings: shared, onEnd: (cleanUp) => cleanUps.push(cleanUp) };
}
