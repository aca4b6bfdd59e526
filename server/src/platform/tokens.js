import { SignJWT, jwtVerify } from 'jose';
import { LRUCache } from 'lru-cache';

const REMEMBERED_MS = 60_000;

/** Signs and checks tokens. The audience keeps a token for one use from serving another. */
export function createTokens(secret) {
    const verified = new LRUCache({ max: 20_000 });

    async function verify(token) {
        const { payload } = await jwtVerify(token, secret, { algorithms: ['HS256'] });
        const { sub, aud, exp, ...claims } = payload;
        const result = { ...claims, userId: sub, audience: aud, expiresAt: exp * 1000 };
        verified.set(token, result);
        // The cache's own expiry would cost every request a look at the clock.
        setTimeout(() => verified.delete(token), REMEMBERED_MS).unref();
        return result;
    }

    return {
        sign: (audience, { userId, ...claims }, seconds) =>
            new SignJWT({ ...claims, sub: userId })
                .setProtectedHeader({ alg: 'HS256' })
                .setAudience(audience)
                .setExpirationTime(Math.ceil(Date.now() / 1000) + seconds)
                .sign(secret),
        /** The token's claims, or null if it is forged, expired or meant for another use. */
        async read(audience, token) {
            const claims = verified.get(token) ?? (await verify(token).catch(() => null));
            return claims?.audience === audience && claims.expiresAt > Date.now() ? claims : null;
        },
    };
}
