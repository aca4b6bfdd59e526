// Counts are not taken by the queries that make the lists, so the two could drift apart.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startChat } from '../testing/chat.js';
import { applyTo, flagPerson, postJob } from '../testing/listings.js';
import { uploadPhoto } from '../testing/media.js';
import { startServer } from '../testing/server.js';

const { ctx, signUp } = await startServer();

const postStatus = async (person) =>
    person.post('/statuses', { mediaId: (await uploadPhoto(person, 'status')).id });

const FATES = {
    'stays listed': { befall() {}, isShown: true, isApplicant: true },
    'is blocked': { befall: (other, owner) => owner.put(`/blocks/${other.id}`) },
    blocks: { befall: (other, owner) => other.put(`/blocks/${owner.id}`) },
    'is suspended': { befall: (other) => flagPerson(ctx, other, 'suspendedAt') },
    'is hidden': { befall: (other) => flagPerson(ctx, other, 'hiddenAt') },
    leaves: { befall: (other) => other.delete('/me'), isApplicant: true },
    'blocks and leaves': {
        async befall(other, owner) {
            await other.put(`/blocks/${owner.id}`);
            await other.delete('/me');
        },
        isApplicant: true,
    },
};

for (const [fate, { befall, isShown = false, isApplicant = false }] of Object.entries(FATES)) {
    test(`every count equals its list when someone in it ${fate}`, async () => {
        const [owner, other] = [await signUp(), await signUp()];
        const [job, status] = [await postJob(owner), await postStatus(owner)];
        await applyTo(other, job);
        await other.post(`/statuses/${status.id}/view`);
        await postStatus(other);
        await startChat(owner, other);
        await befall(other, owner);

        const feed = await owner.get('/notifications');
        const applicants = await owner.get(`/jobs/${job.id}/applications`);
        const [shown, applied] = [Number(isShown), Number(isApplicant)];
        assert.deepEqual(
            {
                feed: [feed.items.length, feed.unreadCount],
                views: [
                    (await owner.get(`/statuses/${status.id}/views`)).items.length,
                    (await owner.get('/statuses')).items[0].viewCount,
                ],
                rings: (await owner.get('/statuses/rings')).items.length,
                applicants: [
                    applicants.items.length,
                    applicants.counts.submitted + applicants.counts.withdrawn,
                    (await owner.get(`/jobs/${job.id}`)).applicationCount,
                ],
            },
            {
                feed: [2 * shown, 2 * shown],
                views: [shown, shown],
                rings: shown,
                applicants: [applied, applied, applied],
            },
        );
    });
}
