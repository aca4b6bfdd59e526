import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { amountAsTyped, parseAmount } from './amounts.js';
import { LANGUAGES } from './languages.js';

const TYPED = [
    ['en', '1,500', 1500],
    ['en', '1,500.50', 1500.5],
    ['fr', '10 000', 10000],
    ['fr', '1\u202f500,50', 1500.5],
    ['fr', '12.5', 12.5],
    ['en', '12,5', 12.5],
    ['sw', 'KSh 2,000/=', 2000],
    ['fr', '1.500.000 FCFA', 1500000],
    ['fr', '1.500,25 €', 1500.25],
    ['en', 'NGN 900', 900],
    ['en', '2.5k', 2500],
    ['en', '0', 0],
    ['fr', '0,125', 0.125],
    ['en', ' ', null],
    ['fr', '1.500', 'AMBIGUOUS_AMOUNT'],
    ['fr', '1,500', 'AMBIGUOUS_AMOUNT'],
    ['en', '-5', 'NEGATIVE_AMOUNT'],
    ['en', '2 mil', 'NOT_AN_AMOUNT'],
    ['en', '100-200', 'NOT_AN_AMOUNT'],
    ['en', '1,50,0', 'NOT_AN_AMOUNT'],
    ['en', '.', 'NOT_AN_AMOUNT'],
];

for (const [language, typed, expected] of TYPED) {
    test(`"${typed}" in ${language} is ${expected}`, () => {
        const result = typeof expected === 'string' ? { problem: expected } : { value: expected };
        assert.deepEqual(parseAmount(typed, language), result);
    });
}

test('an amount reads back from its own text and from its local spelling', () => {
    const property = fc.property(fc.nat(1e9), fc.constantFrom(...LANGUAGES), (count, language) => {
        assert.equal(parseAmount(amountAsTyped(count / 1000), language).value, count / 1000);
        assert.equal(
            parseAmount((count / 100).toLocaleString(language), language).value,
            count / 100,
        );
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
});
