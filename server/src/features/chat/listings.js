// The jobs and items that inquiries are about. Titles are read afresh, so a removed one has none.
import { isInquiry } from '@expert-market/domain/chat';

const SELECT_LISTINGS = {
    job: (db, ownerIds) =>
        db.selectFrom('jobs').where('posterId', 'in', ownerIds).where('deletedAt', 'is', null),
    showcase: (db, ownerIds) =>
        db
            .selectFrom('showcaseItems')
            .where('ownerId', 'in', ownerIds)
            .where('state', '!=', 'hidden'),
};

/** Titles by id, of those listings named by `records` that belong to one of the two members. */
export async function readTitles(db, { userId, partnerId }, records) {
    const titles = new Map();
    const inquiries = records.filter(isInquiry);
    for (const [type, select] of Object.entries(SELECT_LISTINGS)) {
        const ids = inquiries.filter((it) => it.contextType === type).map((it) => it.contextId);
        if (ids.length === 0) continue;
        const rows = await select(db, [userId, partnerId])
            .select(['id', 'title'])
            .where('id', 'in', ids)
            .where('hiddenAt', 'is', null)
            .execute();
        for (const { id, title } of rows) titles.set(id, title);
    }
    return titles;
}
