import { markChanged } from '../../platform/transaction.js';
import { privateSubject } from '../../platform/viewers.js';
import { nearestPlace, requirePlace } from '../places/index.js';
import { publicPoint } from './publicPoint.js';

const PUBLIC_COLUMNS = ['locationMode', 'pinLat', 'pinLng', 'placeId'];

function readLocation(ctx, trx, userId) {
    const query = trx
        .selectFrom('users')
        .innerJoin('profiles', 'profiles.userId', 'users.id')
        .select([...PUBLIC_COLUMNS, 'lat', 'lng', 'exactPin'])
        .where('id', '=', userId);
    return ctx.dialect.lockRows(query).executeTakeFirstOrThrow();
}

function locate(ctx, userId, choice, exactPin) {
    const picked = choice.mode === 'manual' ? requirePlace(choice.placeId) : null;
    const { lat, lng } = picked ?? choice;
    const isExact = exactPin && !picked;
    const pin = isExact ? { lat, lng } : publicPoint(ctx.secrets.pins, userId, { lat, lng });
    // From the pin: a name that changed with the true point would give away where in the cell it is.
    const place = picked ?? nearestPlace(pin);
    return {
        locationMode: choice.mode,
        lat,
        lng,
        pinLat: pin.lat,
        pinLng: pin.lng,
        placeId: place.id,
        cityName: place.name,
        countryCode: place.countryCode,
    };
}

async function saveLocation(ctx, trx, userId, before, choice) {
    const after = locate(ctx, userId, choice, before.exactPin);
    await trx.updateTable('users').set(after).where('id', '=', userId).execute();
    if (PUBLIC_COLUMNS.every((column) => before[column] === after[column])) {
        markChanged(trx, privateSubject(userId));
        return;
    }
    await ctx.events.emit('person:moved', trx, { userId });
    markChanged(trx, userId);
}

export const setLocation = async (ctx, trx, userId, choice) =>
    saveLocation(ctx, trx, userId, await readLocation(ctx, trx, userId), choice);

/** Moves the pin on to or off the true point after `exactPin` was switched. */
export async function redrawPin(ctx, trx, userId) {
    const saved = await readLocation(ctx, trx, userId);
    if (saved.locationMode !== 'gps') return;
    await saveLocation(ctx, trx, userId, saved, { mode: 'gps', lat: saved.lat, lng: saved.lng });
}
