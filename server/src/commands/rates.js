import { readFile } from 'node:fs/promises';
import { currency } from '@expert-market/domain/fields';
import * as z from 'zod';
import { CATALOG_SUBJECT, readRates } from '../features/catalog/index.js';
import { OperatorError } from '../platform/config.js';
import { writeStoredValue } from '../platform/storedValues.js';
import { markChanged, transaction } from '../platform/transaction.js';
import { withData } from './withData.js';

const EXAMPLE = '{"date": "2027-01-31", "perUsd": {"KES": 129.5}}';

function parseJson(bytes) {
    try {
        return JSON.parse(new TextDecoder().decode(bytes));
    } catch (error) {
        throw new OperatorError(
            `The file must be JSON in UTF-8, like ${EXAMPLE}. ${error.message}`,
        );
    }
}

function readRate([typedCode, rate]) {
    const { data: code } = currency.safeParse(typedCode);
    const entry = `${JSON.stringify(typedCode)}: ${JSON.stringify(rate)}`;
    if (!code)
        throw new OperatorError(`${entry} does not start with a three-letter currency code.`);
    if (!z.number().positive().safeParse(rate).success) {
        throw new OperatorError(`${entry} needs a number above 0, without quotes, such as 129.5.`);
    }
    if (code === 'USD' && rate !== 1) {
        throw new OperatorError(`${entry} must be 1, since each rate is what one US dollar buys.`);
    }
    return [code, rate];
}

function readRatesFile(bytes) {
    const { date, perUsd } = parseJson(bytes) ?? {};
    if (!z.iso.date().safeParse(date).success) {
        throw new OperatorError(`"date" must be a day written as year-month-day, like ${EXAMPLE}.`);
    }
    const rates = Object.entries(perUsd ?? {}).map(readRate);
    if (rates.length === 0) throw new OperatorError(`"perUsd" must list rates, like ${EXAMPLE}.`);
    const byCode = Object.fromEntries(rates);
    const clash = rates.find(([code, rate]) => byCode[code] !== rate);
    if (clash) throw new OperatorError(`${clash[0]} is given two different rates.`);
    return { date, perUsd: byCode };
}

export async function importRates(file) {
    const { date, perUsd } = readRatesFile(await readFile(file));
    return withData((data) =>
        transaction(data, async (trx) => {
            // Prices may already be saved in any of the old currencies, so none is ever dropped.
            const merged = { ...(await readRates(trx)).perUsd, ...perUsd };
            await writeStoredValue(trx, 'rates', { date, perUsd: merged });
            markChanged(trx, CATALOG_SUBJECT);
            const count = Object.keys(perUsd).length;
            const kept = Object.keys(merged).length - count;
            return `Imported ${count} rates dated ${date}. ${kept} other currencies keep their earlier rate.`;
        }),
    );
}
