import { isListed } from '../../platform/visibility.js';
import { Board } from './board.js';

const ROWS_PER_READ = 2000;

const ownerColumns = (eb) => [
    'users.id as ownerId',
    'users.pinLat as ownerLat',
    'users.pinLng as ownerLng',
    eb.parens(isListed(eb)).as('ownerIsListed'),
];

/**
 * Loads a board and keeps it equal to the database. A source has its `table`, the `subjectPrefix`
 * of its entries in the change log, and `selectForBoard(db)`: its open rows, joined to users.
 */
export async function openBoard(
    { db, changes, catalog },
    { table, subjectPrefix, selectForBoard },
) {
    const board = new Board();
    const [createdAt, id] = [`${table}.createdAt`, `${table}.id`];
    const selectRows = () => selectForBoard(db).select([createdAt, id]).select(ownerColumns);

    async function load() {
        board.setRates(catalog.rates);
        let last = { createdAt: '', id: '' };
        while (last) {
            const rows = await selectRows()
                .where((eb) =>
                    eb(eb.refTuple(createdAt, id), '>', eb.tuple(last.createdAt, last.id)),
                )
                .orderBy(createdAt)
                .orderBy(id)
                .limit(ROWS_PER_READ)
                .execute();
            rows.forEach((row) => board.add(row));
            last = rows.at(-1);
        }
    }

    async function follow(subjects) {
        board.setRates(catalog.rates);
        const ownerIds = subjects.filter((subject) => board.hasOwner(subject));
        if (ownerIds.length > 0) {
            const owners = db.selectFrom('users').select(ownerColumns).where('id', 'in', ownerIds);
            (await owners.execute()).forEach((row) => board.setOwner(row));
        }
        const ids = subjects
            .filter((subject) => subject.startsWith(subjectPrefix))
            .map((subject) => subject.slice(subjectPrefix.length));
        if (ids.length > 0) {
            const rows = await selectRows().where(id, 'in', ids).execute();
            ids.forEach((changed) => board.remove(changed));
            rows.forEach((row) => board.add(row));
        }
    }

    await changes.follow(follow, load);
    return board;
}
