import { bboxText, latitude, listOf, longitude } from '@expert-market/domain/fields';
import * as z from 'zod';
import { citiesAcross } from '../places/index.js';

const labelAnswer = z.object({
    name: z.string(),
    lat: latitude,
    lng: longitude,
    population: z.int(),
});

export default function baseMapPlugin(api) {
    const schema = {
        querystring: z.object({ bbox: bboxText }),
        response: { 200: listOf(labelAnswer) },
    };
    api.get('/places/labels', { schema }, ({ query }) => ({
        items: citiesAcross(query.bbox).map(({ name, lat, lng, population }) => ({
            name,
            lat,
            lng,
            population,
        })),
        nextPage: null,
    }));
}
