import { allowMediaAccess, ownerIsVisible } from './access.js';
import { releaseMediaWhere, replaceMedia } from './attachments.js';
import { addDownloadRoutes } from './downloadRoutes.js';
import { sweepMedia } from './removal.js';
import { addUploadRoute } from './uploadRoute.js';
import { sweepWorkFolders } from './workFolders.js';

export default async function mediaPlugin(api, ctx) {
    await addUploadRoute(api, ctx);
    addDownloadRoutes(api, ctx);

    allowMediaAccess(ctx, 'avatar', ownerIsVisible(ctx));
    ctx.events.on('account:edited', (trx, { userId, before, after }) =>
        replaceMedia(trx, {
            ownerId: userId,
            purpose: 'avatar',
            before: [before.photoId],
            after: [after.photoId],
        }),
    );
    ctx.events.on('account:purged', (trx, { userId }) =>
        releaseMediaWhere(trx, (eb) => eb('ownerId', '=', userId)),
    );

    ctx.scheduler.add('sweep-media', '*/10 * * * *', () => sweepMedia(ctx));
    ctx.scheduler.add('sweep-work-folders', '*/10 * * * *', () => sweepWorkFolders(ctx.config), {
        onEveryServer: true,
    });
}
