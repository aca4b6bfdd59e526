import { readdirSync } from 'node:fs';
import path from 'node:path';
import { LANGUAGES } from '@expert-market/domain/languages';
import { shown } from '../support/controls.js';
import { crowdedWorld } from '../support/crowdedWorld.js';
import { expect, test } from '../support/fixtures.js';
import { jumpTo } from '../support/navigation.js';
import { expectSoundScreen, screenFaults } from '../support/screen.js';
import { WORDS } from '../support/words.js';

const APP = path.resolve(import.meta.dirname, '../../mobile/app');

/** Read from the app's folder, so that a new screen is visited too. */
const routesIn = (group) =>
    readdirSync(path.join(APP, group), { recursive: true })
        .filter((file) => /(?<!_layout)\.js$/.test(file))
        .map((file) => `/${file.replace(/\(\w+\)\/|\/?index|\.js$/g, '')}`);

const idsByRoute = ({ me, other, application, conversation }) => ({
    '/applications/[id]': [application.id],
    '/conversations/[id]': [conversation.id],
    '/jobs/[id]': [me.job.id, other.job.id],
    '/jobs/[id]/applicants': [me.job.id],
    '/jobs/[id]/apply': [other.job.id],
    '/jobs/[id]/edit': [me.job.id],
    '/profiles/[id]': [me.id, other.id],
    '/profiles/[id]/review': [other.id],
    '/showcase/[id]': [me.item.id, other.item.id],
    '/showcase/[id]/edit': [me.item.id],
    '/statuses/[ownerId]': [me.id],
    '/statuses/views/[id]': [me.status.id],
});

for (const language of LANGUAGES) {
    test(`every screen is sound at 320 wide, in ${language}`, async ({ server, open }) => {
        test.slow();
        const words = WORDS[language];

        async function visit(person, addresses) {
            const page = await open(person, {
                language,
                width: 320,
                height: 568,
                path: addresses[0],
            });
            const textOnScreen = () => page.locator('body').innerText();
            const missingData = page
                .getByRole('progressbar', { name: words['states.loading'] })
                .or(shown(page, words['states.failed']))
                .or(shown(page, words['states.gone']));
            await expect(page.getByRole('button').first()).toBeVisible();
            for (const address of addresses) {
                if (address !== addresses[0]) {
                    const before = await textOnScreen();
                    await jumpTo(page, address);
                    await expect.poll(textOnScreen, { message: address }).not.toBe(before);
                }
                await expect(missingData, address).toHaveCount(0);
                await expectSoundScreen(page, address);
            }
            await page.close();
        }

        const world = await crowdedWorld(server);
        const ids = idsByRoute(world);
        const signedIn = routesIn('(signedIn)').flatMap((route) =>
            route.includes('[') ? ids[route].map((id) => route.replace(/\[\w+\]/, id)) : route,
        );
        await visit(world.me, ['/nowhere', ...signedIn]);
        await visit(null, routesIn('(signedOut)'));
        await visit(await server.signUp({ at: null }), ['/onboarding']);
    });
}

test('the check names each kind of fault', async ({ page }) => {
    await page.setContent(`<html lang="fr"><body>
        <p>actions.save</p>
        <p>Try again</p>
        <p style="margin-left: 99vw; white-space: nowrap">Trop à droite</p>
        <p style="width: 30px; overflow: hidden; text-overflow: ellipsis">Enregistrer</p>
        <p style="width: 30px; overflow-wrap: anywhere">Supprimer</p>
        <div style="width: 30px"><p style="width: max-content">Débordement</p></div>
        <button style="width: 20px; height: 50px" aria-label="Petit"></button>
        <button style="width: 50px; height: 50px"></button>`);
    expect(await screenFaults(page)).toEqual([
        'raw key or value: actions.save',
        'untranslated: Try again',
        'cut off: Trop à droite',
        'shortened: Enregistrer',
        'broken inside a word: Supprimer',
        'wider than its frame: Débordement',
        'only 20 points: Petit',
        expect.stringMatching(/^no label/),
    ]);
});
