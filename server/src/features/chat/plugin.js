import { MAX_SEQ, newConversation, newMessage, receipt } from '@expert-market/domain/chat';
import { idParams, pageQuery, queryNumber } from '@expert-market/domain/fields';
import * as z from 'zod';
import { transaction } from '../../platform/transaction.js';
import { allowMediaAccess } from '../media/index.js';
import { conversationAnswer, conversationsAnswer, historyAnswer } from './answers.js';
import { isSharedWith, readConversations, readHistory } from './queries.js';
import { eraseMessages, recountAfterModeration, tellPartners } from './removals.js';
import { markDelivered, markRead, sendMessage, startConversation } from './rules.js';
import { relayTyping } from './typing.js';

const seq = queryNumber(z.int().min(0).max(MAX_SEQ)).optional();
const historyQuery = pageQuery
    .extend({ after: seq, before: seq })
    .refine(({ after, before }) => after === undefined || before === undefined, {
        path: ['before'],
        message: 'INVALID',
    });
const listQuery = pageQuery.extend({ undelivered: z.literal('true').optional() });

function addRoutes(api, ctx) {
    const startsPerAccount = ctx.rateLimit('conversations', 300, 3600);

    api.post(
        '/conversations',
        { schema: { body: newConversation, response: { 200: conversationAnswer } } },
        async ({ viewer, body }) => {
            await startsPerAccount.spend(viewer.id);
            return transaction(ctx, (trx) => startConversation(trx, viewer, body));
        },
    );

    api.get(
        '/conversations',
        { schema: { querystring: listQuery, response: { 200: conversationsAnswer } } },
        ({ viewer, query }) => readConversations(ctx.db, viewer, query),
    );

    api.get(
        '/conversations/:id/messages',
        {
            schema: {
                params: idParams,
                querystring: historyQuery,
                response: { 200: historyAnswer },
            },
        },
        ({ viewer, params, query }) => readHistory(ctx.db, viewer, params.id, query),
    );
}

export default function chatPlugin(api, ctx) {
    addRoutes(api, ctx);

    const writing =
        (rule) =>
        (payload, { viewer }) =>
            transaction(ctx, (trx) => rule(ctx, trx, viewer, payload));
    ctx.realtime.on('message:send', newMessage, writing(sendMessage));
    ctx.realtime.on('message:received', receipt, writing(markDelivered));
    ctx.realtime.on('conversation:read', receipt, writing(markRead));
    relayTyping(ctx);

    allowMediaAccess(ctx, 'chat', (viewer, media) => isSharedWith(ctx.db, viewer, media));
    ctx.events.on('account:deleted', tellPartners);
    ctx.events.on('account:purged', eraseMessages);
    ctx.events.on('content:moderated', async (trx, { targetType, targetId }) => {
        if (targetType === 'message') await recountAfterModeration(ctx, trx, targetId);
    });
}
