import assert from 'node:assert/strict';
import { test } from 'node:test';
import { registration } from './accounts.js';
import { parseOrRefuse } from './fields.js';
import { filterQuery, toQuery } from './filterQuery.js';
import { profileChanges, shownRating } from './profiles.js';
import { wordsOf } from './text.js';

const refuses = (schema, value, fields) =>
    assert.throws(() => parseOrRefuse(schema, value), { code: 'INVALID_INPUT', fields });

test('a problem names its field and its limit', () => {
    refuses(registration, { password: 'short' }, { email: 'REQUIRED', password: 'TOO_SHORT:8' });
    refuses(profileChanges, { yearsExperience: 61 }, { yearsExperience: 'TOO_BIG:60' });
    refuses(profileChanges, { priceMin: 5, priceMax: 4 }, { priceMin: 'MIN_ABOVE_MAX' });
});

test('text keeps emoji and refuses what a database cannot store', () => {
    assert.equal(parseOrRefuse(profileChanges, { bio: ' Fundi 🔧 ' }).bio, 'Fundi 🔧');
    refuses(profileChanges, { bio: 'a\0b' }, { bio: 'INVALID' });
    refuses(profileChanges, { bio: 'a\ud83d' }, { bio: 'INVALID' });
});

test('a pile of accents is refused without being normalized, which would take seconds', (t) => {
    const normalize = t.mock.method(String.prototype, 'normalize');
    const pile = `a${'\u0301\u0316'.repeat(30_000)}`;
    refuses(profileChanges, { bio: pile }, { bio: 'TOO_LONG:1000' });
    refuses(registration, { email: 'a@example.com', password: pile }, { password: 'TOO_LONG:200' });
    assert.equal(normalize.mock.callCount(), 0);
    const decomposed = 'e\u0301'.repeat(1000);
    assert.equal(parseOrRefuse(profileChanges, { bio: decomposed }).bio, 'é'.repeat(1000));
});

test('a refusal names at most a hundred fields', () => {
    assert.throws(
        () => parseOrRefuse(filterQuery, { category: '1,'.repeat(2000) }),
        ({ fields }) => Object.keys(fields).length === 100,
    );
});

test('filters survive the trip through a query string, and zero is a price', () => {
    const filters = { category: ['legal', 'trades'], priceMax: 0, verified: true, years: 5 };
    assert.deepEqual(parseOrRefuse(filterQuery, toQuery({ ...filters, q: '' })), filters);
    refuses(filterQuery, { priceMax: ' ' }, { priceMax: 'REQUIRED' });
    refuses(filterQuery, { distance: '201' }, { distance: 'TOO_BIG:200' });
});

test('words ignore case, accents and punctuation', () => {
    assert.deepEqual(wordsOf('ÉLECTRICIEN, Main-d’œuvre C++'), [
        'electricien',
        'main',
        'd',
        'oeuvre',
        'c++',
    ]);
});

test('a rating rounds half up', () => {
    assert.deepEqual([4.35, 3.95, 3.94].map(shownRating), [4.4, 4, 3.9]);
});
