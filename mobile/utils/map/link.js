import { SORTS } from '@expert-market/domain/expertOrder';
import { filterQuery, toQuery } from '@expert-market/domain/filterQuery';
import { CLEARED, hasPriceFilter } from '@expert-market/domain/filterRules';
import { bboxContains } from '@expert-market/domain/geo';
import { cameraAt, roundTo } from './camera';

export const DEFAULT_SORT = 'distance';

const FILTER_KEYS = [...Object.values(CLEARED).flatMap(Object.keys), 'currency'];
export const LINK_KEYS = ['at', ...FILTER_KEYS, 'sort'];

/** A hundredth of a degree is about 1.1 km; at this zoom the shift still leaves the place in view. */
const BLURRED = { decimals: 2, maxZoom: 14 };

const pick = (values, keys) => toQuery(Object.fromEntries(keys.map((key) => [key, values[key]])));

/** The filters that are set, as strings. Never the viewer's point. */
export const filterParams = (filters) => pick(filters, FILTER_KEYS);

/** One spelling of a link's own parameters, for comparing links. */
export const linkText = (params) => JSON.stringify(pick(params, LINK_KEYS));

/** The map opens centred on the viewer, so a view that holds their point is blurred. */
export function toLink({ camera, bbox, filters, sort }, viewer) {
    const { decimals, maxZoom } =
        !bbox || bboxContains(bbox, viewer.lat, viewer.lng)
            ? BLURRED
            : { decimals: 5, maxZoom: Infinity };
    const at = [
        roundTo(camera.lat, decimals),
        roundTo(camera.lng, decimals),
        roundTo(Math.min(camera.zoom, maxZoom), 2),
    ];
    return { at: at.join(), ...filterParams(filters), ...(sort !== DEFAULT_SORT && { sort }) };
}

function readCamera(at) {
    const numbers = String(at).split(',').map(parseFloat);
    const [lat, lng, zoom] = numbers;
    const isValid = numbers.length === 3 && numbers.every(Number.isFinite) && Math.abs(lat) <= 90;
    return isValid ? cameraAt({ lat, lng }, zoom) : null;
}

/** Reads what it can. `isDamaged` tells that a part had to be left out. */
export function readLink(params, localCurrency) {
    const given = filterParams(params);
    const issues = filterQuery.safeParse(given).error?.issues ?? [];
    const sound = Object.entries(given).filter(
        ([key]) => !issues.some(({ path }) => path[0] === key),
    );
    const parsed = filterQuery.safeParse(Object.fromEntries(sound)).data ?? {};
    const camera = readCamera(params.at);
    return {
        camera,
        filters: hasPriceFilter(parsed) ? { currency: localCurrency, ...parsed } : parsed,
        sort: SORTS.includes(params.sort) ? params.sort : DEFAULT_SORT,
        isDamaged: issues.length > 0 || (params.at !== undefined && !camera),
    };
}
