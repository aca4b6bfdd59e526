import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { isInBox } from './testing/bruteForce.js';
import * as random from './testing/randomExperts.js';
import { WatchesByPlace } from './watchesByPlace.js';

test('a change reaches every watch that has it in view, and none that has ended', () => {
    const watches = fc.sample(random.view, { seed: 4, numRuns: 400 }).map(({ bbox }) => ({ bbox }));
    const filed = new WatchesByPlace();
    watches.forEach((watch) => filed.add(watch));
    watches.splice(300).forEach((watch) => filed.delete(watch));

    const property = fc.property(random.point, (point) => {
        const near = new Set(filed.near(point.lng));
        const inView = watches.filter(({ bbox }) => isInBox(bbox, point));
        assert.ok(inView.every((watch) => near.has(watch)));
        assert.ok([...near].every((watch) => watches.includes(watch)));
        assert.ok(near.size < watches.length);
    });
    fc.assert(property, { seed: 5, numRuns: 300 });
});
