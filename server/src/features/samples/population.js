import { transaction } from '../../platform/transaction.js';
import { citiesAbove, getPlace } from '../places/index.js';
import trades from './content/trades.json' with { type: 'json' };
import { HUBS, spotInHub } from './hubs.js';
import { createPeople, emptyRows, scatter } from './people.js';
import { findSamplesNear } from './queries.js';
import { createRandom } from './random.js';
import { savePeople } from './seed.js';

export const ROLES = ['client', 'expert', 'poster', 'moderator'];

/** In each hub, so many experts have every part of a profile and never leave the map. */
export const FEATURED_PER_HUB = 12;

const CLIENTS_PER_HUB = 40;
const EXPERTS_PER_BIG_CITY = 4;
const EXPERTS_PER_VISITED_TOWN = 30;
const VISIBLE_KM = 6;

const ACCOUNTS = {
    client: { displayName: 'Amina Otieno', point: { lat: -1.2864, lng: 36.8172 } },
    expert: { displayName: 'Baraka Mwangi', point: { lat: -1.2815, lng: 36.8105 } },
    poster: { displayName: 'Grace Wekesa', point: { lat: -1.2672, lng: 36.8065 } },
    moderator: { displayName: 'David Kimani', point: { lat: -1.2905, lng: 36.7858 } },
};

const peopleOf = (ctx, random) =>
    createPeople({ random, pinKey: ctx.secrets.pins, rates: ctx.catalog.rates, typicalReviews: 5 });

const times = (count, action) => Array.from({ length: count }, (_, index) => action(index));

const isBigCity = ({ population, timeZone }) =>
    population >= (timeZone.startsWith('Africa/') ? 300_000 : 1_500_000);

function addHub(people, rows, random, hub) {
    times(CLIENTS_PER_HUB, () => people.addClient(rows, spotInHub(random, hub)));
    times(hub.experts, (index) =>
        people.addExpert(rows, {
            ...spotInHub(random, hub),
            // The featured have the lowest ids, which is how they are found again.
            position: index < FEATURED_PER_HUB ? random.next() / 16 : (1 + random.next() * 15) / 16,
            ...(index < FEATURED_PER_HUB && {
                isComplete: true,
                reviewCount: random.int(6, 30),
                trade: trades[(index * 3) % trades.length],
            }),
        }),
    );
}

function addAccounts(people, rows) {
    const place = getPlace(HUBS[0].placeId);
    for (const role of ROLES) {
        const who = { ...ACCOUNTS[role], place, role };
        if (role !== 'expert') people.addClient(rows, who);
        else people.addExpert(rows, { ...who, trade: trades[0], isComplete: true, reviewCount: 9 });
    }
}

/** The people with whom a sample world starts. */
export function addFirstPeople(ctx) {
    const random = createRandom('sample world');
    const people = peopleOf(ctx, random);
    const rows = emptyRows();
    for (const hub of HUBS) addHub(people, rows, random, hub);
    for (const place of citiesAbove(300_000).filter(isBigCity)) {
        if (HUBS.some((hub) => hub.placeId === place.id)) continue;
        times(EXPERTS_PER_BIG_CITY, () =>
            people.addExpert(rows, { place, point: scatter(random, place, 2) }),
        );
    }
    addAccounts(people, rows);
    return transaction(ctx, (trx) => savePeople(ctx, trx, rows));
}

/** Wherever a visitor goes, the town has experts by the time that their map loads. */
export async function populateTownOf(ctx, trx, userId) {
    const { placeId } = await trx
        .selectFrom('users')
        .select('placeId')
        .where('id', '=', userId)
        .executeTakeFirstOrThrow();
    const place = getPlace(placeId);
    if (!place) return;
    const neighbours = await findSamplesNear(trx, place, VISIBLE_KM);
    if (neighbours.length >= EXPERTS_PER_VISITED_TOWN / 2) return;

    const random = createRandom(`${placeId} ${neighbours.length}`);
    const people = peopleOf(ctx, random);
    const rows = emptyRows();
    const spot = () => ({ place, point: scatter(random, place, 1.5) });
    times(CLIENTS_PER_HUB / 4, () => people.addClient(rows, spot()));
    times(EXPERTS_PER_VISITED_TOWN, () => people.addExpert(rows, spot()));
    await savePeople(ctx, trx, rows);
}
