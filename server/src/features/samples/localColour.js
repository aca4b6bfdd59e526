import { currencyOfCountry } from '../catalog/index.js';
import cultures from './content/cultures.json' with { type: 'json' };

const byCountry = new Map(
    cultures.flatMap((culture) => culture.countries.map((code) => [code, culture])),
);
const womensNames = new Set(cultures.flatMap((culture) => culture.women));

/** The names, language and price level that suit a country. */
export const cultureOf = (countryCode) => byCountry.get(countryCode) ?? byCountry.get('GB');

export const isWoman = (displayName) => womensNames.has(displayName.split(' ')[0]);

export function inventName(random, countryCode) {
    const { women, men, families } = cultureOf(countryCode);
    return `${random.pick(random.chance(0.45) ? women : men)} ${random.pick(families)}`;
}

/** The country's own currency, unless the operator's rates leave it out. */
export function currencyIn(countryCode, rates) {
    const currency = currencyOfCountry(countryCode);
    return currency in rates.perUsd ? currency : 'USD';
}

/** A dollar amount as someone would quote it in another currency: 1,500 and not 1,487. */
export function roundPrice(usd, currency, rates) {
    const amount = usd * rates.perUsd[currency];
    const step = Math.max(1, 10 ** Math.floor(Math.log10(amount)) / 2);
    return Math.max(step, Math.round(amount / step) * step);
}
