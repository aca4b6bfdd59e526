import { createHmac, randomInt } from 'node:crypto';
import { RESET_CODE_DIGITS, RESET_CODE_MINUTES } from '@expert-market/domain/signIn';
import { emailSubject, findBySubject } from '../accounts/index.js';

export const MAX_TRIES = 5;

const hashOf = (secrets, code) => createHmac('sha256', secrets.tokens).update(code).digest('hex');

/** A new code, in place of any earlier one. Null if no account signs in with that email. */
export async function issueResetCode({ db, secrets }, email) {
    const user = await findBySubject(db, emailSubject(email));
    if (!user) return null;
    const code = String(randomInt(10 ** RESET_CODE_DIGITS)).padStart(RESET_CODE_DIGITS, '0');
    const reset = {
        codeHash: hashOf(secrets, code),
        tries: 0,
        expiresAt: new Date(Date.now() + RESET_CODE_MINUTES * 60_000).toISOString(),
    };
    await db
        .insertInto('passwordResets')
        .values({ userId: user.id, ...reset })
        .onConflict((conflict) => conflict.column('userId').doUpdateSet(reset))
        .execute();
    return { userId: user.id, code: code.replace(/\d{4}(?=\d)/g, '$& ') };
}

/** Counts the try in the statement that reads the code, so that parallel guesses gain nothing. */
export async function tryResetCode(trx, secrets, userId, code) {
    const reset = await trx
        .updateTable('passwordResets')
        .set((eb) => ({ tries: eb('tries', '+', 1) }))
        .where('userId', '=', userId)
        .where('tries', '<', MAX_TRIES)
        .where('expiresAt', '>', new Date().toISOString())
        .returning('codeHash')
        .executeTakeFirst();
    return reset?.codeHash === hashOf(secrets, code);
}

export const dropResetCode = (trx, { userId }) =>
    trx.deleteFrom('passwordResets').where('userId', '=', userId).execute();
