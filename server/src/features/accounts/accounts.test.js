import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { PASSWORD, assertRefused, startServer } from '../../testing/server.js';

const server = await startServer();
const { visitor } = server;
const refresh = (refreshToken) => visitor.post('/auth/refresh', { refreshToken });

test('an email address ignores case and surrounding spaces', async () => {
    const { user } = await visitor.post('/auth/register', {
        email: ' Amina@Example.COM ',
        password: PASSWORD,
    });
    const again = { email: 'amina@example.com', password: PASSWORD };
    await assertRefused(visitor.post('/auth/register', again), 'EMAIL_TAKEN');
    assert.equal((await visitor.post('/auth/login', again)).user.id, user.id);
});

test('a wrong password and an unknown address get the same refusal', async () => {
    const { email } = await server.signUp();
    for (const attempt of [email, 'nobody@example.com']) {
        await assertRefused(
            visitor.post('/auth/login', { email: attempt, password: 'guess' }),
            'WRONG_CREDENTIALS',
        );
    }
});

test('guessing is throttled after ten tries', async () => {
    const strict = await startServer({ RATE_LIMIT_FACTOR: '1' });
    const guess = () =>
        strict.visitor.post('/auth/login', { email: 'a@example.com', password: 'guess' });
    for (let tries = 0; tries < 10; tries++) await assertRefused(guess(), 'WRONG_CREDENTIALS');
    await assertRefused(guess(), 'RATE_LIMITED');
});

test('a refresh can be retried after a lost reply, even much later', async () => {
    const { id, refreshToken } = await server.signUp();
    await refresh(refreshToken);
    await refresh(refreshToken);
    await server.ctx.db
        .updateTable('sessions')
        .set({ rotatedAt: '2020-01-01T00:00:00.000Z' })
        .execute();
    const retried = await refresh(refreshToken);
    assert.equal((await refresh(retried.refreshToken)).user.id, id);
});

test('a superseded refresh token ends the sign-in', async () => {
    const person = await server.signUp();
    const newest = await refresh((await refresh(person.refreshToken)).refreshToken);
    await assertRefused(refresh(person.refreshToken), 'UNAUTHORIZED');
    await assertRefused(refresh(newest.refreshToken), 'UNAUTHORIZED');
    await assertRefused(person.get('/me'), 'UNAUTHORIZED');
});

test('a token serves only its own purpose', async () => {
    const { accessToken, refreshToken } = await server.signUp();
    await assertRefused(server.clientWith(refreshToken).get('/me'), 'UNAUTHORIZED');
    await assertRefused(refresh(accessToken), 'UNAUTHORIZED');
});

test('signing out ends the token and the socket at once', async () => {
    const person = await server.signUp();
    const dropped = once(await person.connect(), 'disconnect');
    await visitor.post('/auth/logout', { refreshToken: person.refreshToken });
    await dropped;
    await assertRefused(person.get('/me'), 'UNAUTHORIZED');
    await assert.rejects(person.connect(), /UNAUTHORIZED/);
});

test('a browser gets its refresh token only as an HttpOnly cookie', async () => {
    const { email } = await server.signUp();
    const headers = { 'x-token-store': 'cookie' };
    const login = await visitor.send('POST', '/auth/login', {
        body: { email, password: PASSWORD },
        headers,
    });
    assert.equal((await login.json()).refreshToken, undefined);
    const cookie = login.headers.getSetCookie().find((line) => line.startsWith('refresh_token='));
    assert.match(cookie, /HttpOnly.*SameSite=Strict/);

    const withCookie = { cookie: cookie.split(';')[0] };
    await assertRefused(visitor.post('/auth/refresh', {}, withCookie), 'UNAUTHORIZED');
    assert.equal(
        (await visitor.post('/auth/refresh', {}, { ...withCookie, ...headers })).user.email,
        email,
    );
});

test('an edit cannot grant rights', async () => {
    const person = await server.signUp();
    const user = await person.patch('/me', { displayName: ' Zoé N’Dri ', isModerator: true });
    assert.deepEqual([user.displayName, user.isModerator], ['Zoé N’Dri', false]);
});
