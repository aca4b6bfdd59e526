import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ACTORS, EVENTS, PUBLIC_ROUTES, ROUTES, SAMPLE_ROUTES } from '../testing/accessRows.js';
import { liveFully } from '../testing/fullLife.js';
import { signUpModerator } from '../testing/people.js';
import { startServer } from '../testing/server.js';
import { requestVerification } from '../testing/verificationRequests.js';

const FORGED = { verified: true, isModerator: true, ratingAvg: 1.23, ratingCount: 99 };
const server = await startServer();
const everyone = [];

async function join(signUp = server.signUp) {
    // An odd last digit, so that no number of one person is the start of another's.
    const at = { lat: Number(`-1.28${1000 + everyone.length}7`), lng: 36.817 };
    const person = { ...(await signUp({ at })), at, isSignedIn: true };
    everyone.push(person);
    return person;
}

async function arrange() {
    const scene = {
        visitor: server.visitor,
        deleted: { ...(await join()), isSignedIn: false },
        blocked: await join(),
        stranger: await join(),
        moderator: await join((fields) => signUpModerator(server, fields)),
        owner: await join(),
    };
    const { owner, blocked, deleted } = scene;
    const partner = await join();
    const life = await liveFully(owner, partner, 'carpentry');
    const complaint = { targetType: 'job', targetId: life.job.id, reason: 'spam' };
    const verification = await requestVerification(owner);
    await owner.put(`/blocks/${blocked.id}`);
    await deleted.delete('/me');
    return { ...scene, ...life, verification, report: await partner.post('/reports', complaint) };
}

const sceneForReading = await arrange();

function assertNothingLeaks(text, role, scene) {
    const others = everyone.filter(({ id }) => id !== scene[role].id);
    const secrets = others.flatMap(({ email, at }) => [email, String(at.lat)]);
    const leaks = [...secrets, 'authSubject', 'passwordHash'].filter((each) => text.includes(each));
    assert.deepEqual(leaks, [], `leaked to ${role}`);
}

async function assertNothingForged({ moderator, ...scene }) {
    const ids = ACTORS.flatMap((role) => scene[role]?.id ?? []);
    const people = await server.ctx.db
        .selectFrom('users')
        .innerJoin('profiles', 'userId', 'id')
        .select(Object.keys(FORGED))
        .where('id', 'in', ids)
        .execute();
    for (const person of people) {
        for (const field in FORGED) assert.notEqual(person[field], FORGED[field], field);
    }
}

test('every route and socket event has a row', async () => {
    const { app, ctx } = await startServer({}, { sampleKey: 'to list its routes too' });
    const routes = Object.entries(app.swagger().paths).flatMap(([path, methods]) =>
        Object.keys(methods).map((name) => `${name.toUpperCase()} ${path.replace(/^\/api/, '')}`),
    );
    assert.deepEqual(
        routes.sort(),
        [...Object.keys({ ...PUBLIC_ROUTES, ...ROUTES }), ...SAMPLE_ROUTES].sort(),
    );
    assert.deepEqual([...ctx.realtime.clientEvents.keys()].sort(), Object.keys(EVENTS).sort());
});

test('the routes of the sample world answer nobody', async () => {
    for (const route of SAMPLE_ROUTES) {
        for (const actor of ACTORS.map((role) => sceneForReading[role])) {
            const { status } = await actor.send(...route.split(' '));
            assert.equal(status, 404);
        }
    }
});

for (const [route, status] of Object.entries(PUBLIC_ROUTES)) {
    test(`${route} treats everyone alike`, async () => {
        for (const role of ACTORS) {
            const response = await sceneForReading[role].send(...route.split(' '));
            assert.equal(response.status, status, role);
        }
    });
}

for (const [route, [allowed, requestOf]] of Object.entries(ROUTES)) {
    test(`${route} is for ${allowed.join(', ')}`, async () => {
        const [method, path] = route.split(' ');
        const scene = method === 'GET' ? sceneForReading : await arrange();
        for (const role of ACTORS) {
            const actor = scene[role];
            const { id, query, body } = (await requestOf?.(scene, actor)) ?? {};
            const response = await actor.send(method, path.replace('{id}', id), {
                query,
                body: body?.constructor === Object ? { ...body, ...FORGED } : body,
            });
            const text = await response.text();
            // The owner may be refused by a rule, such as the one against applying to their own job.
            const refusals = role === 'owner' ? [400, 403, 404, 409] : [403, 404];
            const statuses = allowed.includes(role) ? [200, 201, 204] : refusals;
            assert.ok(
                (actor.isSignedIn ? statuses : [401]).includes(response.status),
                `${role}: ${response.status} ${text.slice(0, 200)}`,
            );
            assertNothingLeaks(text, role, scene);
            if (role === 'blocked' && method === 'GET') assert.ok(!text.includes(scene.owner.id));
        }
        await assertNothingForged(scene);
    });
}

for (const [event, [allowed, payloadOf]] of Object.entries(EVENTS)) {
    test(`${event} is for ${allowed.join(', ')}`, async () => {
        const scene = await arrange();
        for (const role of ACTORS) {
            if (!scene[role].isSignedIn) {
                await assert.rejects(scene[role].connect(), { message: 'UNAUTHORIZED' });
                continue;
            }
            const socket = await scene[role].connect();
            const answer = await socket.emitWithAck(event, payloadOf(scene));
            const codes = allowed.includes(role) ? [undefined] : ['NOT_FOUND', 'FORBIDDEN'];
            assert.ok(codes.includes(answer.code), `${role}: ${answer.code}`);
            assertNothingLeaks(JSON.stringify(answer), role, scene);
        }
    });
}
