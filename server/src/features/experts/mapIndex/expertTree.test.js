import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { toRecord } from '../records.js';
import { RATES, expertRow } from '../testing/randomExperts.js';
import { ExpertTree } from './expertTree.js';
import { PackedExperts } from './packedExperts.js';

test('a packed record comes back as it went in, whatever the name', () => {
    const named = fc
        .tuple(
            expertRow,
            fc.string({ unit: 'binary' }),
            fc.constantFrom('gps', 'manual'),
            fc.boolean(),
        )
        .map(([row, displayName, locationMode, exactPin]) =>
            toRecord({ ...row, displayName, locationMode, exactPin }),
        );
    const property = fc.property(fc.array(named), (experts) =>
        assert.deepEqual(new PackedExperts(experts).all(), experts),
    );
    fc.assert(property, { seed: 3 });
});

test('everyone is found by id through splits, moves and departures, though ids end alike', async () => {
    const endAlike = (row, at) => ({ ...row, id: `${row.id.slice(0, -7)}000000${at % 10}` });
    const rows = fc.sample(expertRow, { seed: 2, numRuns: 2600 }).map(endAlike);
    const everyone = rows.slice(0, 2400).map(toRecord);
    const tree = await ExpertTree.load(
        [everyone.slice(0, 1100), everyone.slice(1100, 1800)],
        RATES,
    );
    tree.apply(everyone.slice(1800).map((after) => ({ after })));

    const changes = rows.slice(2400).map((row, at) => {
        const before = everyone[at * 12];
        return { before, after: at % 2 ? toRecord({ ...row, id: before.id }) : undefined };
    });
    tree.apply(changes);

    const expected = new Map(everyone.map((expert) => [expert.id, expert]));
    for (const { before, after } of changes) expected.set(before.id, after);
    for (const [id, expert] of expected) assert.deepEqual(tree.find(id), expert);
    assert.equal(tree.find('catalog'), undefined);
});
