import { setImmediate as nextTurn } from 'node:timers/promises';
import { personOf } from '../../platform/viewers.js';
import { ExpertTree } from './mapIndex/expertTree.js';
import { readAllExperts, readExperts } from './queries.js';
import { looksDifferent } from './records.js';

/** Each change may rebuild two leaves, so this many keep a turn of the event loop short. */
const CHANGES_PER_TURN = 4;

async function readChanges(db, tree, ids) {
    const records = new Map((await readExperts(db, ids)).map((expert) => [expert.id, expert]));
    return ids
        .map((id) => ({ before: tree.find(id), after: records.get(id) }))
        .filter(({ before, after }) => looksDifferent(before, after));
}

/**
 * Loads the index and keeps it equal to the database. The listener hears of `expertsChanged`
 * (records before and after), `peopleChanged` (ids, experts or not) and `ratesChanged`.
 */
export async function openLiveTree({ db, dialect, changes, catalog }, listener) {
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
        tree = await ExpertTree.load(readAllExperts({ db, dialect }), catalog.rates);
    });
    return tree;
}
