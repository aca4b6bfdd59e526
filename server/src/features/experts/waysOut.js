// What to offer when a search finds nobody. Each offer is counted by running the search it makes.
import { DISTANCE_STEPS } from '@expert-market/domain/facets';
import { CLEARED, hasPriceFilter } from '@expert-market/domain/filterRules';
import { bboxAround, bboxContains, shownDistanceKm } from '@expert-market/domain/geo';
import { bboxCentre } from '@expert-market/domain/mercator';
import { WORLD } from './mapIndex/expertTree.js';
import { rank } from './mapIndex/ranking.js';
import { Selection } from './mapIndex/selection.js';

const NEAREST_VIEW_KM = 2;
/** Covers those whose distance rounds down to the radius. */
const ROUNDING_KM = 0.05;

const isChosen = (value) => value === 0 || Boolean(Array.isArray(value) ? value.length : value);

function relaxations(filters) {
    const chosen = Object.entries(CLEARED).filter(([, patch]) =>
        Object.keys(patch).some((key) => isChosen(filters[key])),
    );
    return chosen.map(([criterion, patch]) => ({ kind: 'drop', criterion, patch, bbox: null }));
}

function furtherAfield(tree, search) {
    const { bbox, filters } = search;
    const isAboutViewer =
        filters.lat !== null && (filters.distance || bboxContains(bbox, filters.lat, filters.lng));
    const from = isAboutViewer ? filters : bboxCentre(bbox);
    const anywhere = { ...search, bbox: WORLD, filters: { ...filters, ...CLEARED.distance } };
    const [nearest] = rank(new Selection(tree, anywhere), {
        sort: 'distance',
        from,
        size: 1,
    }).entries;
    if (!nearest) return [];

    const distanceKm = shownDistanceKm(from, nearest.expert);
    const isTooFar = distanceKm > (filters.distance ?? Infinity);
    const jump = {
        kind: 'nearest',
        distanceKm,
        from: isAboutViewer ? 'viewer' : 'view',
        patch: isTooFar ? CLEARED.distance : {},
        bbox: bboxAround(nearest.expert, NEAREST_VIEW_KM),
    };
    const km = isTooFar && DISTANCE_STEPS.find((step) => step >= distanceKm);
    if (!km) return [jump];
    const circle = bboxAround(from, km + ROUNDING_KM);
    return [{ kind: 'distance', km, patch: { distance: km }, bbox: circle }, jump];
}

const ORDER = ['distance', 'unpriced', 'drop', 'reset', 'nearest'];
const bestFirst = (a, b) => ORDER.indexOf(a.kind) - ORDER.indexOf(b.kind) || b.count - a.count;

export function findWaysOut(tree, search) {
    const { filters } = search;
    const countWith = ({ patch, bbox }) =>
        new Selection(tree, {
            ...search,
            bbox: bbox ?? search.bbox,
            filters: { ...filters, ...patch },
        }).count();
    const thatHelp = (offers) =>
        offers.map((offer) => ({ ...offer, count: countWith(offer) })).filter(({ count }) => count);
    if (countWith({}) > 0) return [];

    const drops = relaxations(filters);
    const offers = thatHelp(drops);
    if (offers.length === 0 && drops.length > 1) {
        const patch = Object.assign({}, ...drops.map((drop) => drop.patch));
        offers.push(...thatHelp([{ kind: 'reset', patch, bbox: null }]));
    }
    if (hasPriceFilter(filters)) {
        offers.push(...thatHelp([{ kind: 'unpriced', patch: { unpriced: true }, bbox: null }]));
    }
    if (search.bbox) offers.push(...thatHelp(furtherAfield(tree, search)));
    return offers.sort(bestFirst);
}
