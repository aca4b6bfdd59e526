import * as oidc from 'openid-client';
import * as z from 'zod';
import { isLoopback, readSettings } from '../../platform/config.js';

const KNOWN = {
    google: { NAME: 'Google', ISSUER: 'https://accounts.google.com' },
    apple: { NAME: 'Apple', ISSUER: 'https://appleid.apple.com', RESPONSE_MODE: 'form_post' },
};

const providerKeys = z.object({
    OIDC_PROVIDERS: z
        .string()
        .default('')
        .transform((list) =>
            list
                .toLowerCase()
                .split(/[\s,]+/)
                .filter(Boolean),
        )
        .pipe(z.array(z.string().regex(/^[a-z][a-z0-9]*$/))),
});

const PROVIDER_FIELDS = {
    NAME: z.string(),
    ISSUER: z
        .url({ protocol: /^https?$/, abort: true })
        .refine((url) => url.startsWith('https:') || isLoopback(url), 'must be https'),
    CLIENT_ID: z.string(),
    CLIENT_SECRET: z.string(),
    RESPONSE_MODE: z.enum(['query', 'form_post']),
};

function readProviderSettings(key, env) {
    const defaults = { NAME: key, RESPONSE_MODE: 'query', ...KNOWN[key] };
    const entries = Object.entries(PROVIDER_FIELDS).map(([field, schema]) => {
        const name = `OIDC_${key.toUpperCase()}_${field}`;
        const setting = field in defaults ? schema.default(defaults[field]) : schema;
        return [field, readSettings(z.object({ [name]: setting }), env)[name]];
    });
    return Object.fromEntries(entries);
}

function openProvider(key, { NAME, ISSUER, CLIENT_ID, CLIENT_SECRET, RESPONSE_MODE }) {
    // By default the library trusts TLS in place of the ID token's signature.
    const execute = [oidc.enableNonRepudiationChecks];
    if (isLoopback(ISSUER)) execute.push(oidc.allowInsecureRequests);

    // Asked for at first use, so that a provider that is down cannot stop the server starting.
    let discovered;
    const discover = async () =>
        (discovered ??= await oidc.discovery(new URL(ISSUER), CLIENT_ID, CLIENT_SECRET, undefined, {
            execute,
            timeout: 10,
        }));

    return {
        key,
        name: NAME,
        pageFor: async (attempt, callbackUrl) =>
            oidc.buildAuthorizationUrl(await discover(), {
                redirect_uri: callbackUrl,
                scope: 'openid email',
                response_mode: RESPONSE_MODE,
                state: attempt.id,
                nonce: attempt.nonce,
                code_challenge: await oidc.calculatePKCECodeChallenge(attempt.codeVerifier),
                code_challenge_method: 'S256',
            }).href,
        /** Throws unless the ID token's signature, issuer, audience, expiry and nonce are right. */
        async identify(attempt, returnedUrl) {
            const tokens = await oidc.authorizationCodeGrant(await discover(), returnedUrl, {
                expectedState: attempt.id,
                expectedNonce: attempt.nonce,
                pkceCodeVerifier: attempt.codeVerifier,
            });
            const { sub, email, email_verified: isVerified } = tokens.claims();
            // Apple may send the flag as text.
            const isTrusted = String(isVerified) === 'true' && email;
            return { subject: sub, email: isTrusted ? email.toLowerCase() : null };
        },
    };
}

/** The OpenID Connect providers that the settings name, by key. */
export const openProviders = (env) =>
    new Map(
        readSettings(providerKeys, env).OIDC_PROVIDERS.map((key) => [
            key,
            openProvider(key, readProviderSettings(key, env)),
        ]),
    );
