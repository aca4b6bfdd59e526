import { id, idParams, listOf, pageQuery, timestamp } from '@expert-market/domain/fields';
import * as z from 'zod';
import { markChanged, transaction } from '../../platform/transaction.js';
import { block, listBlocked, removeBlocksOf, unblock } from './queries.js';

const blockedPerson = z.object({ id, displayName: z.string(), createdAt: timestamp });

export default function blocksPlugin(api, ctx) {
    const changeWith = (write) =>
        async function changeBlock({ viewer, params }, reply) {
            await transaction(ctx, async (trx) => {
                if (!(await write(trx, { blockerId: viewer.id, blockedId: params.id }))) return;
                markChanged(trx, viewer.id);
                markChanged(trx, params.id);
            });
            return reply.code(204).send();
        };

    api.put('/blocks/:id', { schema: { params: idParams } }, changeWith(block));
    api.delete('/blocks/:id', { schema: { params: idParams } }, changeWith(unblock));
    api.get(
        '/blocks',
        { schema: { querystring: pageQuery, response: { 200: listOf(blockedPerson) } } },
        ({ viewer, query }) => listBlocked(ctx.db, viewer.id, query.page),
    );

    ctx.events.on('account:purged', removeBlocksOf);
}
