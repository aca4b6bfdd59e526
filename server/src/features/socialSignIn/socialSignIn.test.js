import assert from 'node:assert/strict';
import { createHash, randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { startIdentityProvider } from '../../testing/identityProvider.js';
import { flagPerson } from '../../testing/listings.js';
import { assertRefused, startServer } from '../../testing/server.js';
import { openProviders } from './providers.js';

const APP = 'expertmarket://auth';
const codeVerifier = randomUUID();
const START = {
    provider: 'google',
    redirect_uri: APP,
    state: 'from the app',
    code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
};

const idp = await startIdentityProvider();
after(idp.stop);
const server = await startServer({
    OIDC_PROVIDERS: 'Google, apple',
    ...idp.settingsAs('GOOGLE'),
    ...idp.settingsAs('APPLE'),
});

const follow = async (url, options) =>
    new URL((await fetch(url, { redirect: 'manual', ...options })).headers.get('location'));

const providerPage = (provider) =>
    follow(
        `${server.address}/api/auth/social/start?${new URLSearchParams({ ...START, provider })}`,
    );

/** Goes round as a browser would, and gives the query that reaches the app. */
async function visit(claims, provider = 'google') {
    idp.claims = claims;
    const callback = await follow(await providerPage(provider));
    const returned = await (provider === 'apple'
        ? follow(callback.origin + callback.pathname, {
              method: 'POST',
              body: callback.searchParams,
          })
        : follow(callback));
    assert.ok(returned.href.startsWith(`${APP}?`));
    return Object.fromEntries(returned.searchParams);
}

const exchange = ({ code }, fields) =>
    server.visitor.post('/auth/social', { provider: 'google', code, codeVerifier, ...fields });
const signInAs = async (claims, provider = 'google') =>
    (await exchange(await visit(claims, provider), { provider })).user;

test('the catalog names the providers and none of their settings', async () => {
    assert.deepEqual((await server.visitor.get('/catalog')).signInProviders, [
        { key: 'google', name: 'Google' },
        { key: 'apple', name: 'Apple' },
    ]);
    assert.equal((await providerPage('apple')).searchParams.get('response_mode'), 'form_post');
});

test('an identity is provider plus subject, never merged by email', async () => {
    const { id, email } = await server.signUp();
    const claims = { sub: 'amina', email, email_verified: true };
    const first = await signInAs(claims);
    assert.deepEqual([first.email, first.hasPassword], [email, false]);
    assert.equal((await signInAs({ sub: 'amina' })).id, first.id);
    const others = [await signInAs(claims, 'apple'), await signInAs({ ...claims, sub: 'Amina' })];
    assert.equal(new Set([id, first.id, ...others.map((user) => user.id)]).size, 4);
});

test('an email that the provider has not verified is not kept', async () => {
    assert.equal((await signInAs({ sub: 'baraka', email: 'boss@example.com' })).email, null);
});

const BAD_CLAIMS = {
    issuer: { iss: 'https://elsewhere.example' },
    audience: { aud: 'another-app' },
    expiry: { exp: 1_000_000_000 },
    nonce: { nonce: 'replayed' },
};
const FAILED = { error: 'server_error', state: START.state };

for (const [name, claims] of Object.entries(BAD_CLAIMS)) {
    test(`an ID token with the wrong ${name} gives no code`, async () => {
        assert.deepEqual(await visit(claims), FAILED);
    });
}

test('an ID token with the wrong signature gives no code', async () => {
    idp.service.once('beforeResponse', ({ body }) => {
        body.id_token = body.id_token.replace(/[^.]+$/, body.access_token.split('.')[2]);
    });
    assert.deepEqual(await visit({}), FAILED);
});

test('saying no at the provider comes back as a cancellation', async () => {
    idp.service.once('beforeAuthorizeRedirect', ({ url }) => {
        url.searchParams.delete('code');
        url.searchParams.set('error', 'access_denied');
    });
    assert.equal((await visit({})).error, 'access_denied');
});

test('the code works once, and only with the verifier of the app that asked', async () => {
    await assertRefused(exchange(await visit({}), { codeVerifier: 'other' }), 'SIGN_IN_FAILED');
    await assertRefused(exchange(await visit({}), { provider: 'apple' }), 'SIGN_IN_FAILED');
    const returned = await visit({});
    await exchange(returned);
    await assertRefused(exchange(returned), 'SIGN_IN_FAILED');
});

test('the server returns only to the addresses of the app', async () => {
    const strangers = ['https://elsewhere.example/auth', `${APP}.example`, `${server.address}/x`];
    for (const address of strangers) {
        const query = new URLSearchParams({ ...START, redirect_uri: address });
        const url = `${server.address}/api/auth/social/start?${query}`;
        assert.equal((await fetch(url, { redirect: 'manual' })).status, 400);
    }
    const unasked = await follow(`${server.address}/api/auth/social/callback?state=x&code=y`);
    assert.equal(unasked.href, `${server.address}/auth?error=server_error`);
});

test('a suspended person cannot sign in', async () => {
    await flagPerson(server.ctx, await signInAs({ sub: 'chui' }), 'suspendedAt');
    await assertRefused(signInAs({ sub: 'chui' }), 'ACCOUNT_SUSPENDED');
});

test('a missing or unsafe setting is named', () => {
    assert.throws(() => openProviders({ OIDC_PROVIDERS: 'google' }), /OIDC_GOOGLE_CLIENT_ID/);
    const plain = { OIDC_PROVIDERS: 'work', OIDC_WORK_ISSUER: 'http://id.example' };
    assert.throws(() => openProviders(plain), /OIDC_WORK_ISSUER: must be https/);
});
