import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { startIdentityProvider } from '../testing/identityProvider.js';
import { startMailServer } from '../testing/mailServer.js';
import { badHeaders } from './badValues.js';
import { DEPTH, randomFor } from './effort.js';
import { routesOf } from './operations.js';
import { faultOf, startWatchedServer } from './outcomes.js';
import { SIGN_IN } from './scene.js';
import { Trial } from './trial.js';
import { thingOf, validInput } from './validInput.js';
import { sendRequest } from './wire.js';

const identities = await startIdentityProvider();
const mail = await startMailServer();
after(() => Promise.all([identities.stop(), mail.stop()]));
const server = await startWatchedServer({
    OIDC_PROVIDERS: SIGN_IN.provider,
    ...identities.settingsAs(SIGN_IN.provider.toUpperCase()),
    ...mail.settings,
});

const routes = routesOf(await server.visitor.get('/openapi.json'));
const reads = routes.filter(({ method, path }) => method === 'GET' && !/auth|openapi/.test(path));
const send = (route, person, input) => sendRequest(server.address, route, person, input);

/** An odd value that was stored must not break what shows it. */
const readBack = (random) => async (scene, role, faults) => {
    const possible = reads.filter((route) => !thingOf(route) || scene.has(thingOf(route)));
    for (const route of random.some(possible, DEPTH)) {
        const input = await validInput(route, { scene, role, random });
        const fault = faultOf(await send(route, await scene.get(role), input));
        if (fault) faults.push(`${fault} from a later ${route.name}`);
    }
};

describe('bad input is taken or clearly refused', { concurrency: 4 }, () => {
    for (const route of routes) {
        test(route.name, async () => {
            const afterWrite = readBack(randomFor(`after ${route.name}`));
            const trial = new Trial(server, route, { send, afterWrite });
            await trial.findRecipes();
            assert.deepEqual(trial.unreached, [], 'No valid call was found: see validInput.js');

            await trial.spoilEachField();
            for (const headers of badHeaders(trial.random)) {
                await trial.attempt(trial.recipes[0], (input) => ({ ...input, headers }));
            }
            await server.assertUnharmed(trial.faults);
        });
    }
});
