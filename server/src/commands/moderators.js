import { OperatorError } from '../platform/config.js';
import { markChanged, transaction } from '../platform/transaction.js';
import { withData } from './withData.js';

const selectAccounts = (db) =>
    db
        .selectFrom('users')
        .select(['id', 'email', 'displayName', 'createdAt'])
        .where('deletedAt', 'is', null)
        .orderBy('createdAt');

// A name is its owner's text, and must not be able to send codes to the operator's terminal.
const describe = ({ id, email, displayName }) =>
    `${email ?? 'no email'} (${displayName || 'no name yet'}, ${id})`.replace(/\p{C}/gu, '');

async function findAccount(db, typed) {
    const name = typed.trim().toLowerCase();
    const accounts = await selectAccounts(db)
        .where((eb) => eb.or({ email: name, id: name }))
        .execute();
    if (accounts.length === 1) return accounts[0];
    throw new OperatorError(
        accounts.length === 0
            ? `No account has the email ${name}. They must sign up first. Check DATA_DIR or DATABASE_URL too.`
            : `Several accounts have that email. Give the id of one:\n${accounts.map(describe).join('\n')}`,
    );
}

const setModerator = (typed, isModerator) =>
    withData((data) =>
        transaction(data, async (trx) => {
            const account = await findAccount(trx, typed);
            await trx
                .updateTable('users')
                .set({ isModerator })
                .where('id', '=', account.id)
                .execute();
            markChanged(trx, account.id);
            return `${describe(account)} is ${isModerator ? 'a' : 'not a'} moderator.`;
        }),
    );

export const addModerator = (email) => setModerator(email, true);
export const removeModerator = (email) => setModerator(email, false);

export const listModerators = () =>
    withData(async ({ db }) => {
        const moderators = await selectAccounts(db).where('isModerator', '=', true).execute();
        return moderators.map(describe).join('\n') || 'There are no moderators.';
    });
