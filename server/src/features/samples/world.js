import { existsSync, readdirSync } from 'node:fs';
import { readStoredValue, writeStoredValue } from '../../platform/storedValues.js';
import { loadViewer } from '../../platform/viewers.js';
import { hasPeople } from '../accounts/index.js';
import { getPlace } from '../places/index.js';
import { HUBS } from './hubs.js';
import { cultureOf, currencyIn, roundPrice } from './localColour.js';
import { SAMPLE_SUBJECT } from './people.js';
import { addAvatar, addPortfolio, storePicture } from './pictures.js';
import { FEATURED_PER_HUB, ROLES, addFirstPeople } from './population.js';
import { isExpert, isExtra, selectSamplePeople } from './queries.js';
import { createRandom } from './random.js';

const FEATURES = new URL('../', import.meta.url);
const HOUR_MS = 60 * 60 * 1000;

const hoursAgo = (hours) => new Date(Date.now() - hours * HOUR_MS).toISOString();

async function readCast({ db, catalog: { rates } }) {
    const people = (await selectSamplePeople(db).execute()).map((row) => ({
        ...row,
        currency: row.currency ?? currencyIn(row.countryCode, rates),
        category: row.categories[0] ?? null,
        title: row.titles[0] ?? null,
    }));
    const playing = (role) =>
        people.find(({ authSubject }) => authSubject === SAMPLE_SUBJECT + role);
    const cities = HUBS.map(({ placeId }) => {
        const place = getPlace(placeId);
        const locals = people.filter((person) => person.placeId === placeId && isExtra(person));
        return {
            place,
            language: cultureOf(place.countryCode).language,
            currency: currencyIn(place.countryCode, rates),
            experts: locals.filter(isExpert),
            clients: locals.filter((person) => !isExpert(person)),
        };
    });
    return { accounts: Object.fromEntries(ROLES.map((role) => [role, playing(role)])), cities };
}

/** What a feature's samples.js is given to build on. */
function worldFor(ctx, cast, seed) {
    const random = createRandom(seed);
    return {
        ...cast,
        random,
        hoursAgo,
        price: (usd, currency) => roundPrice(usd, currency, ctx.catalog.rates),
        picture: (options) => storePicture(ctx, random, options),
        viewer: (person) => loadViewer(ctx.db, person.id),
    };
}

async function addFirstPictures(ctx, { accounts, cities }) {
    const featured = cities.flatMap(({ experts }) => experts.slice(0, FEATURED_PER_HUB));
    await Promise.all([
        ...[...Object.values(accounts), ...featured].map((person) => addAvatar(ctx, person)),
        addPortfolio(ctx, accounts.expert),
    ]);
}

async function findHooks() {
    const hooks = [{ feature: 'pictures', default: addFirstPictures }];
    for (const feature of readdirSync(FEATURES).sort()) {
        const file = new URL(`${feature}/samples.js`, FEATURES);
        if (existsSync(file)) hooks.push({ feature, ...(await import(file)) });
    }
    return hooks;
}

/** Adds whatever samples this world does not have yet: people first, then each feature's own. */
export async function fillSampleWorld(ctx, announce = () => {}) {
    if (!(await hasPeople(ctx.db))) {
        announce('people');
        await addFirstPeople(ctx);
    }
    const cast = await readCast(ctx);
    // A visitor may have deleted a one-tap account, and the features' samples need all of them.
    if (!Object.values(cast.accounts).every(Boolean)) return;

    for (const { feature, default: addSamples, refreshHours } of await findHooks()) {
        const key = `samples:${feature}`;
        const addedAt = await readStoredValue(ctx.db, key);
        if (addedAt && !(refreshHours && addedAt < hoursAgo(refreshHours))) continue;
        announce(feature);
        // Noted first: samples cut short by Ctrl-C would clash with a second attempt for ever.
        await writeStoredValue(ctx.db, key, hoursAgo(0));
        await addSamples(ctx, worldFor(ctx, cast, `${feature} ${addedAt ?? ''}`));
    }
}
