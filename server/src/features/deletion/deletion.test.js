import assert from 'node:assert/strict';
import { test } from 'node:test';
import { say } from '../../testing/chat.js';
import { listStoredFiles } from '../../testing/dataStore.js';
import { liveFully } from '../../testing/fullLife.js';
import { isOnBoard } from '../../testing/listings.js';
import { NAIROBI, PASSWORD, assertRefused, eventually, startServer } from '../../testing/server.js';
import { issueResetCode } from '../passwords/index.js';
import { PURGE_AFTER_DAYS } from './rules.js';

const WORD = 'zanzibarite';
const HOME = { lat: -1.281234, lng: 36.811234 };
const DAY_MS = 24 * 60 * 60 * 1000;

// Rows that may still point at the placeholder: other people's chats, the blank jobs that their
// applications name, and the change log.
const POINTING_TABLES = ['jobs', 'changes', 'conversations', 'conversationMembers', 'messages'];

async function arrange() {
    const server = await startServer();
    const owner = await server.signUp({ name: `Amina ${WORD}`, at: HOME });
    const partner = await server.signUp({ name: 'Baraka', at: NAIROBI });
    return { ...server, owner, partner, ...(await liveFully(owner, partner, WORD)) };
}

async function tablesHolding({ db }, needles) {
    const found = [];
    for (const { name } of await db.introspection.getTables()) {
        const rows = JSON.stringify(await db.selectFrom(name).selectAll().execute());
        if (needles.some((needle) => rows.includes(needle))) found.push(name);
    }
    return found;
}

async function runJobsAfter(t, { scheduler }, days) {
    t.mock.timers.enable({ apis: ['Date'], now: Date.now() + days * DAY_MS });
    await scheduler.run('housekeeping');
    await scheduler.run('purge-accounts');
    t.mock.timers.reset();
}

test('deletion ends sign-ins and hides everything at once, and the email starts afresh', async () => {
    const { owner, partner, visitor, job, item, conversation } = await arrange();
    const socket = await owner.connect();
    await owner.delete('/me');

    await assertRefused(owner.get('/me'), 'UNAUTHORIZED');
    const { refreshToken, email } = owner;
    await assertRefused(visitor.post('/auth/refresh', { refreshToken }), 'UNAUTHORIZED');
    await eventually(() => assert.ok(socket.disconnected));
    await assertRefused(partner.get(`/experts/${owner.id}`), 'NOT_FOUND');
    await assertRefused(partner.get('/statuses', { ownerId: owner.id }), 'NOT_FOUND');
    assert.equal(await isOnBoard(partner, 'expertsGlobal', owner), false);
    assert.equal(await isOnBoard(partner, 'jobsGlobal', job), false);
    assert.equal(await isOnBoard(partner, 'showcase', item), false);
    const history = await partner.get(`/conversations/${conversation.id}/messages`);
    assert.equal(history.items[0].senderName, 'Deleted user');

    const { user } = await visitor.post('/auth/register', { email, password: PASSWORD });
    assert.notEqual(user.id, owner.id);
    assert.deepEqual([user.displayName, user.profile.titles], ['', []]);
});

test('a purge leaves nothing of the person but an anonymous placeholder', async (t) => {
    const { ctx, env, signUp, owner, partner, job, conversation } = await arrange();
    await say(await owner.connect(), conversation, { kind: 'location', ...HOME });
    await owner.put(`/blocks/${(await signUp()).id}`);
    await owner.post('/reports', { targetType: 'profile', targetId: partner.id, reason: WORD });
    await partner.post('/reports', { targetType: 'job', targetId: job.id, reason: 'spam' });
    await issueResetCode(ctx, owner.email);
    const { publicPoint } = await owner.get('/me');
    const traces = [WORD, owner.email, HOME.lat, HOME.lng, `:${publicPoint.lng},`].map(String);
    assert.ok((await tablesHolding(ctx, traces)).length > 10);
    assert.ok((await listStoredFiles(env)).length > 4);

    await owner.delete('/me');
    await runJobsAfter(t, ctx, PURGE_AFTER_DAYS + 1);

    assert.deepEqual(await tablesHolding(ctx, traces), []);
    assert.deepEqual(await listStoredFiles(env), []);
    const pointing = await tablesHolding(ctx, [owner.id]);
    assert.deepEqual(
        pointing.filter((name) => !POINTING_TABLES.includes(name)),
        ['users'],
    );
    const [row] = await ctx.db.selectFrom('users').selectAll().where('id', '=', owner.id).execute();
    assert.deepEqual(
        Object.keys(row).filter((column) => row[column]?.length || Number(row[column])),
        ['id', 'createdAt', 'language', 'deletedAt', 'purgedAt'],
    );
    assert.equal((await partner.get('/conversations')).items[0].id, conversation.id);
    assert.equal((await partner.get('/me/applications')).items[0].job.state, 'removed');
});

test('a purge waits for its day, and an interrupted one is finished by the next run', async (t) => {
    const { ctx, owner } = await arrange();
    await owner.delete('/me');
    await runJobsAfter(t, ctx, PURGE_AFTER_DAYS - 1);
    assert.ok((await tablesHolding(ctx, [WORD])).includes('messages'));

    const interruption = t.mock.fn(
        () => {},
        () => Promise.reject(new Error('interrupted')),
        { times: 1 },
    );
    t.mock.method(ctx.log, 'error', () => {});
    ctx.events.on('account:purged', interruption);
    await runJobsAfter(t, ctx, PURGE_AFTER_DAYS);
    assert.ok((await tablesHolding(ctx, [WORD])).includes('messages'));
    await runJobsAfter(t, ctx, PURGE_AFTER_DAYS);
    assert.deepEqual(await tablesHolding(ctx, [WORD]), []);
});
