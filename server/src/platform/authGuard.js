import { Refusal } from '@expert-market/domain/errors';

export const MEDIA_COOKIE = 'media_token';

export async function authenticate({ tokens, viewers }, audience, token) {
    const claims = await tokens.read(audience, token);
    const viewer = claims && (await viewers.find(claims));
    if (!viewer) throw new Refusal('UNAUTHORIZED');
    return { claims, viewer };
}

/**
 * Every route needs a Bearer token unless its `config.access` says otherwise: "public", "media"
 * (the media cookie will do) or "moderator". Sets `request.viewer` and `request.sessionId`.
 */
export function guardRoutes(api, ctx) {
    const perAccount = ctx.rateLimit('account', 1200, 60);
    const writesPerAccount = ctx.rateLimit('account-writes', 240, 60);
    // Generous, since a mobile carrier puts many people behind one address.
    const perAddress = ctx.rateLimit('address', 6000, 60);

    api.decorateRequest('viewer', null);
    api.decorateRequest('sessionId', null);
    api.addHook('onRequest', async (request) => {
        const { access } = request.routeOptions.config;
        if (access === 'public' || request.is404) {
            await perAddress.spend(request.ip);
            return;
        }
        const bearer = request.headers.authorization?.replace(/^Bearer +/i, '');
        const { claims, viewer } =
            access === 'media' && !bearer
                ? await authenticate(ctx, 'media', request.cookies[MEDIA_COOKIE])
                : await authenticate(ctx, 'access', bearer);
        await (request.method === 'GET' ? perAccount : writesPerAccount).spend(viewer.id);
        if (access === 'moderator' && !viewer.isModerator) throw new Refusal('FORBIDDEN');
        request.viewer = viewer;
        request.sessionId = claims.sessionId;
    });
}
