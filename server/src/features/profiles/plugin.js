import { idParams } from '@expert-market/domain/fields';
import { credentialList, portfolioList, serviceList } from '@expert-market/domain/profileSections';
import { profileChanges } from '@expert-market/domain/profiles';
import * as z from 'zod';
import { transaction } from '../../platform/transaction.js';
import { allowMediaAccess, ownerIsVisible } from '../media/index.js';
import { ownProfileAnswer, publicProfileAnswer } from './answers.js';
import { lockProfile, readPublicProfile } from './queries.js';
import { changeProfile } from './rules.js';
import { saveCredentials, savePortfolio, saveServices } from './sections.js';

const SECTIONS = [
    { path: '/me/services', schema: serviceList, save: saveServices },
    { path: '/me/portfolio', schema: portfolioList, save: savePortfolio },
    { path: '/me/credentials', schema: credentialList, save: saveCredentials },
];

export default function profilesPlugin(api, ctx) {
    const changesWith = (body) => ({ schema: { body, response: { 200: ownProfileAnswer } } });
    const response = { 200: publicProfileAnswer };

    api.get('/profiles/:id', { schema: { params: idParams, response } }, ({ viewer, params }) =>
        readPublicProfile(ctx.db, viewer, params.id),
    );

    api.patch('/me/profile', changesWith(profileChanges), ({ viewer, body }) =>
        changeProfile(ctx, viewer, body),
    );

    api.put('/me/expert-mode', changesWith(z.object({ on: z.boolean() })), ({ viewer, body }) =>
        changeProfile(ctx, viewer, { expertMode: body.on }),
    );

    for (const { path, schema, save } of SECTIONS) {
        api.put(path, { schema: { body: schema, response } }, ({ viewer, body }) =>
            transaction(ctx, async (trx) => {
                await lockProfile(ctx, trx, viewer.id);
                await save(ctx, trx, viewer, body.items);
                return readPublicProfile(trx, viewer, viewer.id);
            }),
        );
    }

    allowMediaAccess(ctx, 'portfolio', ownerIsVisible(ctx));
    ctx.events.on('account:deleted', async (trx, { userId }) => {
        for (const { save } of SECTIONS) await save(ctx, trx, { id: userId }, []);
    });
}
