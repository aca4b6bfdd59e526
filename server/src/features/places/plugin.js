import { latitude, listOf, longitude } from '@expert-market/domain/fields';
import { placeQuery } from '@expert-market/domain/location';
import * as z from 'zod';
import { nameTable, placeTable } from './bundledData.js';
import { countryName } from './countries.js';
import { searchPlaces } from './search.js';

const placeAnswer = z.object({
    id: z.string(),
    kind: z.enum(['city', 'region']),
    name: z.string(),
    region: z.string().nullable(),
    countryCode: z.string(),
    countryName: z.string(),
    lat: latitude,
    lng: longitude,
    timeZone: z.string(),
    population: z.int(),
});

export default function placesPlugin(api) {
    // Unpacked now, since on the first request it would stall every other.
    placeTable();
    nameTable();

    api.get(
        '/places',
        { schema: { querystring: placeQuery, response: { 200: listOf(placeAnswer) } } },
        ({ query, viewer }) => ({
            items: searchPlaces(query.q).map((place) => ({
                ...place,
                countryName: countryName(place.countryCode, query.language ?? viewer.language),
            })),
            nextPage: null,
        }),
    );
}
