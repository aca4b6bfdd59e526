import { idParams } from '@expert-market/domain/fields';
import { filterQuery } from '@expert-market/domain/filterQuery';
import { openLiveTree } from './liveTree.js';
import {
    boardQuery,
    cardAnswer,
    facetsAnswer,
    listAnswer,
    listQuery,
    mapAnswer,
    mapQuery,
    viewQuery,
    watchQuery,
    waysOutAnswer,
} from './schemas.js';
import { findFacets, findMarkers, listCards, readCard, toMapAnswer, toSearch } from './search.js';
import { Watch } from './watch.js';
import { createWatches } from './watches.js';
import { findWaysOut } from './waysOut.js';

export default async function expertsPlugin(api, ctx) {
    const { db, catalog, realtime } = ctx;
    const watches = createWatches(ctx);
    const tree = await openLiveTree(ctx, watches);

    function serve(path, querystring, answer, find) {
        const schema = { querystring, response: { 200: answer } };
        api.get(path, { schema }, ({ viewer, query }) => find(toSearch(catalog, viewer, query)));
    }

    const map = (search) => toMapAnswer(findMarkers(tree, search));
    const list = (search) => listCards(db, tree, search);
    const facets = (search) => findFacets(tree, search, catalog);
    const waysOut = (search) => ({ items: findWaysOut(tree, search) });

    serve('/experts', mapQuery, mapAnswer, map);
    serve('/experts/list', listQuery, listAnswer, list);
    serve('/experts/facets', viewQuery, facetsAnswer, facets);
    serve('/experts/ways-out', viewQuery, waysOutAnswer, waysOut);
    serve('/boards/expertsGlobal', boardQuery, listAnswer, list);
    serve('/boards/expertsGlobal/facets', filterQuery, facetsAnswer, facets);
    serve('/boards/expertsGlobal/ways-out', filterQuery, waysOutAnswer, waysOut);

    api.get(
        '/experts/:id',
        { schema: { params: idParams, querystring: filterQuery, response: { 200: cardAnswer } } },
        ({ viewer, params, query }) =>
            readCard(db, tree, viewer, params.id, toSearch(catalog, viewer, query).filters),
    );

    realtime.on('map:watch', watchQuery, (query, socket) => {
        const watch = new Watch({ tree, catalog }, socket, query);
        watches.start(watch);
        return watch.answer;
    });
    realtime.on('map:unwatch', null, (_payload, socket) => watches.stop(socket));
}
