import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventsOf } from './operations.js';
import { startWatchedServer } from './outcomes.js';
import { Trial } from './trial.js';
import { sendEvent, toJson } from './wire.js';

const MAX_EVENT_BYTES = 64 * 1024;
const server = await startWatchedServer();
const sockets = new Map();

async function socketOf(person) {
    if (!sockets.get(person.id)?.connected) sockets.set(person.id, await person.connect());
    return sockets.get(person.id);
}

function isReadable(args) {
    try {
        JSON.parse(`[${args}]`);
        return Buffer.byteLength(args) < MAX_EVENT_BYTES;
    } catch {
        return false;
    }
}

const argsOf = ({ name }, { body }) => [name, body].flatMap((part) => toJson(part) ?? []).join(',');

async function send(event, person, input) {
    const args = argsOf(event, input);
    const outcome = await sendEvent(await socketOf(person), args);
    return outcome.isDropped && isReadable(args) ? { ...outcome, fault: 'dropped' } : outcome;
}

/** With no callback. Events are handled in order, so the answer to the next shows that it was. */
async function sendUnanswered(event, person, input) {
    const socket = await socketOf(person);
    const args = argsOf(event, input);
    if (isReadable(args)) socket.io.engine.write(`2[${args}]`);
    const { answer } = await sendEvent(socket, '"nothing"');
    return { answer, fault: answer?.code === 'NOT_FOUND' ? undefined : 'dropped' };
}

for (const event of eventsOf(server.ctx.realtime)) {
    test(`bad input to ${event.name} is taken or clearly refused`, async () => {
        const trial = new Trial(server, event, { send });
        await trial.findRecipes();
        assert.deepEqual(trial.unreached, [], 'No valid call was found: see validInput.js');
        await trial.spoilEachField();

        trial.send = sendUnanswered;
        await trial.attempt(trial.recipes[0]);
        await trial.spoilEachField();
        await server.assertUnharmed(trial.faults);
    });
}
