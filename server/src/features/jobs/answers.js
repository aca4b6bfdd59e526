import { id, listOf, timestamp } from '@expert-market/domain/fields';
import { JOB_SCOPES, JOB_STATES, applicationState } from '@expert-market/domain/jobs';
import * as z from 'zod';
import { mediaUrl, thumbnailUrl } from '../media/index.js';
import { isPast } from './deadline.js';

const textOrNull = z.string().nullable();

export const jobCardAnswer = z.object({
    id,
    posterId: id,
    posterName: z.string(),
    posterPhotoUrl: textOrNull,
    title: z.string(),
    description: z.string(),
    category: z.string(),
    lat: z.number(),
    lng: z.number(),
    placeId: z.string(),
    cityName: z.string(),
    countryCode: z.string(),
    remote: z.boolean(),
    scope: z.enum(JOB_SCOPES),
    payMin: z.number().nullable(),
    payMax: z.number().nullable(),
    currency: z.string(),
    state: z.enum(JOB_STATES),
    deadline: z.iso.date().nullable(),
    createdAt: timestamp,
});

export const ownJobAnswer = jobCardAnswer.extend({ applicationCount: z.int() });

export const jobAnswer = jobCardAnswer.extend({
    applicationCount: z.int().nullable(),
    myApplication: z.object({ id, state: applicationState }).nullable(),
});

export const applicationAnswer = z.object({
    id,
    jobId: id,
    applicantId: id,
    applicantName: textOrNull,
    applicantPhotoUrl: textOrNull,
    note: z.string(),
    attachmentUrl: textOrNull,
    attachmentName: textOrNull,
    state: applicationState,
    createdAt: timestamp,
    job: z.object({
        state: z.enum([...JOB_STATES, 'removed']),
        title: textOrNull,
        posterId: id.nullable(),
        posterName: textOrNull,
    }),
});

export const applicantsAnswer = listOf(applicationAnswer).extend({
    counts: z.record(applicationState, z.int()),
});

/** A job closes at its deadline without anybody writing to it. */
export const stateNow = ({ state, closesAt }) => (isPast(closesAt) ? 'closed' : state);

export const describeJob = ({ posterPhotoId, closesAt, ...row }) => ({
    ...row,
    posterPhotoUrl: thumbnailUrl(posterPhotoId),
    state: stateNow({ state: row.state, closesAt }),
});

function describeAppliedJob(row) {
    if (!row.isJobVisible) {
        return { state: 'removed', title: null, posterId: null, posterName: null };
    }
    const { title, posterId, posterName, jobState: state, closesAt } = row;
    return {
        state: row.jobDeletedAt ? 'removed' : stateNow({ state, closesAt }),
        title,
        posterId,
        posterName,
    };
}

const ANONYMOUS = { applicantName: null, applicantPhotoId: null, note: '', attachmentId: null };

/** `files` is from `readMedia`. */
export function describeApplication(row, files) {
    const { applicantName, applicantPhotoId, note, attachmentId } = row.applicantDeletedAt
        ? ANONYMOUS
        : row;
    return {
        id: row.id,
        jobId: row.jobId,
        applicantId: row.applicantId,
        applicantName,
        applicantPhotoUrl: thumbnailUrl(applicantPhotoId),
        note,
        attachmentUrl: mediaUrl(attachmentId),
        attachmentName: files.get(attachmentId)?.fileName ?? null,
        state: row.state,
        createdAt: row.createdAt,
        job: describeAppliedJob(row),
    };
}
