import { id, timestamp } from '@expert-market/domain/fields';
import { newReport, reportAction, reportState } from '@expert-market/domain/moderation';
import * as z from 'zod';
import { mediaAnswer } from '../media/index.js';
import { credentialAnswer } from '../profiles/index.js';

const person = z.object({ id, displayName: z.string() });

export const reportAnswer = newReport.extend({
    id,
    reporterId: id,
    state: reportState,
    createdAt: timestamp,
});

export const reportCase = reportAnswer.extend({
    reporterName: z.string(),
    owner: person.extend({ isSuspended: z.boolean() }),
    isOwnCase: z.boolean(),
    content: z
        .object({
            title: z.string().nullable(),
            text: z.string().nullable(),
            stars: z.int().nullable(),
            media: z.array(mediaAnswer),
            isHidden: z.boolean(),
        })
        .nullable(),
    decisions: z.array(z.object({ action: reportAction, moderator: person, createdAt: timestamp })),
});

export const verificationCase = z.object({
    id,
    createdAt: timestamp,
    person: person.extend({ titles: z.array(z.string()) }),
    credentials: z.array(credentialAnswer),
    document: mediaAnswer.nullable(),
});
