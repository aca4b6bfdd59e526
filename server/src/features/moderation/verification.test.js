import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fetchMedia } from '../../testing/media.js';
import { signUpModerator } from '../../testing/people.js';
import { NAIROBI, assertRefused, startServer } from '../../testing/server.js';
import { requestVerification } from '../../testing/verificationRequests.js';

const QUEUE = '/moderation/verification-requests';
const server = await startServer();
const moderator = await signUpModerator(server);

async function arrange() {
    const expert = await server.signUp({ at: NAIROBI, expertMode: true });
    return { expert, request: await requestVerification(expert) };
}

const decide = ({ id }, decision) => moderator.patch(`${QUEUE}/${id}`, decision);
const findCase = async ({ id }) =>
    (await moderator.get(QUEUE)).items.find((each) => each.id === id);
const hasBadge = async ({ id }) => (await moderator.get(`/experts/${id}`)).verified;

test('approval gives the badge, notifies the expert and is recorded, once', async () => {
    const { expert, request } = await arrange();
    const { url } = (await findCase(request)).document;
    assert.equal((await fetchMedia(moderator, url)).status, 200);
    assert.equal((await fetchMedia(await server.signUp(), url)).status, 403);

    await decide(request, { state: 'approved' });
    assert.equal(await hasBadge(expert), true);
    assert.equal((await expert.get('/notifications')).items[0].type, 'verification');
    assert.equal(await findCase(request), undefined);
    await assertRefused(decide(request, { state: 'rejected', reason: 'No' }), 'ALREADY_DECIDED');
    const record = server.ctx.db
        .selectFrom('decisions')
        .select(['moderatorId', 'action'])
        .where('targetId', '=', request.id);
    assert.deepEqual(await record.execute(), [{ moderatorId: moderator.id, action: 'approve' }]);
});

test('a rejection needs a reason and gives no badge', async () => {
    const { expert, request } = await arrange();
    await assertRefused(decide(request, { state: 'rejected', reason: ' ' }), 'INVALID_INPUT', {
        reason: 'REQUIRED',
    });
    await decide(request, { state: 'rejected', reason: 'The photo is blurred.' });
    assert.equal(await hasBadge(expert), false);
    assert.equal(await findCase(request), undefined);
});

test('a moderator cannot verify themselves', async () => {
    const request = await requestVerification(moderator);
    assert.equal(await findCase(request), undefined);
    await assertRefused(decide(request, { state: 'approved' }), 'OWN_CASE');
});
