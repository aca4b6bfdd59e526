import * as z from 'zod';
import { amount, id, text } from './fields.js';

export const MAX_SERVICES = 20;
export const MAX_CREDENTIALS = 20;
export const MAX_PORTFOLIO_ITEMS = 12;
export const PRICE_UNITS = ['hour', 'day', 'fixed', 'negotiable'];

const upTo = (max, fields) => z.object({ items: z.array(z.object(fields)).max(max) });

export const serviceList = upTo(MAX_SERVICES, {
    name: text(80, 1),
    description: text(1000).default(''),
    price: amount.nullable().default(null),
    priceUnit: z.enum(PRICE_UNITS),
});

export const credentialList = upTo(MAX_CREDENTIALS, {
    title: text(100, 1),
    issuer: text(100, 1),
    year: z.int().min(1900).max(2100).nullable().default(null),
});

const wording = (credentials) => JSON.stringify(credentials, ['title', 'issuer', 'year']);

/** Saving other credentials clears the badge. Their ids do not count, but their order does. */
export const areSameCredentials = (a, b) => wording(a) === wording(b);

export const portfolioList = upTo(MAX_PORTFOLIO_ITEMS, {
    mediaId: id,
    caption: text(150).nullable().default(null),
}).refine(({ items }) => new Set(items.map((item) => item.mediaId)).size === items.length, {
    path: ['items'],
    error: 'INVALID',
});

export const verificationRequest = z.object({ documentId: id });
