import { MAX_ZOOM, bboxHeight, bboxWidth, worldSize } from './mercator.js';

export const MAX_MARKERS = 150;

/** At a whole zoom, the side of a clustering cell and the least gap between markers, in points. */
export const CELL_POINTS = 64;
export const MARKER_GAP_POINTS = 48;

/** False if the members are too close for the deepest zoom to be sure of parting them. */
export const canSplit = ({ bbox }) =>
    Math.max(bboxWidth(bbox), bboxHeight(bbox)) * worldSize(MAX_ZOOM) >= 3 * CELL_POINTS;

function withChanges(markers, changed, removed) {
    const byId = new Map(markers.map((marker) => [marker.id, marker]));
    for (const id of removed) byId.delete(id);
    for (const marker of changed) byId.set(marker.id, marker);
    return [...byId.values()];
}

/** A map answer after a pin:update. Markers that it does not name stay the same objects. */
export const applyPinUpdate = (answer, { total, pins, clusters, removed }) => ({
    ...answer,
    total,
    pins: withChanges(answer.pins, pins, removed),
    clusters: withChanges(answer.clusters, clusters, removed),
});
