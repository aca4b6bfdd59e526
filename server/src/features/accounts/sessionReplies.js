import { Refusal } from '@expert-market/domain/errors';
import { MEDIA_COOKIE } from '../../platform/authGuard.js';
import { readAccount } from './queries.js';
import { SESSION_SECONDS, startSession } from './sessions.js';

const REFRESH_COOKIE = 'refresh_token';
const COOKIE_PATHS = { [REFRESH_COOKIE]: '/api/auth', [MEDIA_COOKIE]: '/api/media' };

// A browser has no secure store. Other sites cannot send this header, which also stops forgery.
const usesCookies = (request) => request.headers['x-token-store'] === 'cookie';

const setCookie = (reply, name, value) =>
    reply.setCookie(name, value, {
        path: COOKIE_PATHS[name],
        httpOnly: true,
        sameSite: 'strict',
        secure: 'auto',
        maxAge: SESSION_SECONDS,
    });

export function clearCookies(reply) {
    for (const [name, path] of Object.entries(COOKIE_PATHS)) reply.clearCookie(name, { path });
}

export const readRefreshClaims = ({ tokens }, request) =>
    tokens.read(
        'refresh',
        usesCookies(request) ? request.cookies[REFRESH_COOKIE] : request.body?.refreshToken,
    );

export async function describeSession({ db, tokens, config }, reply, session) {
    const claims = { userId: session.userId, sessionId: session.id };
    const { generation } = session;
    const refreshToken = await tokens.sign('refresh', { ...claims, generation }, SESSION_SECONDS);
    const answer = {
        accessToken: await tokens.sign('access', claims, config.ACCESS_TOKEN_SECONDS),
        user: await readAccount(db, session.userId),
    };
    reply.header('cache-control', 'no-store');
    if (!usesCookies(reply.request)) return { ...answer, refreshToken };
    setCookie(reply, REFRESH_COOKIE, refreshToken);
    setCookie(reply, MEDIA_COOKIE, await tokens.sign('media', claims, SESSION_SECONDS));
    return answer;
}

/** The last step of every way to sign in. */
export async function signIn(ctx, reply, { id, suspendedAt }) {
    if (suspendedAt) throw new Refusal('ACCOUNT_SUSPENDED');
    return describeSession(ctx, reply, await startSession(ctx.db, id));
}
