import { addIndex, childOf, createRecords, required } from './columns.js';

export async function up(db) {
    await createRecords(db, 'reports')
        .addColumn('reporterId', 'text', childOf('users'))
        .addColumn('targetType', 'text', required)
        .addColumn('targetId', 'text', required)
        .addColumn('reason', 'text', required)
        .addColumn('state', 'text', required)
        .execute();
    await addIndex(db, 'reports', 'state', 'createdAt', 'id');
}
