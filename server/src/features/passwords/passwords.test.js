import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startMailServer } from '../../testing/mailServer.js';
import { PASSWORD, assertRefused, eventually, startServer } from '../../testing/server.js';
import { operate } from '../../testing/serverProcess.js';
import { MAX_TRIES } from './resetCodes.js';

const newPassword = 'another long phrase';
const mail = await startMailServer();
after(mail.stop);
const server = await startServer(mail.settings);

const logIn = ({ email }, password) => server.visitor.post('/auth/login', { email, password });
const reset = ({ email }, code, { visitor } = server) =>
    visitor.post('/auth/reset-password', { email, code, newPassword });
const assertWrongCode = (call) => assertRefused(call, 'INVALID_INPUT', { code: 'WRONG_CODE' });

async function mailedCode({ email }) {
    await server.visitor.post('/auth/reset-code', { email: ` ${email.toUpperCase()} ` });
    return mail.codeFor(email);
}

test('a change needs the current password, and ends only the other sign-ins', async () => {
    const amina = await server.signUp();
    const otherDevice = server.clientWith((await logIn(amina, PASSWORD)).accessToken);
    const socket = await otherDevice.connect();
    await assertRefused(
        amina.put('/me/password', { currentPassword: 'a guess', newPassword }),
        'INVALID_INPUT',
        { currentPassword: 'WRONG_PASSWORD' },
    );
    await amina.put('/me/password', { currentPassword: PASSWORD, newPassword });

    assert.equal((await amina.get('/me')).id, amina.id);
    await assertRefused(otherDevice.get('/me'), 'UNAUTHORIZED');
    await eventually(() => assert.ok(socket.disconnected));
    await assertRefused(logIn(amina, PASSWORD), 'WRONG_CREDENTIALS');
    assert.equal((await logIn(amina, newPassword)).user.id, amina.id);
});

test('a mailed code, in the language of the account, works once and ends every sign-in', async () => {
    const amina = await server.signUp();
    await amina.patch('/me', { language: 'sw' });
    const code = await mailedCode(amina);
    assert.match(mail.sentTo(amina.email)[0].source, /Subject: Msimbo wako/);

    assert.equal((await reset(amina, ` ${code.replace(' ', '-')}`)).user.id, amina.id);
    await assertRefused(amina.get('/me'), 'UNAUTHORIZED');
    await assertWrongCode(reset(amina, code));
    assert.equal((await logIn(amina, newPassword)).user.id, amina.id);
});

test('a code is useless to another account, once replaced, and after too many tries', async () => {
    const [amina, baraka] = [await server.signUp(), await server.signUp()];
    const replaced = await mailedCode(amina);
    const code = await mailedCode(amina);
    await assertWrongCode(reset(baraka, code));
    await Promise.all(
        Array.from({ length: MAX_TRIES }, () => assertWrongCode(reset(amina, replaced))),
    );
    await assertWrongCode(reset(amina, code));
});

test('a code expires', async (t) => {
    const amina = await server.signUp();
    const code = await mailedCode(amina);
    t.mock.timers.enable({ apis: ['Date'], now: Date.now() + 31 * 60_000 });
    await assertWrongCode(reset(amina, code));
});

test('an unknown email gets the same answer and no mail', async () => {
    await server.visitor.post('/auth/reset-code', { email: 'nobody@example.com' });
    assert.deepEqual(mail.sentTo('nobody@example.com'), []);
});

test('with no SMTP server, the operator issues the code', async () => {
    const bare = await startServer();
    const { email } = await bare.signUp();
    assert.equal((await bare.visitor.get('/catalog')).mailsResetCodes, false);
    await assertRefused(bare.visitor.post('/auth/reset-code', { email }), 'NO_MAIL_SERVER');

    const { output } = await operate(bare.env, 'reset-code', email.toUpperCase());
    const [, code] = output.match(/: (\d{4} \d{4})/);
    assert.equal((await reset({ email }, code, bare)).user.email, email);
    assert.equal((await operate(bare.env, 'reset-code', 'nobody@example.com')).exitCode, 1);
});
