import assert from 'node:assert/strict';
import { test } from 'node:test';
import { signUpModerator } from '../../testing/people.js';
import { assertRefused, startServer } from '../../testing/server.js';

const server = await startServer();
const people = (count) => Promise.all(Array.from({ length: count }, () => server.signUp()));
const review = (author, { id }, stars) => author.post('/reviews', { revieweeId: id, stars });

async function ratingOf(person) {
    const { ratingAvg, ratingCount } = await person.get(`/profiles/${person.id}`);
    return [ratingAvg, ratingCount];
}

test('the average follows each create, edit and delete', async () => {
    const [expert, first, second, third] = await people(4);
    await review(first, expert, 4);
    await review(second, expert, 2);
    const { id } = await review(third, expert, 3);
    assert.deepEqual(await ratingOf(expert), [3, 3]);
    await third.patch(`/reviews/${id}`, { stars: 5 });
    assert.deepEqual(await ratingOf(expert), [3.67, 3]);
    await third.delete(`/reviews/${id}`);
    await second.delete('/me');
    assert.deepEqual(await ratingOf(expert), [4, 1]);
});

test('concurrent reviews are all counted, one a reviewer and none of oneself', async () => {
    const [expert, ...authors] = await people(11);
    await Promise.allSettled(
        [...authors, ...authors].map((author, index) => review(author, expert, 1 + (index % 5))),
    );
    assert.deepEqual(await ratingOf(expert), [3, 10]);
    await assertRefused(review(authors[0], expert, 5), 'ALREADY_REVIEWED');
    await assertRefused(review(expert, expert, 5), 'OWN_PROFILE');
});

test('a review outlasts a block, but leaves list and average once hidden', async () => {
    const [expert, author] = await people(2);
    const { id } = await review(author, expert, 1);
    const report = await expert.post('/reports', {
        targetType: 'review',
        targetId: id,
        reason: 'spam',
    });
    await expert.put(`/blocks/${author.id}`);
    assert.deepEqual(await ratingOf(expert), [1, 1]);

    const moderator = await signUpModerator(server);
    await moderator.post(`/moderation/reports/${report.id}/decisions`, { action: 'hide' });
    assert.deepEqual(await ratingOf(expert), [null, 0]);
    assert.deepEqual((await expert.get(`/profiles/${expert.id}/reviews`)).items, []);
    await assertRefused(author.delete(`/reviews/${id}`), 'FORBIDDEN');
});
