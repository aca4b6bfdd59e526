import { client } from './client';

const PATHS = { map: '/experts', expertsGlobal: '/boards/expertsGlobal' };

/** Only surfaces that list experts have counts, ways out and a badge to filter by. */
export const listsExperts = (surface) => surface in PATHS;

export const fetchFacets = (surface, query, options) =>
    client.get(`${PATHS[surface]}/facets`, query, options);
export const fetchWaysOut = (surface, query, options) =>
    client.get(`${PATHS[surface]}/ways-out`, query, options);
