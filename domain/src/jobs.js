import * as z from 'zod';
import { amount, categoryKey, currency, id, isOrdered, placeId, text } from './fields.js';

export const LOCAL_JOBS_KM = 50;
export const LAST_DEADLINE = '2999-12-31';
export const JOB_SCOPES = ['local', 'global'];
export const JOB_STATES = ['open', 'closed'];

/** The states that a poster may give. Only the applicant withdraws. */
export const POSTER_STATES = ['submitted', 'shortlisted', 'rejected', 'hired'];
export const APPLICATION_STATES = [...POSTER_STATES, 'withdrawn'];

const jobFields = z.object({
    title: text(100, 1),
    description: text(5000, 1),
    category: categoryKey,
    placeId,
    remote: z.boolean(),
    scope: z.enum(JOB_SCOPES),
    payMin: amount.nullish(),
    payMax: amount.nullish(),
    currency: currency.nullish(),
    deadline: z.iso
        .date()
        .refine((day) => day <= LAST_DEADLINE, 'INVALID')
        .nullish(),
});

const withOrderedPay = (schema) =>
    schema.refine(({ payMin, payMax }) => isOrdered(payMin, payMax), {
        path: ['payMin'],
        error: 'MIN_ABOVE_MAX',
    });

export const newJob = withOrderedPay(jobFields);
export const jobChanges = withOrderedPay(jobFields.extend({ state: z.enum(JOB_STATES) }).partial());

export const applicationState = z.enum(APPLICATION_STATES);
export const newApplication = z.object({ note: text(2000), attachmentId: id.nullish() });
