import { cpSync, mkdtempSync, readFileSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { button, shown, textbox } from '../support/controls.js';
import { expect, test } from '../support/fixtures.js';
import {
    addExpert,
    clusters,
    listedNames,
    mapReady,
    mapStatus,
    openList,
    pin,
    preview,
} from '../support/map.js';

const workerReady = (page) =>
    expect
        .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).active.state))
        .toBe('activated');

test('with the server gone, the page reloads and the cards already read stay findable', async ({
    server,
    open,
}) => {
    await addExpert(server, 'Baraka', { north: 1, titles: ['Tiler', 'Electrician'] });
    await addExpert(server, 'Neema', { north: 1, titles: ['Plumber'] });
    const leaver = await addExpert(server, 'Leaver', { north: -1, titles: ['Electrician'] });
    const page = await open(await server.signUp());
    await mapReady(page);
    await openList(page);
    await expect.poll(() => listedNames(page)).toHaveLength(3);
    await leaver.put('/me/expert-mode', { on: false });
    await page.waitForFunction(() => {
        const stored = Object.values(localStorage).join();
        return stored.includes('Plumber') && !stored.includes('Leaver');
    });
    await workerReady(page);

    await server.stop('SIGKILL');
    await page.reload();
    await expect(mapStatus(page)).toHaveText(/^Saved/);
    await clusters(page).click();
    await expect(shown(page, '2 saved in this group')).toBeVisible();
    await page.getByRole('button', { name: /Hide the list$/ }).click();

    await button(page, 'Trade, name or place').click();
    await textbox(page, 'Trade, name or place').fill('fundi umeme');
    await page.keyboard.press('Enter');
    await expect(page.getByTestId('map-count')).toHaveText('1 saved expert');
    await pin(page, 'Baraka').click();
    await expect(preview(page)).toContainText('Tiler · Electrician');
});

test('while the list is slow to come, the saved experts stand in', async ({ server, open }) => {
    await addExpert(server, 'Zawadi', { north: 1 });
    const page = await open(await server.signUp());
    await expect(pin(page, 'Zawadi')).toBeVisible();
    let letGo;
    const held = new Promise((resolve) => (letGo = resolve));
    await page.route('**/experts/list*', (route) => held.then(() => route.continue()));
    await openList(page);
    await expect(shown(page, /The connection is slow/)).toBeVisible();
    await expect.poll(() => listedNames(page)).toEqual(['Zawadi']);
    letGo();
    await expect(shown(page, /The connection is slow/)).toHaveCount(0);
});

const withOwnBuild = test.extend({
    async settings({ playwright: _ }, use) {
        const WEB_DIR = mkdtempSync(path.join(tmpdir(), 'expert-market-web-'));
        cpSync(new URL('../../mobile/dist', import.meta.url), WEB_DIR, { recursive: true });
        await use({ WEB_DIR });
        rmSync(WEB_DIR, { recursive: true });
    },
});

withOwnBuild(
    'a new release shows at the next load, and replaces the copy on the device',
    async ({ server, open }) => {
        const page = await open(null);
        await workerReady(page);

        const folder = server.env.WEB_DIR;
        const rewrite = (name, edit) =>
            writeFileSync(
                path.join(folder, name),
                edit(readFileSync(path.join(folder, name), 'utf8')),
            );
        readdirSync(folder)
            .filter((name) => /\.(br|gz)$/.test(name))
            .forEach((name) => rmSync(path.join(folder, name)));
        rewrite('index.html', (html) => html.replace('<body>', '<body id="next">'));
        rewrite('service-worker.js', (script) =>
            script.replace('\n', "\nObject.assign(RELEASE, { id: 'next', pageIntegrity: '' });\n"),
        );
        await page.reload();
        await expect(page.locator('body#next')).toBeAttached();
        await expect.poll(() => page.evaluate(() => caches.keys())).toEqual(['app-next']);

        await server.stop('SIGKILL');
        await page.reload();
        await expect(page.locator('body#next')).toContainText('Find an expert near you');
    },
);
