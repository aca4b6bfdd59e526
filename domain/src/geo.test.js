import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { bboxAround, bboxContains, haversineKm, shownDistanceKm, wrapLongitude } from './geo.js';

test('Nairobi is 440.7 km from Mombasa', () => {
    const nairobi = { lat: -1.286, lng: 36.817 };
    assert.equal(shownDistanceKm(nairobi, { lat: -4.043, lng: 39.668 }), 440.7);
});

test('the box round a circle holds every point of the circle, at poles and antimeridian too', () => {
    const between = (min, max) =>
        fc.integer({ min: min * 1e4, max: max * 1e4 }).map((n) => n / 1e4);
    const property = fc.property(
        between(-90, 90),
        between(-180, 180),
        between(-2, 2),
        between(-9, 9),
        (lat, lng, north, east) => {
            const other = [Math.max(-90, Math.min(90, lat + north)), wrapLongitude(lng + east)];
            const km = haversineKm(lat, lng, ...other) + 0.001;
            return bboxContains(bboxAround({ lat, lng }, km), ...other);
        },
    );
    fc.assert(property, { seed: 1, numRuns: 2000 });
});
