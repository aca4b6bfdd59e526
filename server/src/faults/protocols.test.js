// Input that is wrong below the level of any schema.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { assertRefused, eventually } from '../testing/client.js';
import { startWatchedServer } from './outcomes.js';
import { sendEvent } from './wire.js';

const server = await startWatchedServer();
const person = await server.signUp();

const open = ({ address }) => connect(new URL(address).port, '127.0.0.1');
const head = (line, ...headers) => [line, 'Host: localhost', ...headers, '', ''].join('\r\n');
const logIn = (...headers) =>
    head('POST /api/auth/login HTTP/1.1', 'Content-Type: application/json', ...headers);

const UNREADABLE = {
    'not HTTP': ['\x16\x03\x01 hello\r\n\r\n', 'INVALID_INPUT'],
    'an unknown method': [head('FETCH /api/health HTTP/1.1'), 'INVALID_INPUT'],
    'NUL in a header': [head('GET /api/health HTTP/1.1', 'Cookie: a\0b'), 'INVALID_INPUT'],
    'a length that is no number': [logIn('Content-Length: some'), 'INVALID_INPUT'],
    'a broken chunk': [`${logIn('Transfer-Encoding: chunked')}zz\r\n`, 'INVALID_INPUT'],
    'a huge address': [head(`GET /api/${'x'.repeat(1e6)} HTTP/1.1`), 'REQUEST_TOO_LARGE'],
    'a huge length': [logIn(`Content-Length: ${1e15}`), 'REQUEST_TOO_LARGE'],
};

for (const [what, [bytes, code]] of Object.entries(UNREADABLE)) {
    test(`${what} is refused with ${code}`, async () => {
        const connection = open(server);
        connection.write(bytes);
        const answer = await text(connection);
        assert.match(answer, /^connection: close/im);
        assert.deepEqual(JSON.parse(answer.split('\r\n\r\n')[1]), { code });
        await server.assertUnharmed();
    });
}

test('a request that falls silent halfway is ended', async () => {
    const impatient = await startWatchedServer();
    assert.equal(impatient.app.server.timeout, 120_000);
    impatient.app.server.timeout = 100;
    const connection = open(impatient).resume();
    connection.write(`${logIn('Content-Length: 100')}{"email":`);
    await once(connection, 'close');
    await impatient.assertUnharmed();
});

test('a body far over the limit is refused by name', async () => {
    for (const megabytes of [1, 5, 20]) {
        const displayName = 'x'.repeat(megabytes * 1e6);
        await assertRefused(person.patch('/me', { displayName }), 'REQUEST_TOO_LARGE');
    }
});

test('a socket with a token of any wrong kind is refused', async () => {
    for (const token of [undefined, null, 7, true, '', '\0', '..', [], { toString: 1 }]) {
        await assert.rejects(server.clientWith(token).connect(), { message: 'UNAUTHORIZED' });
    }
    await server.assertUnharmed();
});

test('an event of an unknown name is not found', async () => {
    const socket = await person.connect();
    for (const name of ['""', '7', '"error"', '"__proto__"', '"constructor"', '"\\u0000"']) {
        assert.deepEqual(await sendEvent(socket, name), { answer: { code: 'NOT_FOUND' } }, name);
    }
    await server.assertUnharmed();
});

test('bytes in place of a payload are refused', async () => {
    const socket = await person.connect();
    for (const payload of [Buffer.from('hello'), { bbox: Buffer.from('0,0,1,1') }]) {
        assert.equal((await socket.emitWithAck('map:watch', payload)).code, 'INVALID_INPUT');
    }
});

const BROKEN_PACKETS = [
    ...['9', '2', '2{}', '2[]', '2[{}]', '2["disconnect"]', '2["map:watch"', '0', '4{}'],
    ...['2/nowhere,["map:unwatch"]', '5x-[]', '51-["map:watch",{"_placeholder":true,"num":9}]'],
    `2["map:watch","${'x'.repeat(100_000)}"]`,
];

test('a broken packet ends its own link and no other', async () => {
    const bystander = await person.connect();
    for (const packet of BROKEN_PACKETS) {
        const socket = await person.connect();
        socket.io.engine.write(packet);
        // Stray bytes, or the attachment that the packet announced.
        socket.io.engine.write(Buffer.from('bytes'));
        await eventually(() => assert.ok(socket.disconnected, packet));
    }
    assert.deepEqual(await bystander.emitWithAck('map:unwatch'), {});
    await server.assertUnharmed();
});

test('a socket that never reads is dropped before its events pile up', async () => {
    const sleeper = await server.signUp();
    const socket = await sleeper.connect();
    const { conn } = server.ctx.realtime.io.sockets.sockets.get(socket.id);
    const ended = once(conn, 'close');
    const { ws } = socket.io.engine.transport;
    ws.pause();
    for (let sent = 0; sent < 10_000 && conn.readyState === 'open'; sent++) {
        server.ctx.realtime.emitTo(sleeper.id, 'filler', 'x'.repeat(10_000));
        await nextTurn();
    }
    assert.equal((await ended)[0], 'forced close');
    ws.terminate();
    await server.assertUnharmed();
});
