import { CELL_POINTS, MARKER_GAP_POINTS, MAX_MARKERS } from '@expert-market/domain/mapAnswer';
import { latitudeAt, longitudeAt } from '@expert-market/domain/mercator';
import { coarsen, fillWindow, windowFor } from './cellCounts.js';
import { GRID_SIZE } from './grid.js';

const largestFirst = (a, b) => b.count - a.count || a.row - b.row || a.column - b.column;

/** A difference in x, the short way round the world. */
const across = (dx) => Math.min(Math.abs(dx), GRID_SIZE - Math.abs(dx));

/**
 * Groups on either side of a cell's edge could overlap on screen, so each joins the first larger
 * one that it would touch. That one stays where it is, which keeps the gap to all others.
 * Gives null if more than MAX_MARKERS are left.
 */
function spaceOut({ groups, shift }) {
    const gap = (2 ** shift * MARKER_GAP_POINTS) / CELL_POINTS;
    const markers = [];
    for (const group of groups.sort(largestFirst)) {
        const x = group.sumX / group.count;
        const y = group.sumY / group.count;
        const touched = markers.find(
            (marker) => Math.abs(marker.y - y) < gap && across(marker.x - x) < gap,
        );
        if (touched) touched.groups.push(group);
        else if (markers.push({ x, y, groups: [group] }) > MAX_MARKERS) return null;
    }
    return markers;
}

const rounded = (degrees, low, high) =>
    Math.min(high, Math.max(low, Math.round(degrees * 1e6) / 1e6));

function toCluster({ x, y, groups }, level) {
    const [anchor] = groups;
    // Longitudes as seen from the anchor, for members on the other side of the antimeridian.
    const unwrapped = (lng) => lng + 360 * Math.round((anchor.west - lng) / 360);
    let { west, south, east, north } = anchor;
    let count = 0;
    for (const group of groups) {
        count += group.count;
        if (unwrapped(group.west) < unwrapped(west)) west = group.west;
        if (unwrapped(group.east) > unwrapped(east)) east = group.east;
        south = Math.min(south, group.south);
        north = Math.max(north, group.north);
    }
    return {
        id: `${level}/${anchor.column}/${anchor.row}`,
        lat: rounded(latitudeAt(y / GRID_SIZE), anchor.south, anchor.north),
        lng: rounded(longitudeAt(x / GRID_SIZE), anchor.west, anchor.east),
        count,
        bbox: [west, south, east, north],
    };
}

/** What the map draws: `experts` who stand alone, and `clusters` of the rest. */
export function markersOf(selection, bbox, zoom) {
    let window = fillWindow(windowFor(bbox, zoom), selection);
    let markers;
    while (!(markers = spaceOut(window))) window = coarsen(window, bbox);

    const answer = { total: 0, experts: [], clusters: [] };
    for (const group of window.groups) answer.total += group.count;
    for (const marker of markers) {
        const { count, experts, expertRow } = marker.groups[0];
        if (count === 1 && marker.groups.length === 1) answer.experts.push(experts.at(expertRow));
        else answer.clusters.push(toCluster(marker, window.level));
    }
    return answer;
}
