import { formatterFor } from './format';

const plain = (text) => text?.replaceAll('\u00a0', ' ');

test.each([
    ['en', 1500, 3000, 'KES', 'KES 1,500–3,000'],
    ['fr', 1500, 3000.5, 'EUR', '1 500–3 000,50 €'],
    ['en', 0, null, 'USD', 'From $0'],
    ['fr', null, 40, 'EUR', 'Jusqu’à 40 €'],
    ['en', null, null, null, undefined],
])('%s shows %s to %s %s as %s', (language, min, max, currency, expected) => {
    expect(plain(formatterFor(language).priceRange(min, max, currency))).toBe(expected);
});

test.each([
    ['en', -5, 'just now'],
    ['en', 0, 'just now'],
    ['en', 61, '1 hour ago'],
    ['fr', 3 * 24 * 60 + 90, 'il y a 3 jours'],
    ['sw', 5, 'dakika 5 zilizopita'],
    ['sw', 400 * 24 * 60, 'mwaka 1 uliopita'],
])('%s words an age of %i minutes as %s', (language, minutes, expected) => {
    expect(formatterFor(language).age(Date.now() - minutes * 60_000)).toBe(expected);
});
