import { transaction } from '../../platform/transaction.js';
import { clearCookies } from '../accounts/index.js';
import { deleteAccount, purgeDueAccounts } from './rules.js';

export default function deletionPlugin(api, ctx) {
    api.delete('/me', async ({ viewer }, reply) => {
        await transaction(ctx, (trx) => deleteAccount(ctx, trx, viewer.id));
        clearCookies(reply);
        return reply.code(204).send();
    });

    ctx.scheduler.add('purge-accounts', '17 * * * *', () => purgeDueAccounts(ctx));
}
