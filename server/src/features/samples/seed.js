import { OperatorError } from '../../platform/config.js';
import { firstAtLeast } from '../../platform/sortedLists.js';
import { markChanged, transaction } from '../../platform/transaction.js';
import { hasPeople } from '../accounts/index.js';
import { readRates } from '../catalog/index.js';
import { citiesAbove } from '../places/index.js';
import { createPeople, emptyRows, scatter } from './people.js';
import { createRandom } from './random.js';

const SMALLEST_CITY = 15_000;
const BATCH_SIZE = 2000;

export async function savePeople({ dialect }, trx, rows) {
    for (const [table, records] of Object.entries(rows)) {
        await dialect.insertRows(trx, table, records);
    }
    for (const { id } of rows.users) markChanged(trx, id);
}

export function cityPicker(random) {
    const cities = citiesAbove(SMALLEST_CITY);
    let total = 0;
    const runningTotals = cities.map((city) => (total += city.population));
    return () => cities[firstAtLeast(runningTotals, random.next() * total)];
}

/** Fills an empty database with experts round real cities, by population. All or nothing. */
export async function seedExperts(data, { count, seed = 1, onProgress }) {
    const random = createRandom(seed);
    const pickCity = cityPicker(random);
    const rates = await readRates(data.db);
    const people = createPeople({ random, rates, pinKey: data.secrets.pins, typicalReviews: 2 });

    await transaction(data, async (trx) => {
        if (await hasPeople(trx)) {
            throw new OperatorError(
                'This database already has people in it. Samples go only into an empty one: set DATA_DIR or DATABASE_URL to a new place.',
            );
        }
        for (let made = 0; made < count;) {
            const rows = emptyRows();
            for (; made < count && rows.users.length < BATCH_SIZE; made++) {
                const place = pickCity();
                const point = scatter(random, place);
                people.addExpert(rows, { place, point, position: made / count });
            }
            await savePeople(data, trx, rows);
            onProgress?.(made, count);
        }
    });
}
