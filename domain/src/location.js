import * as z from 'zod';
import { language } from './accounts.js';
import { latitude, longitude, placeId, text } from './fields.js';

/** The side of the grid cell, about 440 m, that hides a person's true point. */
export const CELL_DEGREES = 0.004;

export const MAX_PLACE_QUERY_LENGTH = 100;

export const locationChoice = z.discriminatedUnion('mode', [
    z.object({ mode: z.literal('gps'), lat: latitude, lng: longitude }),
    z.object({ mode: z.literal('manual'), placeId }),
]);

export const placeQuery = z.object({
    q: text(MAX_PLACE_QUERY_LENGTH),
    language: language.optional(),
});
