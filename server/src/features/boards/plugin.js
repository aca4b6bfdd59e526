import { invalidField } from '@expert-market/domain/errors';
import { listOf, pageQuery } from '@expert-market/domain/fields';
import { CRITERIA, filterQuery } from '@expert-market/domain/filterQuery';
import { shownDistanceKm } from '@expert-market/domain/geo';
import * as z from 'zod';
import { PAGE_SIZE, decodePage, timeAndId, toPage } from '../../platform/pages.js';
import { resolveFilters } from '../catalog/index.js';
import { jobSource } from '../jobs/index.js';
import { itemSource } from '../showcase/index.js';
import { openBoard } from './liveBoard.js';
import { localTo, shownTo, sievesOf } from './selection.js';

const querystring = filterQuery.safeExtend(pageQuery.shape);

function readPosition(page) {
    const [createdAt, id] = decodePage(page, timeAndId);
    return { createdAt, id };
}

function aroundViewer(board, viewer, filters) {
    if (filters.lat === null) throw invalidField('lat', 'LOCATION_NEEDED');
    const isAtSavedPoint = filters.lat === viewer.lat && filters.lng === viewer.lng;
    return [localTo(board, filters, isAtSavedPoint ? viewer.placeId : undefined)];
}

export default async function boardsPlugin(api, ctx) {
    function addBoard(name, board, source, ownSieves = () => []) {
        const card = source.cardAnswer.extend({ distanceKm: z.number().nullable() });
        const schema = { querystring, response: { 200: listOf(card) } };

        api.get(`/boards/${name}`, { schema }, async ({ viewer, query }) => {
            const distance = CRITERIA[name].includes('distance') ? query.distance : undefined;
            const filters = resolveFilters(ctx.catalog, viewer, { ...query, distance });
            const sieves = [
                ...ownSieves(board, viewer, filters),
                ...sievesOf(board, filters, ctx.catalog.rates),
                shownTo(board, viewer),
            ];
            const found = board.newest(
                sieves,
                PAGE_SIZE + 1,
                query.page && readPosition(query.page),
            );
            const { items, nextPage } = toPage(found, ({ createdAt, id }) => [createdAt, id]);

            // Memory only picks the ids. What is shown, and whether it may be, is the database's word.
            const ids = items.map(({ id }) => id);
            const cards = ids.length > 0 ? await source.readCards(ctx.db, viewer, ids) : [];
            const distanceTo = (point) =>
                filters.lat === null || point.lat === null ? null : shownDistanceKm(filters, point);
            return {
                items: cards
                    .sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id))
                    .map((shown) => ({ ...shown, distanceKm: distanceTo(shown) })),
                nextPage,
            };
        });
    }

    const jobs = await openBoard(ctx, jobSource);
    addBoard('jobsLocal', jobs, jobSource, aroundViewer);
    addBoard('jobsGlobal', jobs, jobSource);
    addBoard('showcase', await openBoard(ctx, itemSource), itemSource);
}
