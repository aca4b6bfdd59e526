// Both databases store flags as 0 or 1 and lists as JSON text. Columns are known by name.
import { OperationNodeTransformer } from 'kysely';

const FLAGS = [
    'isModerator',
    'expertMode',
    'globalVisible',
    'verified',
    'exactPin',
    'remote',
    'read',
];
const JSON_VALUES = ['titles', 'categories', 'photoIds', 'mutedNotifications', 'json'];

export const storedForm = (value) => (typeof value === 'boolean' ? Number(value) : value);

class FlagsAsNumbers extends OperationNodeTransformer {
    transformValue(node) {
        return { ...node, value: storedForm(node.value) };
    }

    transformPrimitiveValueList(node) {
        return { ...node, values: node.values.map(storedForm) };
    }
}

const flagsAsNumbers = new FlagsAsNumbers();

function revive(rows, columns, convert) {
    for (const column of columns.filter((name) => name in rows[0])) {
        for (const row of rows) if (row[column] !== null) row[column] = convert(row[column]);
    }
}

/** Turns stored flags and lists back into values, in place. */
export function reviveRows(rows) {
    if (rows.length > 0) {
        revive(rows, FLAGS, Boolean);
        revive(rows, JSON_VALUES, JSON.parse);
    }
    return rows;
}

/** Writers pass booleans as they are, and lists through JSON.stringify. Readers get both back. */
export const columnTypes = {
    transformQuery: ({ node }) => flagsAsNumbers.transformNode(node),
    async transformResult({ result }) {
        reviveRows(result.rows);
        return result;
    },
};
