// What moderation and the end of an account do to chats.
import { countUnread, lockConversation, tell, updateMembers } from './rules.js';

export async function recountAfterModeration(ctx, trx, messageId) {
    const message = await trx
        .selectFrom('messages')
        .select('conversationId')
        .where('id', '=', messageId)
        .executeTakeFirst();
    if (!message) return;
    await lockConversation(ctx, trx, message.conversationId);
    const members = await updateMembers(trx, message)
        .set((eb) => ({ unreadCount: countUnread(eb, eb.ref('conversationMembers.readSeq')) }))
        .returning('userId')
        .execute();
    const memberIds = members.map((member) => member.userId);
    tell(trx, memberIds, 'conversation:changed', message);
}

export async function tellPartners(trx, { userId }) {
    const memberships = await trx
        .selectFrom('conversationMembers')
        .select(['conversationId', 'partnerId'])
        .where('userId', '=', userId)
        .execute();
    for (const { conversationId, partnerId } of memberships) {
        tell(trx, [partnerId], 'conversation:changed', { conversationId });
    }
}

/** Empty placeholders stay, so that the other person's side still reads in order. */
export async function eraseMessages(trx, { userId }) {
    await trx
        .updateTable('messages')
        .set({
            kind: 'text',
            body: null,
            mediaId: null,
            lat: null,
            lng: null,
            contextType: null,
            contextId: null,
            erasedAt: new Date().toISOString(),
        })
        .where('senderId', '=', userId)
        .execute();
    await tellPartners(trx, { userId });
}
