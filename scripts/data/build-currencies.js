// Rebuilds the bundled exchange rates and the currency of each country.
import { writeFile } from 'node:fs/promises';
import { requireFromSources } from './sources.js';

const require = requireFromSources(['@fawazahmed0/currency-api', 'country-to-currency']);
const { date, usd } = require('@fawazahmed0/currency-api/v1/currencies/usd.json');
const currencyByCountry = require('country-to-currency');

const priced = Object.entries(currencyByCountry.default ?? currencyByCountry).filter(
    ([, code]) => usd[code.toLowerCase()],
);
const codes = [...new Set(priced.map(([, code]) => code))].sort();
const rateOf = (code) => [code, Number(usd[code.toLowerCase()].toPrecision(6))];

await writeFile(
    new URL('../../server/src/features/catalog/currencies.json', import.meta.url),
    `${JSON.stringify({
        credit: 'Rates: @fawazahmed0/currency-api (CC0 1.0). Countries: country-to-currency (MIT).',
        rates: { date, perUsd: Object.fromEntries(codes.map(rateOf)) },
        byCountry: Object.fromEntries(priced),
    })}\n`,
);
