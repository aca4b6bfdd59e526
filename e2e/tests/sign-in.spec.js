import { startIdentityProvider } from '../../server/src/testing/identityProvider.js';
import { startMailServer } from '../../server/src/testing/mailServer.js';
import { button, expectAccessible, shown, tab, textbox } from '../support/controls.js';
import { test as base, expect } from '../support/fixtures.js';

const running = (start) =>
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it.
    async function fixture({}, use) {
        const service = await start();
        await use(service);
        await service.stop();
    };

const test = base.extend({
    provider: running(startIdentityProvider),
    mail: running(startMailServer),
    settings: ({ provider, mail }, use) =>
        use({ OIDC_PROVIDERS: 'google', ...provider.settingsAs('GOOGLE'), ...mail.settings }),
});

test('social sign-in says when it fails, and otherwise leads to onboarding', async ({
    open,
    provider,
}) => {
    const page = await open(null);
    provider.claims = { aud: 'another-app' };
    await button(page, 'Continue with Google').click();
    await expect(shown(page, 'Sign-in did not finish')).toBeVisible();
    await button(page, 'Back to sign-in').click();

    provider.claims = {};
    await button(page, 'Continue with Google').click();
    await expect(page).toHaveURL(/\/onboarding$/);
});

test('a forgotten password is reset with a mailed code', async ({ server, open, mail }) => {
    const { email } = await server.signUp();
    const page = await open(null);
    await button(page, 'Forgot your password?').click();
    await textbox(page, 'Email').fill(email);
    await button(page, 'Email me a code').click();

    await textbox(page, 'Code').fill('1234');
    await textbox(page, 'New password').fill('another long phrase');
    await button(page, 'Save and sign in').click();
    await expect(shown(page, 'That code is wrong or has expired.')).toBeVisible();
    await expectAccessible(page);
    await textbox(page, 'Code').fill(mail.codeFor(email));
    await button(page, 'Save and sign in').click();
    await expect(tab(page, 'Map')).toBeVisible();
});
