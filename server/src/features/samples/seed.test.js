import assert from 'node:assert/strict';
import { test } from 'node:test';
import { id } from '@expert-market/domain/fields';
import { profileChanges } from '@expert-market/domain/profiles';
import { startServer } from '../../testing/server.js';
import { publicPoint } from '../location/index.js';
import { seedExperts } from './index.js';

const COUNT = 2500;

async function seeded(options) {
    const { ctx } = await startServer();
    await seedExperts(ctx, options);
    const experts = await ctx.db
        .selectFrom('users')
        .innerJoin('profiles', 'profiles.userId', 'users.id')
        .selectAll()
        .orderBy('id')
        .execute();
    return { ctx, experts };
}

const { ctx, experts } = await seeded({ count: COUNT });

test('makes exactly so many discoverable experts, each with a profile that the form accepts', () => {
    assert.equal(experts.length, COUNT);
    for (const expert of experts) {
        id.parse(expert.id);
        profileChanges.parse(expert);
        ctx.catalog.requireCategories(expert.categories, 'categories');
        ctx.catalog.requireCurrency(expert.currency);
        assert.deepEqual([expert.expertMode, expert.passwordHash], [true, null]);
        const pin = { lat: expert.pinLat, lng: expert.pinLng };
        assert.deepEqual(pin, publicPoint(ctx.secrets.pins, expert.id, expert));
    }
});

test('spreads them by population', () => {
    const countIn = (code) => experts.filter(({ countryCode }) => countryCode === code).length;
    assert.ok(countIn('IN') > countIn('FR') && countIn('FR') > countIn('IS'));
    assert.ok(new Set(experts.map(({ placeId }) => placeId)).size > COUNT / 3);
});

test('each rating is the mean of real reviews by other people', async () => {
    const reviews = await ctx.db.selectFrom('reviews').selectAll().execute();
    assert.ok(reviews.length > COUNT);
    assert.ok(reviews.every(({ reviewerId, revieweeId }) => reviewerId !== revieweeId));
    for (const expert of experts) {
        const own = reviews.filter(({ revieweeId }) => revieweeId === expert.id);
        const total = own.reduce((sum, { stars }) => sum + stars, 0);
        const mean = own.length ? Math.round((total * 100) / own.length) / 100 : null;
        assert.deepEqual([expert.ratingAvg, expert.ratingCount], [mean, own.length]);
    }
});

test('the same seed gives the same people, and another seed others', async () => {
    const peopleFrom = async (seed) =>
        (await seeded({ count: 20, seed })).experts.map((each) => [
            each.id,
            each.displayName,
            each.lat,
        ]);
    const first = await peopleFrom(7);
    assert.deepEqual(await peopleFrom('7'), first);
    assert.notDeepEqual(await peopleFrom(8), first);
});

test('refuses a database that has people in it', async () => {
    await assert.rejects(seedExperts(ctx, { count: 1, seed: 2 }), /already has people/);
});
