import { button, expectAccessible, shown, tab, toggle } from '../support/controls.js';
import { NAIROBI, expect, test } from '../support/fixtures.js';
import {
    addExpert,
    clusters,
    expectCount,
    kmFrom,
    listedNames,
    mapReady,
    mapStatus,
    openList,
    pin,
    pins,
    preview,
} from '../support/map.js';

const WITHIN_TEN_SECONDS = { timeout: 10_000 };

async function openPair(server, open, { expertMode }) {
    const baraka = await server.signUp({
        name: 'Baraka',
        at: kmFrom(NAIROBI, { north: 1 }),
        expertMode,
    });
    const watcher = await open(await server.signUp({ name: 'Amina' }));
    const expert = await open(baraka);
    await mapReady(watcher);
    await tab(expert, 'Me').click();
    return { watcher, expert };
}

test('acceptance 1: turning Expert Mode on shows the pin to someone nearby', async ({
    server,
    open,
}) => {
    const { watcher, expert } = await openPair(server, open, { expertMode: false });
    await expectCount(watcher, 0);

    await toggle(expert, 'Expert Mode').click();
    await button(expert, 'Turn on').click();
    await expect(pin(watcher, 'Baraka')).toBeVisible(WITHIN_TEN_SECONDS);
    await expectCount(watcher, 1);

    await expect(expert.getByText('Help clients choose you')).toBeVisible();
    await tab(expert, 'Map').click();
    await expect(pin(expert, 'Baraka, Your pin')).toHaveText(/You/);
});

test('acceptance 2: turning Expert Mode off removes the pin for the other person', async ({
    server,
    open,
}) => {
    const { watcher, expert } = await openPair(server, open, { expertMode: true });
    await expect(pin(watcher, 'Baraka')).toBeVisible();

    // The switch must not say "off" while the pin is still there.
    await expert.route('**/api/me/expert-mode', (route) => route.abort(), { times: 1 });
    await toggle(expert, 'Expert Mode').click();
    await expect(expert.getByText('No connection.')).toBeVisible();
    await expect(toggle(expert, 'Expert Mode')).toBeChecked();

    await toggle(expert, 'Expert Mode').click();
    await expect(pin(watcher, 'Baraka')).toHaveCount(0, WITHIN_TEN_SECONDS);
    await expectCount(watcher, 0);
});

test('changes reach the pins, clusters, count, list and preview, within the filters', async ({
    server,
    open,
}) => {
    const priced = { priceMin: 1500, priceMax: 3000, currency: 'KES', yearsExperience: 8 };
    const zawadi = await addExpert(server, 'Zawadi', { north: 1, ...priced });
    const juma = await addExpert(server, 'Juma', { east: 2, yearsExperience: 6 });
    const viewer = await server.signUp();
    const page = await open(viewer, { path: '/?years=5', width: 1280 });
    await mapReady(page);
    await expect(pin(page, 'Zawadi')).toHaveText(/KES\s1\.5k/);
    await pin(page, 'Zawadi').click();

    await zawadi.patch('/me/profile', { titles: ['Electrician'] });
    await viewer.post('/reviews', { revieweeId: zawadi.id, stars: 4 });
    await expect(preview(page)).toContainText('Electrician');
    await expect(preview(page).getByRole('img', { name: /^Rated 4.0 out of 5/ })).toBeVisible();

    await juma.put('/me/location', { mode: 'gps', ...kmFrom(NAIROBI, { east: -0.6 }) });
    await expect.poll(() => listedNames(page)).toEqual(['Juma', 'Zawadi']);

    await addExpert(server, 'Too new', { east: 2, yearsExperience: 1 });
    const neighbour = await addExpert(server, 'Neighbour', { east: -0.61, yearsExperience: 9 });
    await expect(clusters(page)).toHaveAccessibleName('Group of 2 experts');
    await expectCount(page, 3);

    await viewer.put(`/blocks/${neighbour.id}`);
    await expect(pin(page, 'Juma')).toBeVisible();
    await juma.delete('/me');
    await expect.poll(() => listedNames(page)).toEqual(['Zawadi']);

    await zawadi.put('/me/expert-mode', { on: false });
    await expect(shown(page, 'Zawadi is no longer on the map.')).toBeVisible();
    await expect(preview(page)).toHaveCount(0);
    await expectCount(page, 0);
});

test('offline, saved pins stay and can be filtered; back online, the map catches up', async ({
    server,
    open,
}) => {
    const [senior] = await Promise.all([
        addExpert(server, 'Senior', { north: 1, yearsExperience: 8 }),
        addExpert(server, 'Junior', { north: -1, yearsExperience: 2 }),
        addExpert(server, 'Twin one', { east: 1.5 }),
        addExpert(server, 'Twin two', { east: 1.5 }),
    ]);
    const page = await open(await server.signUp());
    await mapReady(page);
    await expectCount(page, 4);

    await page.context().setOffline(true);
    await expect(shown(page, 'You are offline').first()).toBeVisible();
    await expect(mapStatus(page)).toHaveText(/^Saved (just now|.* ago)$/);
    await expect(clusters(page)).toHaveAccessibleName('Group of 2 experts, not up to date');
    await expect(pins(page)).toHaveCount(2);

    await button(page, 'Filters').click();
    await page.getByRole('radio', { name: /^5\+? years/ }).click();
    await page.getByRole('button', { name: 'Show 1 saved expert' }).click();
    await expect(pins(page)).toHaveAccessibleName(/^Senior/);
    await openList(page);
    await expect.poll(() => listedNames(page)).toEqual(['Senior']);
    await expectAccessible(page);

    await senior.put('/me/expert-mode', { on: false });
    await addExpert(server, 'Newcomer', { east: -1, yearsExperience: 20 });
    await page.context().setOffline(false);
    await expect.poll(() => listedNames(page)).toEqual(['Newcomer']);
    await page.getByRole('button', { name: /Hide the list$/ }).click();
    await mapReady(page);
    await expect(pins(page)).toHaveAccessibleName(/^Newcomer/);
});

test('saved pins paint at launch before the network answers, and a restarted server is caught up with', async ({
    server,
    open,
}) => {
    await addExpert(server, 'Zawadi', { north: 1 });
    const page = await open(await server.signUp());
    await mapReady(page);
    await expect(pin(page, 'Zawadi')).toBeVisible();
    await page.waitForFunction(() =>
        Object.values(localStorage).some((text) => text.includes('Zawadi')),
    );

    let letGo;
    const held = new Promise((resolve) => (letGo = resolve));
    await page.route('**/api/**', async (route) => {
        await held;
        await route.continue();
    });
    await page.reload();
    await expect(pin(page, 'Zawadi')).toBeVisible();
    await expect(mapStatus(page)).toHaveText('Reconnecting');
    letGo();
    await mapReady(page);

    await server.stop('SIGKILL');
    await expect(mapStatus(page)).toHaveText(/^Saved/);
    await server.start();
    await addExpert(server, 'Juma', { north: -1 });
    await expect(pin(page, 'Juma')).toBeVisible();
});

test('on a slow connection, a late reply never replaces a newer view', async ({ server, open }) => {
    await addExpert(server, 'Near', { north: 0.3 });
    await addExpert(server, 'Far', { north: 6 });
    const page = await open(await server.signUp());

    // Holds back the first answer that has both experts, until the test lets it go.
    let release;
    await page.routeWebSocket(/socket\.io/, (toPage) => {
        toPage.connectToServer().onMessage((message) => {
            if (!release && message.includes('"total":2')) release = () => toPage.send(message);
            else toPage.send(message);
        });
    });
    await page.reload();
    await mapReady(page);
    const network = await page.context().newCDPSession(page);
    await network.send('Network.emulateNetworkConditions', {
        offline: false,
        latency: 400,
        downloadThroughput: 50_000,
        uploadThroughput: 20_000,
    });

    await button(page, 'Zoom out').click();
    await expect.poll(() => typeof release).toBe('function');
    await expect(pin(page, 'Near')).toBeVisible();
    await button(page, 'Zoom in').click();
    await addExpert(server, 'Second', { north: -1 });
    await expect(pin(page, 'Second')).toBeVisible();

    release();
    await addExpert(server, 'Third', { east: 1.5 });
    await expect(pin(page, 'Third')).toBeVisible();
    await expect(pins(page)).toHaveCount(3);
    await expect(pin(page, 'Far')).toHaveCount(0);
    await openList(page);
    await expect.poll(() => listedNames(page)).toEqual(['Near', 'Second', 'Third']);
});
