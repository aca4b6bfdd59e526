import { BUILT_IN_CATEGORIES } from '@expert-market/domain/categories';
import { wrapLongitude } from '@expert-market/domain/geo';
import { viewAround } from '@expert-market/domain/mercator';
import fc from 'fast-check';

export const RATES = { perUsd: { USD: 1, KES: 129.5, EUR: 0.92, XAF: 603.5, XOF: 603.5 } };
const extraCategories = Array.from({ length: 30 }, (_, at) => ({ key: `added_${at}` }));
export const CATEGORIES = [...BUILT_IN_CATEGORIES, ...extraCategories];

/** A city, both sides of the antimeridian, the origin, and beyond the top of the map. */
const HUBS = [
    { lat: -1.286, lng: 36.817 },
    { lat: -17, lng: 179.99 },
    { lat: -17, lng: -180 },
    { lat: 0, lng: 0 },
    { lat: 86, lng: 10 },
];
const TITLES = [
    'Plumber',
    'Fundi wa umeme',
    'Électricien bâtiment',
    'C++ developer',
    'Vet',
    'Veteran coach',
];
const NAMES = ['Amina Otieno', 'Tom Baker', 'Éloïse N’Diaye', ''];
const SEARCHES = [
    'plumb',
    'ELECTRICIAN',
    'c++',
    'vétérinaire',
    'baker',
    'boulanger',
    'amina fundi',
    'e',
    '%',
    'zz',
];

const either = fc.constantFrom;
const orNull = (arbitrary) => fc.option(arbitrary, { freq: 4 });
const rarely = (arbitrary) => fc.oneof({ weight: 2, arbitrary: fc.constant(undefined) }, arbitrary);
const even = (min, max) => fc.noBias(fc.integer({ min, max }));
const amount = either(0, 5, 10, 100, 129.5, 1000, 1500, 6035, 1e6);
const currency = either(...Object.keys(RATES.perUsd));
const categories = (keys) =>
    fc.uniqueArray(either(...keys.map(({ key }) => key)), { maxLength: 5 });

const pointNear = (hubs) =>
    fc
        .tuple(
            either(...hubs),
            either(0, 1e-5, 1e-4, 1e-3, 0.02, 0.3),
            even(-300, 300),
            even(-300, 300),
        )
        .map(([hub, scale, north, east]) => ({
            lat: Math.max(-90, Math.min(90, hub.lat + north * scale)),
            lng: wrapLongitude(hub.lng + east * scale),
        }));
export const point = pointNear(HUBS);

const priceRange = fc
    .tuple(orNull(amount), orNull(amount))
    .map(([a, b]) =>
        b !== null && a > b ? { priceMin: b, priceMax: a } : { priceMin: a, priceMax: b },
    );

const merged = (...parts) => fc.tuple(...parts).map((values) => Object.assign({}, ...values));

/** A body for PATCH /me/profile. */
export const profile = merged(
    fc.record({
        titles: fc.uniqueArray(either(...TITLES), { maxLength: 2 }),
        categories: categories(BUILT_IN_CATEGORIES.slice(0, 5)).filter((keys) => keys.length > 0),
        yearsExperience: orNull(even(0, 25)),
        currency,
    }),
    priceRange,
);

/** A row as the index reads it from the database. */
export const expertRow = merged(
    profile.map(({ titles, ...rest }) => ({ ...rest, titlesJson: JSON.stringify(titles) })),
    point.map(({ lat, lng }) => ({ pinLat: lat, pinLng: lng })),
    fc.record({
        id: fc.noBias(fc.uuid()),
        displayName: either(...NAMES),
        categoriesJson: categories(CATEGORIES).map((keys) => JSON.stringify(keys)),
        serviceNames: orNull(either('Bread, baker’s dozen', 'Wiring\nSolar')),
        ratingAvg: orNull(even(100, 500).map((hundredths) => hundredths / 100)),
        ratingCount: even(1, 3),
        verified: fc.boolean(),
        expertMode: either(true, true, true, false),
        globalVisible: fc.boolean(),
        locationMode: fc.constant('gps'),
        cardDetails: fc.constant(''),
    }),
);

export const filtersNear = (hubs, offered = CATEGORIES) =>
    merged(
        rarely(priceRange),
        pointNear(hubs),
        fc.record({
            currency,
            category: rarely(categories(offered)),
            unpriced: rarely(fc.boolean()),
            ratingMin: rarely(either(1, 3, 3.3, 4, 4.5, 5)),
            years: rarely(even(0, 20)),
            distance: rarely(either(1, 2.5, 30, 200)),
            verified: rarely(fc.boolean()),
            q: rarely(either(...SEARCHES)),
        }),
    );
export const filters = filtersNear(HUBS);

const viewNear = (hubs) =>
    fc
        .tuple(
            pointNear(hubs),
            even(0, 190).map((tenths) => tenths / 10),
            either({ width: 390, height: 844 }, { width: 2560, height: 1440 }),
        )
        .map(([centre, zoom, screen]) => ({ bbox: viewAround(centre, zoom, screen), zoom }));
export const view = fc.oneof(
    { weight: 5, arbitrary: viewNear(HUBS) },
    fc.record({
        bbox: either([-180, -90, 180, 90], [10, -90, 9, 90], [0, 0, 0, 0]),
        zoom: rarely(even(0, 24)),
    }),
);
