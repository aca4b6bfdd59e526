// An attempt's id is first the `state` given to the provider, then the hash of the app's code.
import { createHash, randomBytes } from 'node:crypto';

const ATTEMPT_MS = 10 * 60_000;

const randomText = () => randomBytes(32).toString('base64url');
const sha256 = (text) => createHash('sha256').update(text).digest('base64url');
const cutoff = () => new Date(Date.now() - ATTEMPT_MS).toISOString();

const save = (db, attempt) => db.insertInto('socialSignIns').values(attempt).execute();

const take = (db, id, isIdentified) =>
    db
        .deleteFrom('socialSignIns')
        .where('id', '=', id)
        .where('subject', isIdentified ? 'is not' : 'is', null)
        .where('createdAt', '>', cutoff())
        .returningAll()
        .executeTakeFirst();

export async function beginAttempt(db, fields) {
    const attempt = {
        id: randomText(),
        nonce: randomText(),
        codeVerifier: randomText(),
        createdAt: new Date().toISOString(),
        ...fields,
    };
    await save(db, attempt);
    return attempt;
}

export const takeAttempt = (db, state) => take(db, state, false);

export async function issueCode(db, attempt, identity) {
    const code = randomText();
    await save(db, { ...attempt, ...identity, id: sha256(code) });
    return code;
}

/** The attempt, once only, and only for the app that began it (PKCE). */
export async function redeemCode(db, { provider, code, codeVerifier }) {
    const attempt = await take(db, sha256(code), true);
    const isGenuine =
        attempt?.provider === provider && attempt.appChallenge === sha256(codeVerifier);
    return isGenuine ? attempt : null;
}

export const sweepAttempts = (db) =>
    db.deleteFrom('socialSignIns').where('createdAt', '<=', cutoff()).execute();
