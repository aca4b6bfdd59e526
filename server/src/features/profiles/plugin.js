import { profileChanges } from '@expert-market/domain/profiles';
import * as z from 'zod';
import { ownProfileAnswer } from './answers.js';
import { changeProfile } from './rules.js';

export default function profilesPlugin(api, ctx) {
    const changesWith = (body) => ({ schema: { body, response: { 200: ownProfileAnswer } } });

    api.patch('/me/profile', changesWith(profileChanges), ({ viewer, body }) =>
        changeProfile(ctx, viewer, body),
    );

    api.put('/me/expert-mode', changesWith(z.object({ on: z.boolean() })), ({ viewer, body }) =>
        changeProfile(ctx, viewer, { expertMode: body.on }),
    );
}
