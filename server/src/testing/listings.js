import { markChanged, transaction } from '../platform/transaction.js';
import { uploadPhoto } from './media.js';

export const PLACE_IDS = { nairobi: '184745', mombasa: '186301', paris: '2988507' };

export const JOB = {
    title: 'Rewire a shop',
    description: 'Two rooms and a new meter board.',
    category: 'trades',
    placeId: PLACE_IDS.nairobi,
    remote: false,
    scope: 'local',
};

export const ITEM = {
    kind: 'product',
    title: 'Oak stool',
    description: 'Made by hand.',
    category: 'trades',
};

export const postJob = (person, fields) => person.post('/jobs', { ...JOB, ...fields });

export const applyTo = (person, job, fields) =>
    person.post(`/jobs/${job.id}/applications`, { note: 'I can start on Monday.', ...fields });

export async function postItem(person, fields = {}) {
    const photoIds = fields.photoIds ?? [(await uploadPhoto(person, 'showcase')).id];
    return person.post('/showcase', { ...ITEM, ...fields, photoIds });
}

/** Every item of a list, from its page `query.page` on. */
export async function readAllPages(person, path, query = {}) {
    const { items, nextPage: page } = await person.get(path, query);
    return page ? [...items, ...(await readAllPages(person, path, { ...query, page }))] : items;
}

export async function isOnBoard(person, board, { id }, query) {
    const listed = await readAllPages(person, `/boards/${board}`, query);
    return listed.some((listing) => listing.id === id);
}

/** Hides a job or an item, or shows it again, as a moderator's decision does. */
export const moderate = (ctx, targetType, { id }, hidden) =>
    transaction(ctx, async (trx) => {
        await trx
            .updateTable(targetType === 'job' ? 'jobs' : 'showcaseItems')
            .set({ hiddenAt: hidden ? new Date().toISOString() : null })
            .where('id', '=', id)
            .execute();
        await ctx.events.emit('content:moderated', trx, { targetType, targetId: id, hidden });
    });

/** Sets or clears a person's `deletedAt`, `suspendedAt` or `hiddenAt`. */
export const flagPerson = (ctx, { id }, column, at = new Date().toISOString()) =>
    transaction(ctx, async (trx) => {
        await trx.updateTable('users').set(column, at).where('id', '=', id).execute();
        markChanged(trx, id);
    });
