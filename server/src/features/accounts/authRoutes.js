import { credentials, registration } from '@expert-market/domain/accounts';
import { Refusal } from '@expert-market/domain/errors';
import * as z from 'zod';
import { transaction } from '../../platform/transaction.js';
import { sessionAnswer } from './answers.js';
import { hashPassword, isRightPassword } from './passwords.js';
import { createAccount, emailSubject, findBySubject } from './queries.js';
import { clearCookies, describeSession, readRefreshClaims, signIn } from './sessionReplies.js';
import { endSessions, rotateSession } from './sessions.js';

const QUARTER_HOUR = 15 * 60;
const refreshBody = z.object({ refreshToken: z.string().max(2000).optional() }).nullish();

const opensSession = (body) => ({
    config: { access: 'public' },
    schema: { body, response: { 200: sessionAnswer } },
});

export function addAuthRoutes(api, ctx) {
    // The tighter limit includes the address, so a stranger's guesses do not lock the owner out.
    const guessesFromOneAddress = ctx.rateLimit('guesses', 10, QUARTER_HOUR);
    const guessesFromAnywhere = ctx.rateLimit('guesses-anywhere', 100, QUARTER_HOUR);
    const hashesPerAddress = ctx.rateLimit('password-hashes', 600, QUARTER_HOUR);

    api.post('/auth/register', opensSession(registration), async (request, reply) => {
        await hashesPerAddress.spend(request.ip);
        const { email, password, language } = request.body;
        const account = { authSubject: emailSubject(email), email, language };
        const passwordHash = await hashPassword(password);
        const userId = await transaction(ctx, (trx) =>
            createAccount(trx, { ...account, passwordHash }),
        );
        if (!userId) throw new Refusal('EMAIL_TAKEN');
        return signIn(ctx, reply, { id: userId });
    });

    api.post('/auth/login', opensSession(credentials), async (request, reply) => {
        const { email, password } = request.body;
        const guesser = `${email} ${request.ip}`;
        await hashesPerAddress.spend(request.ip);
        await guessesFromOneAddress.spend(guesser);
        await guessesFromAnywhere.spend(email);
        const user = await findBySubject(ctx.db, emailSubject(email));
        if (!(await isRightPassword(user?.passwordHash, password))) {
            throw new Refusal('WRONG_CREDENTIALS');
        }
        await guessesFromOneAddress.forgive(guesser);
        await guessesFromAnywhere.forgive(email);
        return signIn(ctx, reply, user);
    });

    api.post('/auth/refresh', opensSession(refreshBody), async (request, reply) => {
        const claims = await readRefreshClaims(ctx, request);
        if (!claims || !(await ctx.viewers.find(claims))) throw new Refusal('UNAUTHORIZED');
        return describeSession(ctx, reply, await rotateSession(ctx, claims));
    });

    api.post(
        '/auth/logout',
        { config: { access: 'public' }, schema: { body: refreshBody } },
        async (request, reply) => {
            const claims = await readRefreshClaims(ctx, request);
            if (claims) {
                await transaction(ctx, (trx) =>
                    endSessions(trx, claims.userId, { only: claims.sessionId }),
                );
            }
            clearCookies(reply);
            return reply.code(204).send();
        },
    );
}
