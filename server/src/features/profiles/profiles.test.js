import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fetchMedia, uploadPhoto } from '../../testing/media.js';
import { signUpModerator } from '../../testing/people.js';
import { NAIROBI, assertRefused, eventually, startServer } from '../../testing/server.js';
import { requestVerification } from '../../testing/verificationRequests.js';

const server = await startServer();
const moderator = await signUpModerator(server);
const LICENCE = { title: 'Class B licence', issuer: 'Energy board', year: 2019 };

const decide = ({ id }, decision) =>
    moderator.patch(`/moderation/verification-requests/${id}`, decision);

test('others read services and portfolio in order, priced in the local currency', async () => {
    const expert = await server.signUp({ at: NAIROBI });
    const names = ['Wiring', 'Alarms', 'Solar'];
    await expert.put('/me/services', {
        items: names.map((name) => ({ name, price: 0, priceUnit: 'day' })),
    });
    const photo = await uploadPhoto(expert, 'portfolio');
    await expert.put('/me/portfolio', { items: [{ mediaId: photo.id }] });

    const profile = await moderator.get(`/profiles/${expert.id}`);
    assert.deepEqual([profile.services.map(({ name }) => name), profile.currency], [names, 'KES']);
    assert.equal((await fetchMedia(moderator, profile.portfolio[0].mediaUrl)).status, 200);
    await expert.put('/me/portfolio', { items: [] });
    assert.equal((await fetchMedia(moderator, photo.url)).status, 404);
});

test('a profile names its town only once its owner chooses to be found', async () => {
    const person = await server.signUp({ at: NAIROBI });
    const town = async () => (await moderator.get(`/profiles/${person.id}`)).cityName;
    assert.equal(await town(), null);
    await person.put('/me/expert-mode', { on: true });
    assert.equal(await town(), 'Nairobi');
});

test('a price range is checked against what is already saved', async () => {
    const person = await server.signUp({ profile: { priceMax: 10 } });
    await assertRefused(person.patch('/me/profile', { priceMin: 11 }), 'INVALID_INPUT', {
        priceMin: 'MIN_ABOVE_MAX',
    });
    await assertRefused(person.patch('/me/profile', { currency: 'ZZZ' }), 'INVALID_INPUT', {
        currency: 'UNKNOWN_CURRENCY',
    });
});

test('one request is under review at a time, and a refusal gives its reason', async () => {
    const expert = await server.signUp();
    const request = await requestVerification(expert);
    await assertRefused(requestVerification(expert), 'ALREADY_UNDER_REVIEW');
    await decide(request, { state: 'rejected', reason: 'Blurred' });
    assert.equal((await expert.get('/me/verification-requests')).items[0].reason, 'Blurred');
    assert.equal((await requestVerification(expert)).state, 'pending');
});

test('a changed name or credential clears the badge, and saving the same does not', async () => {
    const expert = await server.signUp();
    const isVerified = async () => (await expert.get('/me')).profile.verified;
    await expert.put('/me/credentials', { items: [LICENCE] });
    for (const change of [
        () => expert.patch('/me', { displayName: 'Another name' }),
        () => expert.put('/me/credentials', { items: [{ ...LICENCE, year: 2020 }] }),
    ]) {
        await decide(await requestVerification(expert), { state: 'approved' });
        await expert.put('/me/credentials', { items: [LICENCE] });
        assert.equal(await isVerified(), true);
        await change();
        assert.equal(await isVerified(), false);
    }
});

test('name, photo and profile are saved by one call, whole or not at all', async () => {
    const person = await server.signUp({ name: 'Amina', profile: { bio: 'Old', priceMax: 10 } });
    const photo = await uploadPhoto(person, 'avatar');
    const changes = { displayName: 'Amina Otieno', photoId: photo.id, bio: 'New' };
    const save = (more) => person.patch('/me/profile', { ...changes, ...more });
    async function saved() {
        const { displayName, photoId, profile } = await person.get('/me');
        return { displayName, photoId, bio: profile.bio };
    }

    await assertRefused(save({ priceMin: 11 }), 'INVALID_INPUT');
    await assertRefused(save({ photoId: person.id }), 'MEDIA_NOT_FOUND');
    assert.deepEqual(await saved(), { displayName: 'Amina', photoId: null, bio: 'Old' });

    await decide(await requestVerification(person), { state: 'approved' });
    assert.equal((await save()).verified, false);
    await person.patch('/me/profile', { displayName: changes.displayName });
    assert.deepEqual(await saved(), changes);
});

test('last activity is published by the day', async () => {
    const person = await server.signUp();
    await server.ctx.db
        .updateTable('profiles')
        .set({ lastActiveAt: '2020-01-01T00:00:00.000Z' })
        .where('userId', '=', person.id)
        .execute();
    await person.patch('/me', { language: 'fr' });
    await person.connect();
    await eventually(async () => {
        const { lastActiveAt } = await moderator.get(`/profiles/${person.id}`);
        assert.equal(lastActiveAt, `${new Date().toISOString().slice(0, 10)}T00:00:00.000Z`);
    });
});
