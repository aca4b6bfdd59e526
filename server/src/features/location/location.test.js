import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CELL_DEGREES } from '@expert-market/domain/location';
import fc from 'fast-check';
import { NAIROBI, assertRefused, startServer } from '../../testing/server.js';
import { nearestPlace } from '../places/index.js';
import { publicPoint } from './index.js';

const { ctx, signUp } = await startServer();
const MOMBASA = '186301';
const HOME = { lat: -1.2861, lng: 36.8171 };
const NEXT_DOOR = { lat: -1.2855, lng: 36.8189 };

const moves = [];
ctx.events.on('person:moved', (_trx, { userId }) => moves.push(userId));
const changes = [];
await ctx.changes.follow((subjects) => changes.push(...subjects));
const timesIn = (list, person) => list.filter((id) => id === person.id).length;

const moveTo = (person, point) => person.put('/me/location', { mode: 'gps', ...point });
const pick = (person, placeId) => person.put('/me/location', { mode: 'manual', placeId });
const pinOf = async (person) => (await person.get('/me')).publicPoint;

test('a public point is on Earth, in the cell of the true point, and the same all over it', () => {
    const degrees = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });
    const property = fc.property(fc.uuid(), degrees(90), degrees(180), (userId, lat, lng) => {
        const pin = publicPoint('key', userId, { lat, lng });
        assert.ok(Math.abs(pin.lat) < 90 && Math.abs(pin.lng) < 180);
        assert.ok(Math.abs(pin.lat - lat) < CELL_DEGREES && Math.abs(pin.lng - lng) < CELL_DEGREES);
        assert.deepEqual(publicPoint('key', userId, pin), pin);
    });
    fc.assert(property, {
        seed: 1,
        numRuns: 1000,
        examples: [
            ['a', 90, 180],
            ['a', -90, -180],
        ],
    });
});

test('the spot differs by person and by key', () => {
    const spots = [
        publicPoint('key', 'a', HOME),
        publicPoint('key', 'b', HOME),
        publicPoint('other key', 'a', HOME),
    ];
    assert.equal(new Set(spots.map((spot) => `${spot.lat} ${spot.lng}`)).size, 3);
});

test('a GPS point is kept for its owner, and takes the name of the nearest place', async () => {
    const person = await signUp();
    const account = await moveTo(person, NAIROBI);
    const { locationMode, lat, lng, cityName, countryCode, localCurrency } = account;
    assert.deepEqual(
        { locationMode, lat, lng, cityName, countryCode, localCurrency },
        {
            locationMode: 'gps',
            ...NAIROBI,
            cityName: 'Nairobi',
            countryCode: 'KE',
            localCurrency: 'KES',
        },
    );
    assert.deepEqual(account.publicPoint, publicPoint(ctx.secrets.pins, person.id, NAIROBI));
});

test('a move within a cell shows nothing to others, but distances start from it', async () => {
    const person = await signUp({ at: HOME });
    const socket = await person.connect();
    const before = [await pinOf(person), timesIn(moves, person), timesIn(changes, person)];
    await moveTo(person, NEXT_DOOR);
    assert.deepEqual(
        [await pinOf(person), timesIn(moves, person), timesIn(changes, person)],
        before,
    );
    const { viewer } = ctx.realtime.io.sockets.sockets.get(socket.id);
    assert.deepEqual({ lat: viewer.lat, lng: viewer.lng }, NEXT_DOOR);
});

test('a move to another cell is announced, and coming back gives the first spot again', async () => {
    const person = await signUp({ at: HOME });
    const [first, changesBefore] = [await pinOf(person), timesIn(changes, person)];
    await moveTo(person, { ...HOME, lat: HOME.lat + CELL_DEGREES });
    assert.notDeepEqual(await pinOf(person), first);
    assert.equal(timesIn(moves, person), 2);
    assert.equal(timesIn(changes, person), changesBefore + 1);
    assert.deepEqual((await moveTo(person, NEXT_DOOR)).publicPoint, first);
});

test('the place name does not tell apart the two sides of a cell between two towns', async () => {
    let west = { ...NAIROBI };
    const eastOf = ({ lat, lng }) => ({ lat, lng: lng + 0.0001 });
    while (nearestPlace(eastOf(west)).name === 'Nairobi') west = eastOf(west);
    const person = await signUp();
    const [here, there] = [await moveTo(person, west), await moveTo(person, eastOf(west))];
    assert.deepEqual(here.publicPoint, there.publicPoint);
    assert.equal(here.placeId, there.placeId);
});

test('exactPin puts the pin on the true point, and switching it off hides it again', async () => {
    const person = await signUp({ at: HOME });
    const hidden = await pinOf(person);
    await person.patch('/me/profile', { exactPin: true });
    assert.deepEqual(await pinOf(person), HOME);
    assert.deepEqual((await moveTo(person, NEXT_DOOR)).publicPoint, NEXT_DOOR);
    await person.patch('/me/profile', { exactPin: false });
    assert.deepEqual(await pinOf(person), hidden);
});

test('exactPin can be set before there is a location', async () => {
    const person = await signUp({ profile: { exactPin: true } });
    assert.equal(await pinOf(person), null);
});

test('a place picked by hand centres on it, and is never exact', async () => {
    const person = await signUp({ at: HOME, profile: { exactPin: true } });
    const account = await pick(person, Number(MOMBASA));
    const centre = { lat: -4.0547, lng: 39.6636 };
    assert.deepEqual(
        [account.locationMode, account.placeId, account.cityName, account.lat, account.lng],
        ['manual', MOMBASA, 'Mombasa', centre.lat, centre.lng],
    );
    assert.deepEqual(account.publicPoint, publicPoint(ctx.secrets.pins, person.id, centre));
});

test('a region can be picked, and centres on its largest city', async () => {
    const person = await signUp();
    const [region, city] = [await pick(person, 'KE.52'), await pick(person, '198629')];
    assert.deepEqual([region.cityName, city.cityName], ['Uasin Gishu County', 'Eldoret']);
    assert.deepEqual([region.lat, region.lng], [city.lat, city.lng]);
});

test('a bad location is refused and the old one stays', async () => {
    const person = await signUp({ at: HOME });
    await assertRefused(pick(person, 'atlantis'), 'INVALID_INPUT', { placeId: 'UNKNOWN_PLACE' });
    await assertRefused(moveTo(person, { lat: 91, lng: 0 }), 'INVALID_INPUT', {
        lat: 'TOO_BIG:90',
    });
    await assertRefused(moveTo(person, { lat: 0 }), 'INVALID_INPUT', { lng: 'REQUIRED' });
    await assertRefused(person.put('/me/location', { mode: 'guess' }), 'INVALID_INPUT');
    assert.equal((await person.get('/me')).lat, HOME.lat);
});
