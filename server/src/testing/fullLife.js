import { say, startChat } from './chat.js';
import { applyTo, postItem, postJob } from './listings.js';
import { uploadDocument, uploadPhoto } from './media.js';

/**
 * Has `owner` make one of everything, with `partner` on the other side where it takes two.
 * Every text of the owner's holds `word`.
 */
export async function liveFully(owner, partner, word) {
    const photoId = async (purpose) => (await uploadPhoto(owner, purpose)).id;
    const words = { title: `A ${word}`, description: `More ${word}` };
    await owner.patch('/me', { photoId: await photoId('avatar') });
    await owner.patch('/me/profile', { titles: [word], bio: word, globalVisible: true });
    await owner.put('/me/expert-mode', { on: true });
    await owner.post('/devices', { token: `${word}-${owner.id}`, platform: 'web' });

    await owner.put('/me/services', { items: [{ name: word, priceUnit: 'negotiable' }] });
    await owner.put('/me/credentials', { items: [{ title: word, issuer: word }] });
    await owner.put('/me/portfolio', {
        items: [{ mediaId: await photoId('portfolio'), caption: word }],
    });
    const review = await owner.post('/reviews', { revieweeId: partner.id, stars: 4, text: word });
    await partner.post('/reviews', { revieweeId: owner.id, stars: 5 });

    const job = await postJob(owner, words);
    const item = await postItem(owner, words);
    const application = await partner.post(
        `/jobs/${job.id}/applications`,
        { note: 'I can help.' },
        { 'idempotency-key': job.id },
    );
    await owner.patch(`/applications/${application.id}`, { state: 'shortlisted' });
    const attachmentId = (await uploadDocument(owner, 'application')).id;
    await applyTo(owner, await postJob(partner), { note: word, attachmentId });

    const status = await owner.post(
        '/statuses',
        { mediaId: await photoId('status'), caption: word },
        { 'idempotency-key': job.id },
    );
    await partner.post(`/statuses/${status.id}/view`);

    const inquiry = { contextType: 'showcase', contextId: item.id };
    const conversation = await startChat(partner, owner, inquiry);
    await say(await partner.connect(), conversation, { body: 'Is it for sale?', ...inquiry });
    const socket = await owner.connect();
    const message = await say(socket, conversation, `Yes, the ${word}`);
    const photoMessage = await say(socket, conversation, {
        kind: 'photo',
        mediaId: await photoId('chat'),
    });
    const [notification] = (await owner.get('/notifications')).items;

    return {
        review,
        job,
        item,
        application,
        status,
        conversation,
        message,
        photoMessage,
        notification,
    };
}
