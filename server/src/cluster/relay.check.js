// Who hears what over Redis, and when a gap is reported. Run by `npm run test:cluster`.
import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { test } from 'node:test';
import { createLogger } from '../platform/logger.js';
import { DEAD_AFTER_BEATS, openRelay } from '../platform/relay.js';
import { eventually } from '../testing/client.js';

const config = { REDIS_URL: process.env.TEST_REDIS_URL };

/** A relay, and the list of what it has heard. */
async function join(t, tokens) {
    const relay = await openRelay({ config, log: createLogger('silent'), secrets: { tokens } });
    t.after(relay.close);
    const heard = [];
    for (const kind of ['event', 'gap', 'beat']) relay.on(kind, () => heard.push(kind));
    return { ...relay, count: (kind) => heard.filter((each) => each === kind).length };
}

test('servers that join or leave in good order cause no gap', async (t) => {
    const secret = randomBytes(32);
    const [first, second, ...many] = await Promise.all(
        Array.from({ length: 2 * DEAD_AFTER_BEATS }, () => join(t, secret)),
    );
    second.send('event');
    await eventually(() => assert.ok(many.every((relay) => relay.count('event') === 1)));
    await Promise.all(many.map((relay) => relay.close()));

    const longEnough = first.count('beat') + DEAD_AFTER_BEATS + 3;
    await eventually(() => assert.ok(first.count('beat') > longEnough), Date.now() + 90_000);
    assert.deepEqual([first.count('gap'), second.count('gap')], [0, 0]);
});

test('two installations on one Redis do not hear each other', async (t) => {
    const secret = randomBytes(32);
    const [sender, peer] = [await join(t, secret), await join(t, secret)];
    const stranger = await join(t, randomBytes(32));
    sender.send('event');
    await eventually(() => assert.ok(peer.count('event') === 1 && peer.count('beat') > 1));
    assert.equal(stranger.count('event') + stranger.count('beat'), 0);
});
