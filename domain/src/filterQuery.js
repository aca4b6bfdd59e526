import * as z from 'zod';
import {
    amount,
    categoryKey,
    currency,
    isOrdered,
    latitude,
    longitude,
    queryNumber,
    text,
} from './fields.js';
import { MAX_YEARS } from './profiles.js';

const MIN_DISTANCE_KM = 1;
const MAX_DISTANCE_KM = 200;
export const MAX_SEARCH_LENGTH = 100;

const commaList = z
    .string()
    .max(4000)
    .transform((value) => value.split(',').filter((part) => part.trim()));

/** Reads filters from a query string. An absent key means "Any". */
export const filterQuery = z
    .object({
        category: commaList.pipe(z.array(categoryKey)),
        priceMin: queryNumber(amount),
        priceMax: queryNumber(amount),
        currency,
        unpriced: z.stringbool(),
        ratingMin: queryNumber(z.number().min(1).max(5)),
        distance: queryNumber(z.number().min(MIN_DISTANCE_KM).max(MAX_DISTANCE_KM)),
        years: queryNumber(z.int().min(0).max(MAX_YEARS)),
        verified: z.stringbool(),
        q: text(MAX_SEARCH_LENGTH),
        lat: queryNumber(latitude),
        lng: queryNumber(longitude),
    })
    .partial()
    .refine(({ priceMin, priceMax }) => isOrdered(priceMin, priceMax), {
        path: ['priceMin'],
        error: 'MIN_ABOVE_MAX',
    })
    .refine(({ lat, lng }) => (lat === undefined) === (lng === undefined), {
        path: ['lat'],
        error: 'REQUIRED',
    });

const isAny = (value) => [undefined, null, false, ''].includes(value) || value.length === 0;

/** The inverse of `filterQuery`: an object of strings, without the criteria left at "Any". */
export const toQuery = (filters) =>
    Object.fromEntries(
        Object.entries(filters)
            .filter(([, value]) => !isAny(value))
            .map(([key, value]) => [key, String(value)]),
    );

/** The criteria that each surface offers. Others are ignored there. */
export const CRITERIA = {
    map: ['category', 'price', 'rating', 'distance', 'years'],
    expertsGlobal: ['category', 'price', 'rating', 'years'],
    jobsLocal: ['category', 'price', 'distance'],
    jobsGlobal: ['category', 'price'],
    showcase: ['category', 'price', 'distance'],
};
