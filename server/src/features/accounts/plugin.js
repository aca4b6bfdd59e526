import { accountChanges } from '@expert-market/domain/accounts';
import { transaction } from '../../platform/transaction.js';
import { accountAnswer } from './answers.js';
import { addAuthRoutes } from './authRoutes.js';
import { readAccount } from './queries.js';
import { changeAccount, noteActivity } from './rules.js';

export default function accountsPlugin(api, ctx) {
    const response = { 200: accountAnswer };
    addAuthRoutes(api, ctx);

    api.get('/me', { schema: { response } }, ({ viewer }) => readAccount(ctx.db, viewer.id));

    api.patch('/me', { schema: { body: accountChanges, response } }, ({ viewer, body }) =>
        transaction(ctx, async (trx) => {
            await changeAccount(ctx, trx, viewer.id, body);
            return readAccount(trx, viewer.id);
        }),
    );

    // An open app always holds a socket, so this sees every visit at no cost to requests.
    ctx.realtime.io.on('connection', ({ viewer }) =>
        noteActivity(ctx, viewer).catch((err) => ctx.log.error({ err }, 'activity not saved')),
    );
}
