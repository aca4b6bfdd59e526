import { idParams, listOf, pageQuery } from '@expert-market/domain/fields';
import {
    newReport,
    reportDecision,
    reportQuery,
    verificationDecision,
} from '@expert-market/domain/moderation';
import { createOnce, transaction } from '../../platform/transaction.js';
import { allowMediaAccess } from '../media/index.js';
import { reportAnswer, reportCase, verificationCase } from './answers.js';
import { decideReport } from './decisions.js';
import { listReports } from './reportQueue.js';
import { fileReport, isReportedMedia, removeReportsOf } from './reports.js';
import { decideRequest, listPendingRequests } from './verificationQueue.js';

const TARGET_BY_PURPOSE = {
    avatar: 'profile',
    showcase: 'item',
    status: 'status',
    chat: 'message',
};

const forModerators = (schema) => ({ config: { access: 'moderator' }, schema });

export default function moderationPlugin(api, ctx) {
    const reportsPerAccount = ctx.rateLimit('reports', 60, 60 * 60);

    api.post(
        '/reports',
        { schema: { body: newReport, response: { 201: reportAnswer } } },
        async (request, reply) => {
            const { viewer, body } = request;
            await reportsPerAccount.spend(viewer.id);
            reply.code(201);
            return createOnce(ctx, request, (trx) => fileReport(trx, viewer.id, body));
        },
    );

    api.get(
        '/moderation/reports',
        forModerators({ querystring: reportQuery, response: { 200: listOf(reportCase) } }),
        ({ viewer, query }) => listReports(ctx.db, viewer, query),
    );

    api.post(
        '/moderation/reports/:id/decisions',
        forModerators({ params: idParams, body: reportDecision }),
        async (request, reply) => {
            const { viewer, params, body } = request;
            await createOnce(ctx, request, (trx) =>
                decideReport(ctx, trx, viewer, params.id, body.action),
            );
            return reply.code(204).send();
        },
    );

    api.get(
        '/moderation/verification-requests',
        forModerators({ querystring: pageQuery, response: { 200: listOf(verificationCase) } }),
        ({ viewer, query }) => listPendingRequests(ctx.db, viewer, query.page),
    );

    api.patch(
        '/moderation/verification-requests/:id',
        forModerators({ params: idParams, body: verificationDecision }),
        async ({ viewer, params, body }, reply) => {
            await transaction(ctx, (trx) => decideRequest(ctx, trx, viewer, params.id, body));
            return reply.code(204).send();
        },
    );

    for (const [purpose, targetType] of Object.entries(TARGET_BY_PURPOSE)) {
        allowMediaAccess(
            ctx,
            purpose,
            (viewer, media) => viewer.isModerator && isReportedMedia(ctx.db, media, targetType),
        );
    }
    allowMediaAccess(ctx, 'verification', (viewer) => viewer.isModerator);
    ctx.events.on('account:purged', removeReportsOf);
}
