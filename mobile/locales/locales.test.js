import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { STATUS_BY_CODE } from '@expert-market/domain/errors';
import { LANGUAGES } from '@expert-market/domain/languages';
import i18n from './i18n';

const flatten = (tree, prefix = '') =>
    Object.entries(tree).flatMap(([key, value]) =>
        typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
    );

const textsIn = (language) =>
    Object.fromEntries(flatten(i18n.getResourceBundle(language, 'translation')));
const english = textsIn('en');
const isMissing = (key) => !(key in english || `${key}_other` in english);

function findInSources(folders, pattern) {
    return folders.flatMap((name) => {
        const folder = path.resolve(expect.getState().testPath, '../..', name);
        return readdirSync(folder, { recursive: true })
            .filter((file) => /(?<!\.test)\.js$/.test(file))
            .flatMap((file) => [...readFileSync(path.join(folder, file), 'utf8').matchAll(pattern)])
            .map((match) => match[1]);
    });
}

test.each(LANGUAGES)('%s has every key, with the same placeholders', (language) => {
    const shape = (texts) =>
        Object.entries(texts)
            .map(
                ([key, text]) => `${key} ${text.match(/(?<={{)\w+/g)?.sort() ?? ''} ${text !== ''}`,
            )
            .sort();
    expect(shape(textsIn(language))).toEqual(shape(english));
});

test('every refusal and field problem has words', () => {
    const problems = findInSources(
        ['../server/src', '../domain/src'],
        /(?:invalidField\([^()]*,|error:|problem:)\s*'([A-Z_]+)'/g,
    );
    const keys = [
        ...Object.keys(STATUS_BY_CODE).map((code) => `errors.${code}`),
        ...problems.map((code) => `problems.${code}`),
    ];
    expect(keys.filter(isMissing)).toEqual([]);
});

test('every key that the app names exists', () => {
    const keys = findInSources(
        ['app', 'components', 'hooks', 'stores', 'utils'],
        /\bt\(\s*'([\w.]+)'/g,
    );
    expect(keys.length).toBeGreaterThan(0);
    expect(keys.filter(isMissing)).toEqual([]);
});

test('a French million takes the plural', () => {
    expect(i18n.t('person.years', { count: 1_000_000, lng: 'fr' })).toBe('1000000 ans');
});

test('a missing translation or an unknown language falls back to English', () => {
    i18n.addResource('en', 'translation', 'onlyInEnglish', 'Hello');
    expect(i18n.t('onlyInEnglish', { lng: 'sw' })).toBe('Hello');
    expect(i18n.t('tabs.index', { lng: 'de' })).toBe('Map');
});
