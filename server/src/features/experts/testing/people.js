import { randomUUID } from 'node:crypto';
import { markChanged, transaction } from '../../../platform/transaction.js';

/** Writes that other features make, cut down to what the index sees: a row and a log entry. */
export function directWrites(ctx) {
    const write = (ids, query) =>
        transaction(ctx, async (trx) => {
            await query(trx).execute();
            ids.forEach((id) => markChanged(trx, id));
        });
    const now = () => new Date().toISOString();
    return {
        setUser: (id, values) =>
            write([id], (trx) => trx.updateTable('users').set(values).where('id', '=', id)),
        setProfile: (id, values) =>
            write([id], (trx) => trx.updateTable('profiles').set(values).where('userId', '=', id)),
        addService: (profileId, name) =>
            write([profileId], (trx) =>
                trx.insertInto('services').values({
                    id: randomUUID(),
                    createdAt: now(),
                    profileId,
                    name,
                    priceUnit: 'fixed',
                }),
            ),
        block: (blockerId, blockedId) =>
            write([blockerId, blockedId], (trx) =>
                trx
                    .insertInto('blocks')
                    .values({ blockerId, blockedId, createdAt: now() })
                    .onConflict((conflict) => conflict.doNothing()),
            ),
        unblock: (blockerId, blockedId) =>
            write([blockerId, blockedId], (trx) =>
                trx.deleteFrom('blocks').where((eb) => eb.and({ blockerId, blockedId })),
            ),
    };
}

let lastArea = 0;

/** A patch of the world that no other test of this process uses, and a query that shows it. */
export function freshArea() {
    const centre = { lat: 10, lng: -170 + 5 * lastArea++ };
    const bbox = [centre.lng - 0.1, centre.lat - 0.1, centre.lng + 0.1, centre.lat + 0.1];
    return {
        centre,
        view: { bbox: bbox.join(), zoom: '13' },
        north: (km) => ({ ...centre, lat: centre.lat + km / 111.195 }),
    };
}
