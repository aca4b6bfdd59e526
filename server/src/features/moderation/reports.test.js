import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { liveFully } from '../../testing/fullLife.js';
import { fetchMedia } from '../../testing/media.js';
import { signUpModerator } from '../../testing/people.js';
import { NAIROBI, PASSWORD, assertRefused, eventually, startServer } from '../../testing/server.js';

const server = await startServer();
const moderator = await signUpModerator(server);

async function arrange() {
    const word = randomUUID();
    const owner = await server.signUp({ name: 'Amina', at: NAIROBI });
    const partner = await server.signUp({ name: 'Baraka', at: NAIROBI });
    return { word, owner, partner, profile: owner, ...(await liveFully(owner, partner, word)) };
}

const report = (person, targetType, { id }) =>
    person.post('/reports', { targetType, targetId: id, reason: 'spam' });
const decide = ({ id }, action, by = moderator) =>
    by.post(`/moderation/reports/${id}/decisions`, { action });
const findCase = async ({ id }, state = 'open', by = moderator) =>
    (await by.get('/moderation/reports', { state })).items.find((each) => each.id === id);

const LISTED_AT = {
    profile: () => '/boards/expertsGlobal',
    job: () => '/boards/jobsGlobal',
    item: () => '/boards/showcase',
    status: ({ owner }) => `/statuses?ownerId=${owner.id}`,
    message: ({ conversation }) => `/conversations/${conversation.id}/messages`,
};

for (const [type, listPath] of Object.entries(LISTED_AT)) {
    test(`a reported ${type} is shown to moderators, hidden and restored, on record`, async () => {
        const life = await arrange();
        const isListed = async () =>
            JSON.stringify(await life.partner.get(listPath(life))).includes(
                life[type].body ?? life.word,
            );
        const filed = await report(life.partner, type, life[type]);
        assert.ok((await findCase(filed)).content.text.includes(life.word));

        await decide(filed, 'hide');
        assert.equal(await isListed(), false);
        assert.equal(await findCase(filed), undefined);
        for (const { url } of (await findCase(filed, 'resolved')).content.media) {
            assert.equal((await fetchMedia(moderator, url)).status, 200);
        }

        await decide(filed, 'restore');
        assert.equal(await isListed(), true);
        const { decisions } = await findCase(filed, 'resolved');
        assert.deepEqual(
            decisions.map(({ action, moderator: { id } }) => `${action} ${id}`),
            [`hide ${moderator.id}`, `restore ${moderator.id}`],
        );
    });
}

test('only its recipient reports a message, which alone opens its file to moderators', async () => {
    const { owner, partner, message, photoMessage } = await arrange();
    const statusOfFile = async () => (await fetchMedia(moderator, photoMessage.mediaUrl)).status;
    await assertRefused(report(moderator, 'message', photoMessage), 'NOT_FOUND');
    await assertRefused(report(owner, 'message', photoMessage), 'NOT_YOURSELF');
    await partner.put(`/blocks/${owner.id}`);
    await report(partner, 'message', message);
    assert.equal(await statusOfFile(), 403);
    await report(partner, 'message', photoMessage);
    assert.equal(await statusOfFile(), 200);
});

test('one decision settles all reports of a thing, and reporting again reopens', async () => {
    const { owner, partner, job } = await arrange();
    const first = await report(partner, 'job', job);
    const second = await report(await server.signUp(), 'job', job);
    await decide(first, 'dismiss');
    assert.equal(await findCase(second), undefined);
    assert.equal((await report(partner, 'job', job)).id, first.id);
    await owner.delete(`/jobs/${job.id}`);
    assert.equal((await findCase(first)).content, null);
});

test('suspension signs out and hides a person until it is lifted', async () => {
    const { owner, partner, job } = await arrange();
    const logIn = () =>
        server.visitor.post('/auth/login', { email: owner.email, password: PASSWORD });
    const socket = await owner.connect();
    const filed = await report(partner, 'job', job);
    await decide(filed, 'suspend');
    await eventually(() => assert.ok(socket.disconnected));
    await assertRefused(logIn(), 'ACCOUNT_SUSPENDED');
    await assertRefused(partner.get(`/experts/${owner.id}`), 'NOT_FOUND');

    await decide(filed, 'reinstate');
    await assertRefused(owner.get('/me'), 'UNAUTHORIZED');
    assert.equal((await logIn()).user.id, owner.id);
    assert.equal((await partner.get(`/experts/${owner.id}`)).id, owner.id);
});

test('nobody decides their own case, or learns who reported them', async () => {
    const [person, colleague] = [await server.signUp(), await signUpModerator(server)];
    const against = await report(person, 'profile', colleague);
    const own = await report(colleague, 'profile', person);
    assert.equal(await findCase(against, 'open', colleague), undefined);
    assert.equal((await findCase(own, 'open', colleague)).isOwnCase, true);
    await assertRefused(decide(against, 'dismiss', colleague), 'OWN_CASE');
    await assertRefused(decide(own, 'hide', colleague), 'OWN_CASE');
});
