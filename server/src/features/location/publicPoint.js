import { createHmac } from 'node:crypto';
import { CELL_DEGREES } from '@expert-market/domain/location';

// In whole steps of about a metre, so that rounding never puts a spot in the next cell.
const STEPS_PER_DEGREE = 1e5;
const CELL = Math.round(CELL_DEGREES * STEPS_PER_DEGREE);

// The north pole and the 180th meridian belong to the last cell, which keeps every spot on Earth.
const cellOf = (degrees, limit) =>
    Math.min(Math.floor(degrees / CELL_DEGREES), (limit * STEPS_PER_DEGREE) / CELL - 1);

/** The one spot that stands for this person anywhere in the grid cell that holds `point`. */
export function publicPoint(key, userId, point) {
    const row = cellOf(point.lat, 90);
    const column = cellOf(point.lng, 180);
    const hash = createHmac('sha256', key).update(`${userId} ${row} ${column}`).digest();
    const spotIn = (cell, random) => (cell * CELL + 1 + (random % (CELL - 1))) / STEPS_PER_DEGREE;
    return { lat: spotIn(row, hash.readUInt32BE(0)), lng: spotIn(column, hash.readUInt32BE(4)) };
}
