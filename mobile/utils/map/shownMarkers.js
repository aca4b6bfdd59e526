import { createMatcher } from '@expert-market/domain/filterRules';
import { bboxContains } from '@expert-market/domain/geo';
import { filterParams } from './link';
import { joinOverlapping } from './markerLayout';
import { savedIn } from './savedExperts';

const NOTHING = { pins: [], clusters: [], matches: [], total: null, isStale: false, isBlank: true };

const answers = (answer, filters) =>
    answer && JSON.stringify(filterParams(answer.query)) === JSON.stringify(filterParams(filters));

/**
 * What to draw while online. Until the server has answered these filters, the last pins go through
 * the same predicate here, and clusters, whose members are unknown, are marked stale. `matches` are
 * the single pins in view, and `total` is null while it is not known.
 */
export function liveMarkers(answer, { filters, bbox, viewer, rates }) {
    if (!answer || !bbox) return NOTHING;
    const { pins, clusters, total } = answer;
    if (answers(answer, filters)) return { pins, clusters, matches: pins, total, isStale: false };
    const passing = pins.filter(createMatcher({ ...filters, ...viewer }, rates));
    const matches = passing.filter(({ lat, lng }) => bboxContains(bbox, lat, lng));
    return { pins: passing, clusters, matches, total: null, isStale: true };
}

/** Puts each match that the server had counted in a cluster among that cluster's `members`. */
function sortIntoClusters(matches, answer) {
    const single = new Set(answer.pins.map(({ id }) => id));
    const clusters = answer.clusters.map((cluster) => ({ ...cluster, members: [] }));
    const pins = [];
    for (const expert of matches) {
        const home = clusters.find(
            ({ bbox, count, members }) =>
                members.length < count && bboxContains(bbox, expert.lat, expert.lng),
        );
        (home && !single.has(expert.id) ? home.members : pins).push(expert);
    }
    return { pins, clusters };
}

/** Zoomed in, saved members stand at their own points, and the cluster counts the rest. */
const withMembersOut = ({ pins, clusters }) => ({
    pins: [...pins, ...clusters.flatMap(({ members }) => members)],
    clusters: clusters
        .filter(({ count, members }) => count > members.length)
        .map((cluster) => ({
            ...cluster,
            count: cluster.count - cluster.members.length,
            members: [],
        })),
});

/**
 * The same offline, where `matches` are the `saved` experts and each cluster lists its saved
 * `members`. The server's clusters stay only under the filters that they were counted with.
 */
export function savedMarkers(answer, saved, { filters, bbox, zoom, viewer, rates }) {
    if (!bbox || (!answer && saved.length === 0)) return NOTHING;
    const matches = savedIn(saved, answer, bbox, filters.q).filter(
        createMatcher({ ...filters, ...viewer }, rates),
    );
    let markers = { pins: matches, clusters: [] };
    if (answers(answer, filters)) {
        markers = sortIntoClusters(matches, answer);
        if (zoom >= Number(answer.query.zoom) + 1) markers = withMembersOut(markers);
    }
    return { ...joinOverlapping(markers, zoom), matches, total: matches.length, isStale: true };
}
