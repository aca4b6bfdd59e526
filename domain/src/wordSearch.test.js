import assert from 'node:assert/strict';
import { test } from 'node:test';
import { GLOSSARY } from './glossary.js';
import { matchesWords, searchTerms, searchText } from './wordSearch.js';

const finds = (typed, title, name = '') =>
    matchesWords(searchTerms(typed), searchText(title), searchText(name));

test('words match by prefix, in any order, case and accent, and across languages', () => {
    for (const [typed, title] of [
        ['ELECTRICIEN', 'Électricien bâtiment'],
        ['plumb', 'Plumber'],
        ['tax adviser', 'Adviser, tax and payroll'],
        ['electrician', 'Fundi wa umeme'],
        ['c++', 'C++ developer'],
        ['  Électriciennes ', 'Électriciennes associées'],
        ['electricians', 'Electrician'],
        ['plomb', 'Fundi wa mabomba'],
        ['fundi umeme', 'Électricienne'],
        ['mshauri wa kodi', 'Tax advisor'],
        ['professeur d’anglais', 'Mwalimu wa Kiingereza'],
        ['a plumber', 'Plombier'],
        ['de', 'Designer'],
    ]) {
        assert.ok(finds(typed, title), `${typed} should find ${title}`);
    }
});

test('words do not match the middle of a word, another trade or a near miss', () => {
    for (const [typed, title] of [
        ['umber', 'Plumber'],
        ['c++', 'C# developer'],
        ['electrician', 'Fundi wa mabomba'],
        ['fundi wa umeme', 'Fundi wa simu'],
        ['tax adviser', 'Business adviser'],
        ['vétérinaire', 'Veteran coach'],
        ['daktari wa meno', 'Doctor'],
    ]) {
        assert.ok(!finds(typed, title), `${typed} should not find ${title}`);
    }
});

test('a name is found as typed, but is not translated', () => {
    assert.ok(finds('baker plumb', 'Plumber', 'Tom Baker'));
    assert.ok(!finds('boulanger', 'Plumber', 'Tom Baker'));
});

test('every name of a trade finds every other', () => {
    for (const trade of GLOSSARY) {
        for (const typed of trade) {
            for (const title of trade) assert.ok(finds(typed, title), `${typed}: ${title}`);
        }
    }
});

test('a search with no words asks for nothing, and needles hold no SQL wildcard', () => {
    assert.deepEqual(searchTerms(' %_ '), []);
    assert.deepEqual(searchTerms('zz%y_x\\'), [[[' zz']], [[' y']], [[' x']]]);
});
