import { newestFirst } from '../../platform/pages.js';
import { readMedia } from '../media/index.js';
import { isOwnCase } from './decisions.js';
import { REPORT_COLUMNS } from './reports.js';
import { readTargets } from './targets.js';

async function readTargetsOf(db, reports) {
    const targets = [];
    for (const type of new Set(reports.map((report) => report.targetType))) {
        const ids = reports.filter((row) => row.targetType === type).map((row) => row.targetId);
        targets.push(...(await readTargets(db, type, ids)));
    }
    return targets;
}

const readDecisions = (db, targetIds) =>
    db
        .selectFrom('decisions')
        .innerJoin('users', 'users.id', 'moderatorId')
        .select(['targetId', 'action', 'decisions.createdAt', 'users.id', 'displayName'])
        .where('targetId', 'in', targetIds)
        .orderBy('decisions.createdAt')
        .execute();

const describeContent = (target, media) => ({
    title: target.title ? [target.title, ...(target.titles ?? [])].join(' · ') : null,
    text: target.text,
    stars: target.stars ?? null,
    media: target.mediaIds.flatMap((id) => media.get(id) ?? []),
    isHidden: target.hiddenAt !== null,
});

/** Reports about the moderator are left out, since they name who complained. */
export async function listReports(db, moderator, { state, page }) {
    const query = db
        .selectFrom('reports')
        .innerJoin('users as owner', 'owner.id', 'ownerId')
        .innerJoin('users as reporter', 'reporter.id', 'reporterId')
        .select(REPORT_COLUMNS.map((column) => `reports.${column}`))
        .select(['ownerId', 'owner.displayName', 'owner.suspendedAt'])
        .select('reporter.displayName as reporterName')
        .where('state', '=', state)
        .where('ownerId', '!=', moderator.id);
    const list = await newestFirst(query, page, ['reports.createdAt', 'reports.id']);
    if (list.items.length === 0) return list;

    const targets = await readTargetsOf(db, list.items);
    const mediaIds = targets.flatMap((target) => target.mediaIds);
    const media = await readMedia(db, mediaIds);
    const targetIds = list.items.map((report) => report.targetId);
    const decisions = await readDecisions(db, targetIds);

    const items = list.items.map((row) => {
        const { ownerId, displayName, suspendedAt, ...report } = row;
        const target = targets.find(({ id }) => id === report.targetId);
        return {
            ...report,
            owner: { id: ownerId, displayName, isSuspended: suspendedAt !== null },
            isOwnCase: isOwnCase(moderator, row, target),
            content: target ? describeContent(target, media) : null,
            decisions: decisions
                .filter(({ targetId }) => targetId === report.targetId)
                .map(({ action, createdAt, id, displayName: name }) => ({
                    action,
                    createdAt,
                    moderator: { id, displayName: name },
                })),
        };
    });
    return { ...list, items };
}
