import { idParams as params, listOf, pageQuery } from '@expert-market/domain/fields';
import { itemChanges, newItem } from '@expert-market/domain/showcase';
import { createOnce, transaction } from '../../platform/transaction.js';
import { allowMediaAccess } from '../media/index.js';
import { itemAnswer } from './answers.js';
import { isPhotoShownTo, readItem, readOwnItems } from './queries.js';
import { changeItem, deleteItem, markItemChanged, postItem, removeItems } from './rules.js';

function addRoutes(api, ctx) {
    const response = { 200: itemAnswer };

    api.post(
        '/showcase',
        { schema: { body: newItem, response: { 201: itemAnswer } } },
        async (request, reply) => {
            const post = (trx) => postItem(ctx, trx, request.viewer, request.body);
            return reply.code(201).send(await createOnce(ctx, request, post));
        },
    );

    api.get('/showcase/:id', { schema: { params, response } }, (request) =>
        readItem(ctx.db, request.viewer, request.params.id),
    );

    api.patch(
        '/showcase/:id',
        { schema: { params, body: itemChanges, response } },
        ({ viewer, params: { id }, body }) =>
            transaction(ctx, (trx) => changeItem(ctx, trx, viewer, id, body)),
    );

    api.delete('/showcase/:id', { schema: { params } }, async (request, reply) => {
        await transaction(ctx, (trx) => deleteItem(ctx, trx, request.viewer, request.params.id));
        return reply.code(204).send();
    });

    api.get(
        '/me/showcase',
        { schema: { querystring: pageQuery, response: { 200: listOf(itemAnswer) } } },
        ({ viewer, query }) => readOwnItems(ctx.db, viewer, query.page),
    );
}

export default function showcasePlugin(api, ctx) {
    addRoutes(api, ctx);

    allowMediaAccess(ctx, 'showcase', (viewer, media) => isPhotoShownTo(ctx.db, viewer, media));
    ctx.events.on('content:moderated', (trx, { targetType, targetId }) => {
        if (targetType === 'item') markItemChanged(trx, targetId);
    });
    for (const departure of ['account:deleted', 'account:purged']) {
        ctx.events.on(departure, (trx, { userId }) => removeItems(trx, { ownerId: userId }));
    }
}
