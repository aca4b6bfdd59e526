import { randomUUID } from 'node:crypto';
import { attachMedia } from '../features/media/index.js';
import { transaction } from '../platform/transaction.js';
import { uploadDocument } from './media.js';

/** Writes a pending request directly, for tests of what a moderator does with one. */
export async function addVerificationRequest(ctx, person) {
    const document = await uploadDocument(person, 'verification');
    const request = {
        id: randomUUID(),
        userId: person.id,
        documentId: document.id,
        state: 'pending',
        createdAt: new Date().toISOString(),
    };
    await transaction(ctx, async (trx) => {
        await attachMedia(trx, { ownerId: person.id, purpose: 'verification', ids: [document.id] });
        await trx.insertInto('verificationRequests').values(request).execute();
    });
    return request;
}
