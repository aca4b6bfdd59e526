import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { BUILT_IN_CATEGORIES } from './categories.js';
import { filterQuery } from './filterQuery.js';
import { jobChanges, newApplication } from './jobs.js';
import { profileChanges } from './profiles.js';
import { serviceList } from './profileSections.js';
import { reviewContent } from './reviews.js';
import { itemChanges } from './showcase.js';
import { newStatus } from './statuses.js';

const letters = (count) => 'é'.repeat(count);
const words = (count) => Array.from({ length: count }, (_, index) => `word${index}`);
const ids = (count) => Array.from({ length: count }, () => randomUUID());
const service = (name) => ({ items: [{ name, priceUnit: 'negotiable' }] });

// What is limited, its schema, an input of a given size, the largest size and the smallest.
const LIMITS = [
    ['titles', profileChanges, (size) => ({ titles: words(size) }), 5],
    ['bio', profileChanges, (size) => ({ bio: letters(size) }), 1000],
    ['categories', profileChanges, (size) => ({ categories: words(size) }), 5, 1],
    ['years', profileChanges, (yearsExperience) => ({ yearsExperience }), 60, 0],
    ['service name', serviceList, (size) => service(letters(size)), 80, 1],
    ['job title', jobChanges, (size) => ({ title: letters(size) }), 100, 1],
    ['cover note', newApplication, (size) => ({ note: letters(size) }), 2000],
    ['item photos', itemChanges, (size) => ({ photoIds: ids(size) }), 8, 1],
    ['caption', newStatus, (size) => ({ mediaId: randomUUID(), caption: letters(size) }), 150],
    ['stars', reviewContent, (stars) => ({ stars }), 5, 1],
    ['review text', reviewContent, (size) => ({ stars: 3, text: letters(size) }), 1000],
    ['rating filter', filterQuery, (size) => ({ ratingMin: String(size) }), 5, 1],
    ['distance filter', filterQuery, (size) => ({ distance: String(size) }), 200, 1],
];

for (const [name, schema, inputOf, most, least] of LIMITS) {
    test(`${name}: ${least ?? 0} to ${most}`, () => {
        const takes = (size) => schema.safeParse(inputOf(size)).success;
        assert.deepEqual([least ?? 0, most, most + 1].map(takes), [true, true, false]);
        if (least !== undefined) assert.equal(takes(least - 1), false);
    });
}

test('the fourteen built-in categories keep their keys', () => {
    assert.equal(
        BUILT_IN_CATEGORIES.map(({ key }) => key)
            .sort()
            .join(' '),
        'business construction consulting creative design education engineering finance legal ' +
            'marketing real_estate technology trades wellness',
    );
});
