import { bboxContains } from '@expert-market/domain/geo';
import { bboxWidth } from '@expert-market/domain/mercator';
import { firstAtLeast } from '../../platform/sortedLists.js';
import { STEPS_PER_DEGREE, placeTable } from './bundledData.js';
import { placeAt } from './places.js';

const CELLS_ACROSS = 12;

/** The largest city of each cell of a grid over `bbox`, largest first: names spread over a map. */
export function citiesAcross(bbox) {
    const { lat: lats, lng: lngs, population, cityCount } = placeTable();
    const [, south, , north] = bbox;
    // Cells of a fixed world grid, so that panning keeps the same names.
    const span = Math.max(bboxWidth(bbox) * 360, north - south) * STEPS_PER_DEGREE;
    const side = 2 ** Math.ceil(Math.log2(Math.max(1, span / CELLS_ACROSS)));
    const columns = Math.ceil((360 * STEPS_PER_DEGREE) / side) + 1;
    const largest = new Map();

    const first = firstAtLeast(lats, south * STEPS_PER_DEGREE, cityCount);
    for (let row = first; row < cityCount && lats[row] <= north * STEPS_PER_DEGREE; row++) {
        if (!bboxContains(bbox, lats[row] / STEPS_PER_DEGREE, lngs[row] / STEPS_PER_DEGREE))
            continue;
        const cell = Math.floor(lats[row] / side) * columns + Math.floor(lngs[row] / side);
        const rival = largest.get(cell);
        if (rival === undefined || population[row] > population[rival]) largest.set(cell, row);
    }
    return [...largest.values()].sort((a, b) => population[b] - population[a]).map(placeAt);
}
