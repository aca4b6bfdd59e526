import { Refusal } from '@expert-market/domain/errors';
import { notFound } from '../../platform/errors.js';
import { canSee } from '../../platform/visibility.js';

const rulesByServer = new WeakMap();
const rulesOf = (ctx) => rulesByServer.get(ctx) ?? [];

/** Lets others read attached files of a purpose when `allows(viewer, media)`. Any one rule will do. */
export function allowMediaAccess(ctx, purpose, allows) {
    rulesByServer.set(ctx, [...rulesOf(ctx), { purpose, allows }]);
}

/** The rule for files that are as public as their owner's profile. */
export const ownerIsVisible = (ctx) => (viewer, media) => canSee(ctx.db, viewer, media.ownerId);

async function mayRead(ctx, viewer, media) {
    if (media.ownerId === viewer.id) return true;
    if (!media.attachedAt) return false;
    for (const { purpose, allows } of rulesOf(ctx)) {
        if (purpose === media.purpose && (await allows(viewer, media))) return true;
    }
    return false;
}

export async function findReadableMedia(ctx, viewer, id) {
    const media = await ctx.db
        .selectFrom('media')
        .selectAll()
        .where('id', '=', id)
        .executeTakeFirst();
    if (!media || media.releasedAt) throw notFound();
    if (!(await mayRead(ctx, viewer, media))) throw new Refusal('FORBIDDEN');
    return media;
}
