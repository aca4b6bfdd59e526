// The questions that routes and watches ask of the index.
import { invalidField } from '@expert-market/domain/errors';
import { id } from '@expert-market/domain/fields';
import { shownDistanceKm } from '@expert-market/domain/geo';
import * as z from 'zod';
import { notFound } from '../../platform/errors.js';
import { PAGE_SIZE, decodePage, toPage } from '../../platform/pages.js';
import { isBlocked } from '../../platform/visibility.js';
import { resolveFilters } from '../catalog/index.js';
import { mediaUrl, thumbnailUrl } from '../media/index.js';
import { facetsOf } from './mapIndex/facetCounts.js';
import { markersOf } from './mapIndex/markers.js';
import { rank } from './mapIndex/ranking.js';
import { Selection } from './mapIndex/selection.js';
import { readCardDetails } from './queries.js';
import { toPin } from './records.js';

/** Checks a parsed query and ties it to its viewer. Without a bbox it is of the global board. */
export const toSearch = (catalog, viewer, query) => ({
    bbox: query.bbox,
    filters: resolveFilters(
        catalog,
        viewer,
        query.bbox ? query : { ...query, distance: undefined },
    ),
    blockedIds: viewer.blockedIds,
});

export const findMarkers = (tree, search) =>
    markersOf(new Selection(tree, search), search.bbox, search.filters.zoom);

export const toMapAnswer = ({ total, experts, clusters }) => ({
    total,
    pins: experts.map(toPin),
    clusters,
});

export const findFacets = (tree, search, { categories }) =>
    facetsOf(new Selection(tree, search), search.filters.currency, categories);

async function toCards(db, experts, from) {
    const details = await readCardDetails(
        db,
        experts.map((expert) => expert.id),
    );
    return experts.map((expert) => {
        const { photoId, cityName, countryCode, lastActiveAt } = details.get(expert.id);
        const isMeasurable = from.lat !== null && expert.lat !== null;
        return {
            ...toPin(expert),
            titles: expert.titles,
            photoUrl: mediaUrl(photoId),
            thumbnailUrl: thumbnailUrl(photoId),
            cityName,
            countryCode,
            lastActiveAt,
            distanceKm: isMeasurable ? shownDistanceKm(from, expert) : null,
        };
    });
}

function chooseSort({ bbox, filters }) {
    const hasPoint = filters.lat !== null;
    if (filters.sort === 'distance' && !hasPoint) throw invalidField('sort', 'LOCATION_NEEDED');
    return filters.sort ?? (bbox && hasPoint ? 'distance' : 'rating');
}

const listPosition = z.tuple([z.number(), id]);

/** Pages by position, so that people who come and go between pages cause no repeats or gaps. */
export async function listCards(db, tree, search) {
    const { filters } = search;
    const { total, entries } = rank(new Selection(tree, search), {
        sort: chooseSort(search),
        from: filters,
        after: filters.page ? decodePage(filters.page, listPosition) : undefined,
        size: PAGE_SIZE + 1,
    });
    const { items, nextPage } = toPage(entries, ({ key, expert }) => [key, expert.id]);
    const experts = items.map((entry) => entry.expert);
    return { total, items: await toCards(db, experts, filters), nextPage };
}

export async function readCard(db, tree, viewer, expertId, from) {
    const expert = tree.find(expertId);
    if (!expert || expert.lat === null || isBlocked(viewer, expertId)) throw notFound();
    const [card] = await toCards(db, [expert], from);
    return card;
}
