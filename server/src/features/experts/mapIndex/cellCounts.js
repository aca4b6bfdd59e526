import { CELL_POINTS } from '@expert-market/domain/mapAnswer';
import { worldSize, zoomToFit } from '@expert-market/domain/mercator';
import { GRID_BITS, GridWindow, gridX } from './grid.js';
import { MASK_WORDS, countRows, lowestRow } from './rowSets.js';

/** More than a 4K screen shows. A view with more cells has a zoom that does not go with its bbox. */
const MAX_CELLS = 2500;
const ASSUMED_SCREEN = { width: 1024, height: 1024 };
const LEVEL_AT_ZOOM_0 = Math.log2(worldSize(0) / CELL_POINTS);

export function windowFor(bbox, zoom = zoomToFit(bbox, ASSUMED_SCREEN)) {
    let window = new GridWindow(bbox, Math.floor(zoom) + LEVEL_AT_ZOOM_0);
    while (window.size > MAX_CELLS) window = new GridWindow(bbox, window.level - 1);
    return window;
}

function addRows(window, { lat, lng, y, experts }, mask) {
    for (let word = 0; word < MASK_WORDS; word++) {
        for (let bits = mask[word]; bits !== 0; bits &= bits - 1) {
            const row = lowestRow(word, bits);
            const x = gridX(lng[row]);
            const group = window.groupAt(x, y[row]);
            if (group.count === 0) {
                group.experts = experts;
                group.expertRow = row;
            }
            group.addPoint(lat[row], lng[row], x, y[row]);
        }
    }
}

/** Counts each match in its cell. A leaf that matches whole, inside one cell, is added as a sum. */
export function fillWindow(window, selection) {
    for (const leaf of selection.leaves) {
        const mask = selection.rowsOf(leaf);
        if (!mask) continue;
        const { whole } = leaf;
        if (whole.count > 1 && countRows(mask) === whole.count && window.isOneCell(whole)) {
            window.groupAt(whole.sumX / whole.count, whole.sumY / whole.count).addGroup(whole);
        } else {
            addRows(window, leaf, mask);
        }
    }
    return window;
}

/** The same matches in cells of twice the side. */
export function coarsen(window, bbox) {
    const coarser = new GridWindow(bbox, window.level - 1);
    const shift = GRID_BITS - window.level;
    for (const group of window.groups) {
        coarser.groupAt(group.column << shift, group.row << shift).addGroup(group);
    }
    return coarser;
}
