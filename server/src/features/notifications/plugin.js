import { idParams, pageQuery } from '@expert-market/domain/fields';
import {
    deviceRegistration,
    notificationSettings,
    notificationType,
} from '@expert-market/domain/notifications';
import * as z from 'zod';
import { notFound } from '../../platform/errors.js';
import { transaction } from '../../platform/transaction.js';
import { feedAnswer, unreadAnswer } from './answers.js';
import { countUnread, readFeed } from './queries.js';
import { markNotificationsRead, registerDevice, removeNotificationsOf } from './rules.js';

function addFeedRoutes(api, ctx) {
    const response = { 200: unreadAnswer };

    async function markRead(viewer, match) {
        await transaction(ctx, (trx) =>
            markNotificationsRead(ctx, trx, { userId: viewer.id, ...match }),
        );
        return countUnread(ctx.db, viewer);
    }

    api.get(
        '/notifications',
        { schema: { querystring: pageQuery, response: { 200: feedAnswer } } },
        async ({ viewer, query }) => ({
            ...(await readFeed(ctx.db, viewer, query.page)),
            ...(await countUnread(ctx.db, viewer)),
        }),
    );

    api.get('/notifications/unread', { schema: { response } }, ({ viewer }) =>
        countUnread(ctx.db, viewer),
    );

    api.put('/notifications/read', { schema: { response } }, ({ viewer }) => markRead(viewer));

    api.put(
        '/notifications/:id/read',
        { schema: { params: idParams, response } },
        async ({ viewer, params }) => {
            await ctx.db
                .selectFrom('notifications')
                .select('id')
                .where((eb) => eb.and({ id: params.id, userId: viewer.id }))
                .executeTakeFirstOrThrow(notFound);
            return markRead(viewer, { id: params.id });
        },
    );
}

export default function notificationsPlugin(api, ctx) {
    addFeedRoutes(api, ctx);

    const settingsAnswer = z.object({ mutedNotifications: z.array(notificationType) });
    api.put(
        '/me/notification-settings',
        { schema: { body: notificationSettings, response: { 200: settingsAnswer } } },
        ({ viewer, body }) =>
            ctx.db
                .updateTable('users')
                .set({ mutedNotifications: JSON.stringify(body.muted) })
                .where('id', '=', viewer.id)
                .returning('mutedNotifications')
                .executeTakeFirstOrThrow(),
    );

    api.post(
        '/devices',
        { schema: { body: deviceRegistration, response: { 201: deviceRegistration } } },
        async ({ viewer, sessionId, body }, reply) => {
            await transaction(ctx, (trx) =>
                registerDevice(trx, { ...body, userId: viewer.id, sessionId }),
            );
            return reply.code(201).send(body);
        },
    );

    ctx.events.on('account:purged', removeNotificationsOf);
}
