import { setImmediate as nextTurn } from 'node:timers/promises';
import { personOf } from '../../platform/viewers.js';
import { ExpertTree } from './mapIndex/expertTree.js';
import { readAllExpertRows, readExpertRows } from './queries.js';
import { looksDifferent, toRecord } from './records.js';

/** Each change may rebuild two leaves, so this many keep a turn of the event loop short. */
const CHANGES_PER_TURN = 4;

async function loadRecords(db) {
    const records = [];
    for await (const rows of readAllExpertRows(db))
        for (const row of rows) records.push(toRecord(row));
    return records;
}

async function readChanges(db, tree, ids) {
    const rows = await readExpertRows(db, ids);
    const records = new Map(rows.map((row) => [row.id, toRecord(row)]));
    return ids
        .map((id) => ({ before: tree.find(id), after: records.get(id) }))
        .filter(({ before, after }) => looksDifferent(before, after));
}

/**
 * Loads the index and keeps it equal to the database. The listener hears of `expertsChanged`
 * (records before and after), `peopleChanged` (ids, experts or not) and `ratesChanged`.
 */
export async function openLiveTree({ db, changes, catalog }, listener) {
    let tree;

    async function follow(subjects) {
        if (JSON.stringify(catalog.rates) !== JSON.stringify(tree.rates)) {
            await tree.changeRates(catalog.rates, nextTurn);
            listener.ratesChanged();
        }
        const changed = await readChanges(db, tree, subjects);
        for (let start = 0; start < changed.length; start += CHANGES_PER_TURN) {
            if (start > 0) await nextTurn();
            const some = changed.slice(start, start + CHANGES_PER_TURN);
            tree.apply(some);
            listener.expertsChanged(some);
        }
        listener.peopleChanged(subjects.map(personOf));
    }

    await changes.follow(follow, async () => {
        tree = new ExpertTree(await loadRecords(db), catalog.rates);
    });
    return tree;
}
