import assert from 'node:assert/strict';
import { test } from 'node:test';
import { haversineKm } from '@expert-market/domain/geo';
import fc from 'fast-check';
import { assertRefused, startServer } from '../../testing/server.js';
import { nameTable } from './bundledData.js';
import { citiesAbove, getPlace, nearestPlace } from './index.js';
import { searchPlaces } from './search.js';

const { signUp } = await startServer();
const person = await signUp();
const cities = citiesAbove(0);

const TYPED = {
    'case, accents and spaces': {
        nairobi: 'Nairobi KE',
        '  YAOUNDE ': 'Yaoundé CM',
        'Yaounde\u0301': 'Yaoundé CM',
        'sao paulo': 'São Paulo BR',
    },
    punctuation: {
        'dar-es-salaam': 'Dar es Salaam TZ',
        daressalaam: 'Dar es Salaam TZ',
        'N’Djamena': "N'Djamena TD",
        ndjamena: "N'Djamena TD",
    },
    abbreviations: {
        'st etienne': 'Saint-Étienne FR',
        'St. Petersburg': 'Saint Petersburg RU',
        'saint louis missouri': 'St. Louis US',
        'Ft Portal': 'Fort Portal UG',
    },
    'other languages': {
        Londres: 'London GB',
        'Le Caire': 'Cairo EG',
        Genf: 'Genève CH',
        Москва: 'Moscow RU',
        北京: 'Beijing CN',
    },
    'larger places first': {
        Paris: 'Paris FR',
        london: 'London GB',
        'new york': 'New York City US',
    },
    'a country or region after the name': {
        'London, Canada': 'London CA',
        'london ontario': 'London CA',
        'Paris, Texas, USA': 'Paris US',
        'paris tx': 'Paris US',
        'Paris États-Unis': 'Paris US',
        'Paris Marekani': 'Paris US',
        'Brest, Bretagne': 'Brest FR',
        'Goma RDC': 'Goma CD',
        'London, Can': 'London CA',
    },
    'one slip': {
        Mombassa: 'Mombasa KE',
        Nairboi: 'Nairobi KE',
        Kinshsa: 'Kinshasa CD',
        Doualla: 'Douala CM',
        Mairobi: 'Nairobi KE',
        'Lodnon, Canada': 'London CA',
    },
    'the start of a name': {
        kinsh: 'Kinshasa CD',
        'dar es': 'Dar es Salaam TZ',
        kinhsa: 'Kinshasa CD',
    },
    regions: {
        'Uasin Gishu': 'Uasin Gishu County KE',
        'nord kivu': 'North Kivu CD',
        'ile de france': 'Île-de-France FR',
    },
    'a country alone': { Kenya: 'Nairobi KE', Cameroun: 'Douala CM' },
};

for (const [kind, cases] of Object.entries(TYPED)) {
    test(`search understands ${kind}`, async () => {
        const found = {};
        for (const q of Object.keys(cases)) {
            const [best] = (await person.get('/places', { q })).items;
            found[q] = `${best?.name} ${best?.countryCode}`;
        }
        assert.deepEqual(found, cases);
    });
}

test('no match is an empty list', async () => {
    for (const q of ['zzqqxxjj', '', ' ,;', '%', 'Nairobi, France', '🙂']) {
        assert.deepEqual(await person.get('/places', { q }), { items: [], nextPage: null }, q);
    }
    await assertRefused(person.get('/places', { q: 'a'.repeat(101) }), 'INVALID_INPUT');
});

test('an answer names its country in the language of the account, or the one asked for', async () => {
    const reader = await signUp();
    await reader.patch('/me', { language: 'fr' });
    const find = async (query) => (await reader.get('/places', { q: 'Lyon', ...query })).items[0];
    assert.deepEqual(await find(), {
        id: '2996944',
        kind: 'city',
        name: 'Lyon',
        region: 'Auvergne-Rhône-Alpes',
        countryCode: 'FR',
        countryName: 'France',
        lat: 45.7485,
        lng: 4.8467,
        timeZone: 'Europe/Paris',
        population: 522969,
    });
    assert.equal((await find({ q: 'Douala' })).countryName, 'Cameroun');
    assert.equal((await find({ language: 'sw' })).countryName, 'Ufaransa');
});

test('there are over 100,000 cities, each in a time zone that this runtime knows', () => {
    assert.ok(cities.length > 100_000);
    for (const timeZone of new Set(cities.map((city) => city.timeZone))) {
        assert.doesNotThrow(() => new Intl.DateTimeFormat('en', { timeZone }));
    }
});

const finds = (typed, { id }) => searchPlaces(typed).some((place) => place.id === id);

test('any city is found by its id, and by its name and region', () => {
    const property = fc.property(fc.nat(cities.length - 1), (index) => {
        const city = cities[index];
        assert.deepEqual(getPlace(city.id), city);
        assert.ok(finds(`${city.name}, ${city.region ?? city.countryCode}`, city), city.name);
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
});

test('a large city is found with any one letter dropped, doubled, changed or swapped', () => {
    const names = new Set(nameTable().keys);
    const isAName = (typed) => names.has(typed.toLowerCase());
    const large = cities.filter(
        ({ name, population }) => population > 1e6 && /^\w{6,}$/.test(name),
    );
    const property = fc.property(fc.constantFrom(...large), fc.nat(4), (city, at) => {
        const [start, letter, rest] = [
            city.name.slice(0, at),
            city.name[at],
            city.name.slice(at + 1),
        ];
        const endings = [
            rest,
            letter + letter + rest,
            `q${rest}`,
            rest[0] + letter + rest.slice(1),
        ];
        const slips = endings.map((ending) => start + ending).filter((slip) => !isAName(slip));
        for (const slip of slips) assert.ok(finds(slip, city), slip);
    });
    fc.assert(property, { seed: 1, numRuns: 200 });
});

test('the nearest place is the one that a full scan finds, at sea and at the poles too', () => {
    const degrees = (limit) =>
        fc.integer({ min: -limit * 100, max: limit * 100 }).map((n) => n / 100);
    const property = fc.property(degrees(90), degrees(180), (lat, lng) => {
        const kmTo = (place) => haversineKm(lat, lng, place.lat, place.lng);
        const shortest = cities.reduce((km, city) => Math.min(km, kmTo(city)), Infinity);
        assert.equal(kmTo(nearestPlace({ lat, lng })), shortest);
    });
    fc.assert(property, {
        seed: 1,
        numRuns: 40,
        examples: [
            [90, 0],
            [-16.5, -180],
            [48.9, 2.3],
        ],
    });
});
