import { id, idParams, listOf, pageQuery } from '@expert-market/domain/fields';
import { newStatus } from '@expert-market/domain/statuses';
import * as z from 'zod';
import { notFound } from '../../platform/errors.js';
import { createOnce, transaction } from '../../platform/transaction.js';
import { canSee } from '../../platform/visibility.js';
import { allowMediaAccess } from '../media/index.js';
import { ringAnswer, statusAnswer, viewAnswer } from './answers.js';
import { liveStatuses, readRings, readStatuses, readViews } from './queries.js';
import {
    postStatus,
    recordView,
    removeExpired,
    removeStatuses,
    removeViewsBy,
    requireOwnStatus,
} from './rules.js';

const wholeList = (items) => ({ items, nextPage: null });

function addRoutes(api, ctx) {
    const { db } = ctx;
    const params = idParams;

    api.post(
        '/statuses',
        { schema: { body: newStatus, response: { 201: statusAnswer } } },
        async (request, reply) => {
            const post = (trx) => postStatus(ctx, trx, request.viewer, request.body);
            const status = await createOnce(ctx, request, post);
            return reply.code(201).send(status);
        },
    );

    const ownerQuery = z.object({ ownerId: id.optional() });
    api.get(
        '/statuses',
        { schema: { querystring: ownerQuery, response: { 200: listOf(statusAnswer) } } },
        async ({ viewer, query: { ownerId = viewer.id } }) => {
            if (!(await canSee(db, viewer, ownerId))) throw notFound();
            return wholeList(await readStatuses(db, viewer, { ownerId }));
        },
    );

    api.get(
        '/statuses/rings',
        { schema: { response: { 200: listOf(ringAnswer) } } },
        async ({ viewer }) => wholeList(await readRings(db, viewer)),
    );

    api.delete('/statuses/:id', { schema: { params } }, async (request, reply) => {
        await requireOwnStatus(db, request.viewer, request.params.id);
        await transaction(ctx, (trx) => removeStatuses(trx, 'id', '=', request.params.id));
        return reply.code(204).send();
    });

    api.post('/statuses/:id/view', { schema: { params } }, async (request, reply) => {
        await recordView(ctx, request.viewer, request.params.id);
        return reply.code(204).send();
    });

    api.get(
        '/statuses/:id/views',
        { schema: { params, querystring: pageQuery, response: { 200: listOf(viewAnswer) } } },
        async (request) => {
            await requireOwnStatus(db, request.viewer, request.params.id);
            return readViews(db, request.viewer, request.params.id, request.query.page);
        },
    );
}

export default function statusesPlugin(api, ctx) {
    addRoutes(api, ctx);

    allowMediaAccess(ctx, 'status', async (viewer, media) => {
        const status = liveStatuses(ctx.db, viewer)
            .select('mediaId')
            .where('mediaId', '=', media.id);
        return (await status.executeTakeFirst()) !== undefined;
    });
    ctx.scheduler.add('expire-statuses', '* * * * *', () => removeExpired(ctx));
    ctx.events.on('account:deleted', (trx, { userId }) =>
        removeStatuses(trx, 'ownerId', '=', userId),
    );
    ctx.events.on('account:purged', removeViewsBy);
}
