import { markChanged, transaction } from '../../platform/transaction.js';
import { selectUnlisted } from '../../platform/visibility.js';
import { endSessions } from '../accounts/index.js';

// Long enough for moderators to read reported messages, and for the stored replies to other
// people's retries, which may quote this person, to expire.
export const PURGE_AFTER_DAYS = 7;

// With its subject freed, the same email or social identity can register again, empty.
const ANONYMOUS = {
    authSubject: null,
    email: null,
    passwordHash: null,
    displayName: '',
    photoId: null,
    language: 'en',
    locationMode: null,
    lat: null,
    lng: null,
    pinLat: null,
    pinLng: null,
    placeId: null,
    cityName: null,
    countryCode: null,
    isModerator: false,
    mutedNotifications: '[]',
};

const anonymize = (trx, userId, column) =>
    trx
        .updateTable('users')
        .set({ ...ANONYMOUS, [column]: new Date().toISOString() })
        .where('id', '=', userId)
        .execute();

export async function deleteAccount(ctx, trx, userId) {
    await anonymize(trx, userId, 'deletedAt');
    await endSessions(trx, userId);
    await ctx.events.emit('account:deleted', trx, { userId });
}

async function purgeAccount(ctx, trx, userId) {
    await ctx.events.emit('account:purged', trx, { userId });
    for (const table of ['profiles', 'sessions', 'idempotentResults']) {
        await trx.deleteFrom(table).where('userId', '=', userId).execute();
    }
    await anonymize(trx, userId, 'purgedAt');
    markChanged(trx, userId);
}

/** One transaction a person: whoever an interruption or a fault leaves is still due next time. */
export async function purgeDueAccounts(ctx) {
    const cutoff = new Date(Date.now() - PURGE_AFTER_DAYS * 24 * 60 * 60 * 1000).toISOString();
    const due = await selectUnlisted(ctx.db).where('deletedAt', '<=', cutoff).execute();
    for (const { id } of due) {
        await transaction(ctx, (trx) => purgeAccount(ctx, trx, id)).catch((err) =>
            ctx.log.error({ err, userId: id }, 'account not purged'),
        );
    }
}
