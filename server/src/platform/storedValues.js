import { randomBytes } from 'node:crypto';

export async function readStoredValue(db, key) {
    const query = db.selectFrom('storedValues').select('json').where('key', '=', key);
    return (await query.executeTakeFirst())?.json;
}

export function writeStoredValue(db, key, value) {
    const json = JSON.stringify(value);
    return db
        .insertInto('storedValues')
        .values({ key, json })
        .onConflict((conflict) => conflict.column('key').doUpdateSet({ json }))
        .execute();
}

/** A random key, made on first use and shared by every server on this database. */
export async function loadSecret(db, name) {
    const key = `secret:${name}`;
    await db
        .insertInto('storedValues')
        .values({ key, json: JSON.stringify(randomBytes(32).toString('hex')) })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    return Buffer.from(await readStoredValue(db, key), 'hex');
}
