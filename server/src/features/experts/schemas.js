import { SORTS } from '@expert-market/domain/expertOrder';
import {
    bboxText,
    id,
    latitude,
    listOf,
    longitude,
    pageQuery,
    queryNumber,
    timestamp,
} from '@expert-market/domain/fields';
import { filterQuery } from '@expert-market/domain/filterQuery';
import { CLEARED } from '@expert-market/domain/filterRules';
import * as z from 'zod';

const bbox = z.tuple([longitude, latitude, longitude, latitude]);

const listing = (sorts) => ({ ...pageQuery.shape, sort: z.enum(sorts).optional() });

export const viewQuery = filterQuery.safeExtend({ bbox: bboxText });
export const mapQuery = viewQuery.safeExtend({
    zoom: queryNumber(z.number().min(0).max(24)).optional(),
});
export const watchQuery = mapQuery.safeExtend({
    watchId: z.union([z.string().max(100), z.number()]).optional(),
});
export const listQuery = viewQuery.safeExtend(listing(SORTS));
export const boardQuery = filterQuery.safeExtend(
    listing(SORTS.filter((sort) => sort !== 'distance')),
);

const count = z.int().min(0);
const optionalText = z.string().nullable();
const optionalNumber = z.number().nullable();
const precision = z.enum(['exact', 'area', 'city']);

const pin = z.object({
    id,
    lat: latitude,
    lng: longitude,
    precision,
    displayName: z.string(),
    title: optionalText,
    categories: z.array(z.string()),
    verified: z.boolean(),
    ratingAvg: optionalNumber,
    ratingCount: count,
    yearsExperience: count.nullable(),
    priceMin: optionalNumber,
    priceMax: optionalNumber,
    currency: optionalText,
});

const cluster = z.object({ id: z.string(), lat: latitude, lng: longitude, count, bbox });

export const mapAnswer = z.object({ total: count, pins: z.array(pin), clusters: z.array(cluster) });

export const cardAnswer = pin.extend({
    lat: latitude.nullable(),
    lng: longitude.nullable(),
    precision: precision.nullable(),
    titles: z.array(z.string()),
    photoUrl: optionalText,
    thumbnailUrl: optionalText,
    cityName: optionalText,
    countryCode: optionalText,
    lastActiveAt: timestamp,
    distanceKm: optionalNumber,
});

export const listAnswer = listOf(cardAnswer).extend({ total: count });

const steps = z.array(z.object({ min: z.number(), count }));

export const facetsAnswer = z.object({
    total: count,
    categories: z.record(z.string(), count),
    ratings: steps,
    years: steps,
    anyCategory: count,
    anyRating: count,
    anyYears: count,
    verified: count,
    price: z.object({
        currency: z.string(),
        edges: z.array(z.number()),
        counts: z.array(count),
        unpriced: count,
    }),
});

const wayOut = z.object({
    kind: z.enum(['distance', 'unpriced', 'drop', 'reset', 'nearest']),
    count,
    patch: z.record(z.string(), z.union([z.number(), z.boolean(), z.null()])),
    bbox: bbox.nullable(),
    criterion: z.enum(Object.keys(CLEARED)).optional(),
    km: z.number().optional(),
    distanceKm: z.number().optional(),
    from: z.enum(['viewer', 'view']).optional(),
});

export const waysOutAnswer = z.object({ items: z.array(wayOut) });
