import { createMatcher } from '@expert-market/domain/filterRules';
import { bboxContains } from '@expert-market/domain/geo';
import { filterParams } from './link';
import { joinOverlapping } from './markerLayout';

const sameFilters = (a, b) => JSON.stringify(filterParams(a)) === JSON.stringify(filterParams(b));

/**
 * What to draw from the last answer. When that is not the server's word on these filters, pins go
 * through the same predicate here, and clusters, whose members are unknown, are marked stale.
 * `matches` are the single pins in view, and `total` is null while it is not known.
 */
export function shownMarkers(answer, { filters, bbox, zoom, viewer, rates, isOffline }) {
    if (!answer || !bbox)
        return { pins: [], clusters: [], matches: [], total: null, isStale: false };
    const { pins, clusters, total, query } = answer;
    if (!isOffline && sameFilters(query, filters)) {
        return { pins, clusters, matches: pins, total, isStale: false };
    }
    const passing = pins.filter(createMatcher({ ...filters, ...viewer }, rates));
    const matches = passing.filter(({ lat, lng }) => bboxContains(bbox, lat, lng));
    const kept = { pins: passing, clusters };
    const isZoomedOut = isOffline && zoom < Number(query.zoom);
    return {
        ...(isZoomedOut ? joinOverlapping(kept, zoom) : kept),
        matches,
        total: isOffline ? matches.length : null,
        isStale: true,
    };
}
