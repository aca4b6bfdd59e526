import { language } from '@expert-market/domain/accounts';
import { Refusal, invalidField } from '@expert-market/domain/errors';
import { text } from '@expert-market/domain/fields';
import * as z from 'zod';
import { readSettings } from '../../platform/config.js';
import { notFound } from '../../platform/errors.js';
import { transaction } from '../../platform/transaction.js';
import { createAccount, findBySubject, sessionAnswer, signIn } from '../accounts/index.js';
import { beginAttempt, issueCode, redeemCode, sweepAttempts, takeAttempt } from './attempts.js';
import { openProviders } from './providers.js';

const PHONE_APP = 'expertmarket://auth';
const FAILED = { error: 'server_error' };

const addressSettings = z.object({ PUBLIC_URL: z.url({ protocol: /^https?$/ }).optional() });
const secret = text(200, 1);
const startQuery = z.object({
    provider: secret,
    redirect_uri: secret,
    state: secret,
    code_challenge: text(43, 43),
});
const providerReply = z.object({ state: secret }).catchall(z.string());
const exchangeBody = z.object({
    provider: secret,
    code: secret,
    codeVerifier: secret,
    language: language.optional(),
});

const open = (schema) => ({ config: { access: 'public' }, schema });

async function accountFor(trx, { provider, subject, email }, fields) {
    // The prefix keeps every provider's subjects apart from email accounts.
    const authSubject = `oidc:${provider}:${subject}`;
    await createAccount(trx, { authSubject, email, ...fields });
    return findBySubject(trx, authSubject);
}

export default function socialSignInPlugin(api, ctx) {
    const providers = openProviders(ctx.config.env);
    const { PUBLIC_URL } = readSettings(addressSettings, ctx.config.env);
    const startsPerAddress = ctx.rateLimit('social-starts', 600, 15 * 60);
    ctx.catalog.announcements.signInProviders = [...providers.values()].map(({ key, name }) => ({
        key,
        name,
    }));

    // Never from the Host header, which the sender chooses.
    const ownUrl = (path) => new URL(path, PUBLIC_URL ?? api.listeningOrigin).href;
    const callbackUrl = () => ownUrl('/api/auth/social/callback');

    const appUrl = ({ appAddress, appState: state }, result) =>
        `${appAddress}?${new URLSearchParams({ ...result, state })}`;

    function failure(attempt, { code, error, message }) {
        // `error` is the provider's own word, and these two mean that the person said no.
        if (['access_denied', 'user_cancelled_authorize'].includes(error)) {
            return appUrl(attempt, { error: 'access_denied' });
        }
        ctx.log.warn({ provider: attempt.provider, code, error, message }, 'sign-in failed');
        return appUrl(attempt, FAILED);
    }

    async function finishWithProvider(fields) {
        const attempt = await takeAttempt(ctx.db, fields.state);
        if (!attempt) return ownUrl(`/auth?${new URLSearchParams(FAILED)}`);
        try {
            const returnedUrl = new URL(`${callbackUrl()}?${new URLSearchParams(fields)}`);
            const identity = await providers.get(attempt.provider).identify(attempt, returnedUrl);
            return appUrl(attempt, { code: await issueCode(ctx.db, attempt, identity) });
        } catch (error) {
            return failure(attempt, error);
        }
    }

    api.get('/auth/social/start', open({ querystring: startQuery }), async (request, reply) => {
        const { query } = request;
        const provider = providers.get(query.provider);
        if (!provider) throw notFound();
        if (![PHONE_APP, ownUrl('/auth')].includes(query.redirect_uri)) {
            throw invalidField('redirect_uri', 'INVALID');
        }
        await startsPerAddress.spend(request.ip);
        const attempt = await beginAttempt(ctx.db, {
            provider: provider.key,
            appAddress: query.redirect_uri,
            appState: query.state,
            appChallenge: query.code_challenge,
        });
        const page = provider.pageFor(attempt, callbackUrl());
        return reply.redirect(await page.catch((error) => failure(attempt, error)));
    });

    api.get('/auth/social/callback', open({ querystring: providerReply }), async (request, reply) =>
        reply.redirect(await finishWithProvider(request.query)),
    );

    // Apple answers with a form. No other route takes one, since any site can post it.
    api.register(async (forms) => {
        forms.addContentTypeParser(
            'application/x-www-form-urlencoded',
            { parseAs: 'string' },
            async (_request, body) => Object.fromEntries(new URLSearchParams(body)),
        );
        forms.post('/auth/social/callback', open({ body: providerReply }), async (request, reply) =>
            reply.redirect(await finishWithProvider(request.body), 303),
        );
    });

    api.post(
        '/auth/social',
        open({ body: exchangeBody, response: { 200: sessionAnswer } }),
        async ({ body }, reply) => {
            const attempt = await redeemCode(ctx.db, body);
            if (!attempt) throw new Refusal('SIGN_IN_FAILED');
            const user = await transaction(ctx, (trx) =>
                accountFor(trx, attempt, { language: body.language }),
            );
            return signIn(ctx, reply, user);
        },
    );

    ctx.scheduler.add('sweep-sign-ins', '*/10 * * * *', () => sweepAttempts(ctx.db));
}
