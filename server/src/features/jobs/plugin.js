import { idParams as params, listOf, pageQuery } from '@expert-market/domain/fields';
import { applicationState, jobChanges, newApplication, newJob } from '@expert-market/domain/jobs';
import * as z from 'zod';
import { createOnce, transaction } from '../../platform/transaction.js';
import { allowMediaAccess } from '../media/index.js';
import { applicantsAnswer, applicationAnswer, jobAnswer, ownJobAnswer } from './answers.js';
import {
    isAttachmentFor,
    readApplicants,
    readApplication,
    readOwnApplications,
} from './applicationQueries.js';
import { applyToJob, setApplicationState } from './applicationRules.js';
import { purgePerson, withdrawPerson } from './departures.js';
import { readJob, readOwnJobs } from './jobQueries.js';
import { changeJob, deleteJob, findOwnJob, markJobChanged, postJob } from './jobRules.js';

function addJobRoutes(api, ctx) {
    api.post(
        '/jobs',
        { schema: { body: newJob, response: { 201: jobAnswer } } },
        async (request, reply) => {
            const post = (trx) => postJob(ctx, trx, request.viewer, request.body);
            return reply.code(201).send(await createOnce(ctx, request, post));
        },
    );

    api.get('/jobs/:id', { schema: { params, response: { 200: jobAnswer } } }, (request) =>
        readJob(ctx.db, request.viewer, request.params.id),
    );

    api.patch(
        '/jobs/:id',
        { schema: { params, body: jobChanges, response: { 200: jobAnswer } } },
        ({ viewer, params: { id }, body }) =>
            transaction(ctx, (trx) => changeJob(ctx, trx, viewer, id, body)),
    );

    api.delete('/jobs/:id', { schema: { params } }, async ({ viewer, params: { id } }, reply) => {
        await transaction(ctx, (trx) => deleteJob(ctx, trx, viewer, id));
        return reply.code(204).send();
    });

    api.get(
        '/me/jobs',
        { schema: { querystring: pageQuery, response: { 200: listOf(ownJobAnswer) } } },
        ({ viewer, query }) => readOwnJobs(ctx.db, viewer, query.page),
    );
}

function addApplicationRoutes(api, ctx) {
    const response = { 200: applicationAnswer };

    api.post(
        '/jobs/:id/applications',
        { schema: { params, body: newApplication, response: { 201: applicationAnswer } } },
        async (request, reply) => {
            const { viewer, body } = request;
            const apply = (trx) => applyToJob(ctx, trx, viewer, request.params.id, body);
            return reply.code(201).send(await createOnce(ctx, request, apply));
        },
    );

    const querystring = pageQuery.extend({ state: applicationState.optional() });
    api.get(
        '/jobs/:id/applications',
        { schema: { params, querystring, response: { 200: applicantsAnswer } } },
        async ({ viewer, params: { id }, query }) => {
            await findOwnJob(ctx.db, viewer, id);
            return readApplicants(ctx.db, viewer, id, query);
        },
    );

    api.get('/applications/:id', { schema: { params, response } }, (request) =>
        readApplication(ctx.db, request.viewer, request.params.id),
    );

    api.patch(
        '/applications/:id',
        { schema: { params, body: z.object({ state: applicationState }), response } },
        ({ viewer, params: { id }, body }) =>
            transaction(ctx, (trx) => setApplicationState(ctx, trx, viewer, id, body.state)),
    );

    api.get(
        '/me/applications',
        { schema: { querystring: pageQuery, response: { 200: listOf(applicationAnswer) } } },
        ({ viewer, query }) => readOwnApplications(ctx.db, viewer, query.page),
    );
}

export default function jobsPlugin(api, ctx) {
    addJobRoutes(api, ctx);
    addApplicationRoutes(api, ctx);

    allowMediaAccess(ctx, 'application', (viewer, media) => isAttachmentFor(ctx.db, viewer, media));
    ctx.events.on('content:moderated', (trx, { targetType, targetId }) => {
        if (targetType === 'job') markJobChanged(trx, targetId);
    });
    ctx.events.on('account:deleted', withdrawPerson);
    ctx.events.on('account:purged', purgePerson);
}
