import {
    button,
    expectAccessible,
    heading,
    radio,
    shown,
    tab,
    textbox,
} from '../support/controls.js';
import { PASSWORD, expect, test } from '../support/fixtures.js';

async function signIn(page, email, password = PASSWORD) {
    await textbox(page, 'Email').fill(email);
    await textbox(page, 'Password').fill(password);
    await button(page, 'Sign in').click();
}

test('Welcome speaks the chosen language, and remembers it', async ({ open }) => {
    const page = await open(null);
    await radio(page, 'Kiswahili').click();
    await expect(heading(page, 'Pata mtaalamu karibu nawe')).toBeVisible();
    await page.reload();
    await button(page, 'Ingia').click();
    await expect(shown(page, 'Sehemu hii inahitajika.')).toHaveCount(2);
    await expectAccessible(page);
});

test('a wrong password is named, and a sign-in outlasts a reload and a lost server', async ({
    server,
    open,
}) => {
    const { email } = await server.signUp();
    const page = await open(null);
    await signIn(page, email, 'not the password');
    await expect(shown(page, 'The email or password is wrong.')).toBeVisible();
    await signIn(page, ` ${email.toUpperCase()} `);
    await expect(tab(page, 'Map')).toBeVisible();
    await page.reload();
    await expect(tab(page, 'Map')).toBeVisible();

    await server.stop('SIGKILL');
    await expect(shown(page, 'You are offline').first()).toBeVisible();
    await server.start();
    await expect(shown(page, 'You are offline')).toHaveCount(0);
    await expect(tab(page, 'Map')).toBeVisible();
});

test('a sign-in that the server has ended returns to Welcome', async ({ server, open }) => {
    const page = await open(await server.signUp());
    await expect(tab(page, 'Map')).toBeVisible();
    await page.request.post('/api/auth/logout', { headers: { 'x-token-store': 'cookie' } });
    await expect(button(page, 'Sign in')).toBeVisible();
});
