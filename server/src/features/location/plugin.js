import { locationChoice } from '@expert-market/domain/location';
import { transaction } from '../../platform/transaction.js';
import { accountAnswer, readAccount } from '../accounts/index.js';
import { redrawPin, setLocation } from './rules.js';

export default function locationPlugin(api, ctx) {
    api.put(
        '/me/location',
        { schema: { body: locationChoice, response: { 200: accountAnswer } } },
        ({ viewer, body }) =>
            transaction(ctx, async (trx) => {
                await setLocation(ctx, trx, viewer.id, body);
                return readAccount(trx, viewer.id);
            }),
    );

    ctx.events.on('profile:edited', async (trx, { userId, before, after }) => {
        if (before.exactPin !== after.exactPin) await redrawPin(ctx, trx, userId);
    });
}
