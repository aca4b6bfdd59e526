import { BUILT_IN_CATEGORIES } from '@expert-market/domain/categories';
import { invalidField } from '@expert-market/domain/errors';
import { hasRate } from '@expert-market/domain/money';
import { readStoredValue } from '../../platform/storedValues.js';
import bundled from './currencies.json' with { type: 'json' };

export const CATALOG_SUBJECT = 'catalog';

export const currencyOfCountry = (countryCode) => bundled.byCountry[countryCode] ?? 'USD';

export const readRates = async (db) => (await readStoredValue(db, 'rates')) ?? bundled.rates;

export const readAddedCategories = async (db) => (await readStoredValue(db, 'categories')) ?? [];

/** Categories and exchange rates, kept current as the operator changes them. */
export async function openCatalog({ db, changes }) {
    const catalog = {
        /** Features add what the app must know before sign-in, such as sign-in providers. */
        announcements: {},
        requireCategories(keys, field) {
            const isKnown = (key) => catalog.categories.some((category) => category.key === key);
            if (keys && !keys.every(isKnown)) throw invalidField(field, 'UNKNOWN_CATEGORY');
        },
        requireCurrency(code) {
            if (code && !hasRate(code, catalog.rates))
                throw invalidField('currency', 'UNKNOWN_CURRENCY');
        },
    };

    async function load() {
        const added = await readAddedCategories(db);
        catalog.rates = await readRates(db);
        catalog.categories = [...BUILT_IN_CATEGORIES, ...added];
    }

    await changes.follow((subjects) => subjects.includes(CATALOG_SUBJECT) && load(), load);
    return catalog;
}

/** Checks parsed filters against the catalog and fills in the viewer's point and currency. */
export function resolveFilters(catalog, viewer, filters) {
    catalog.requireCategories(filters.category, 'category');
    catalog.requireCurrency(filters.currency);
    // A spread is several times slower here, since every request's filters have a different shape.
    const resolved = Object.assign({}, filters, {
        currency: filters.currency ?? currencyOfCountry(viewer.countryCode),
        lat: filters.lat ?? viewer.lat,
        lng: filters.lng ?? viewer.lng,
    });
    if (resolved.distance !== undefined && resolved.lat === null) {
        throw invalidField('distance', 'LOCATION_NEEDED');
    }
    return resolved;
}
