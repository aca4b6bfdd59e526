import { once } from 'node:events';
import { createServer } from 'node:http';
import { button, expectAccessible, shown, tab } from '../support/controls.js';
import { NAIROBI, expect, test } from '../support/fixtures.js';
import {
    addExpert,
    cameraOf,
    canvas,
    clusters,
    drag,
    expectCount,
    kmFrom,
    list,
    listedNames,
    mapPath,
    mapReady,
    openList,
    pin,
    pins,
    preview,
} from '../support/map.js';

const zoomOf = (page) => expect.poll(() => cameraOf(page).zoom);
const scale = (page) => page.getByRole('img', { name: /^Scale/ });

function addThree(server) {
    const price = (priceMin, currency) => ({ priceMin, priceMax: priceMin * 2, currency });
    return Promise.all([
        addExpert(server, 'Achieng', {
            north: 1,
            titles: ['Plumber'],
            categories: ['trades'],
            yearsExperience: 2,
            ...price(40, 'USD'),
        }),
        addExpert(server, 'Baraka', {
            east: -1.6,
            categories: ['legal'],
            yearsExperience: 12,
            ...price(900, 'KES'),
        }),
        addExpert(server, 'Chebet', { north: -2.4, yearsExperience: 6, exactPin: false }),
    ]);
}

test('a pin opens a preview, which swipes on and leads to the profile and back', async ({
    server,
    open,
}) => {
    const [, , chebet] = await addThree(server);
    const viewer = await server.signUp();
    // An approximate pin falls anywhere in its cell, differently on each server.
    const { distanceKm } = await viewer.get(`/experts/${chebet.id}`);
    const page = await open(viewer);
    await mapReady(page);
    await expect(pin(page, 'Achieng, Plumber')).toHaveText(/\$40/);
    await expectAccessible(page);

    await pin(page, 'Achieng').click();
    for (const fact of ['Plumber', 'New', '2 years', '1 km', 'Active today', '$40–80', /≈ KES/]) {
        await expect(preview(page)).toContainText(fact);
    }
    await expect(button(preview(page), 'Previous expert')).toBeDisabled();
    await expectAccessible(page);

    await drag(page, preview(page).getByText('2 years'), { x: -100 });
    await expect(preview(page)).toContainText('Baraka');
    await expect.poll(() => cameraOf(page).lng).toBe(36.8);
    await button(preview(page), 'Next nearest expert').click();
    await expect(preview(page)).toContainText(new RegExp(`Chebet.*About ${distanceKm}\\skm`));
    await expect.poll(() => cameraOf(page).lat).toBeLessThan(-1.3);

    const before = cameraOf(page);
    await button(preview(page), 'Profile').click();
    await expect(page).toHaveURL(/\/profiles\//);
    await button(page, 'Back').click();
    await expect(preview(page)).toContainText('Chebet');
    await expect(pin(page, 'Chebet')).toBeInViewport();
    await expect.poll(() => cameraOf(page)).toEqual(before);

    await canvas(page).click({ position: { x: 20, y: 200 } });
    await expect(preview(page)).toHaveCount(0);
});

test('the list pulls up, sorts, pages and shares its selection with the map', async ({
    server,
    open,
}) => {
    const [, , chebet] = await addThree(server);
    const viewer = await server.signUp();
    await viewer.post('/reviews', { revieweeId: chebet.id, stars: 5 });
    const page = await open(viewer);
    await mapReady(page);

    await drag(page, page.getByTestId('map-count'), { y: -400 });
    await expect.poll(() => listedNames(page)).toEqual(['Achieng', 'Baraka', 'Chebet']);
    await expectAccessible(page);
    await tab(page, 'Cheapest').click();
    await expect.poll(() => listedNames(page)).toEqual(['Baraka', 'Achieng', 'Chebet']);
    await tab(page, 'Experience').click();
    await expect.poll(() => listedNames(page)).toEqual(['Baraka', 'Chebet', 'Achieng']);
    await tab(page, 'Top rated').click();
    await expect.poll(async () => (await listedNames(page))[0]).toBe('Chebet');

    await list(page)
        .getByRole('button', { name: /^Baraka/ })
        .click();
    await expect(preview(page)).toContainText('Baraka');
    await expect(list(page)).toHaveCount(0);

    await page.setViewportSize({ width: 1280, height: 780 });
    await pin(page, 'Achieng').click();
    await expect(list(page).locator('[aria-current]')).toHaveAccessibleName(/^Achieng/);

    await Promise.all(
        Array.from({ length: 22 }, (_, at) => addExpert(server, `Extra ${at}`, { east: 2 })),
    );
    await expectCount(page, 25);
    await list(page).hover();
    await expect(async () => {
        await page.mouse.wheel(0, 2000);
        expect(await listedNames(page)).toHaveLength(25);
    }).toPass();
});

test('clusters count truly, zoom to their members, or list those who cannot be parted', async ({
    server,
    open,
}) => {
    const inFiji = (name, lng) =>
        server.signUp({
            name,
            at: { lat: -16.8, lng },
            profile: { exactPin: true },
            expertMode: true,
        });
    await Promise.all([
        addExpert(server, 'Same one', { north: 1 }),
        addExpert(server, 'Same two', { north: 1 }),
        addExpert(server, 'Apart', { north: -1 }),
        inFiji('West of the line', 179.9),
        inFiji('East of the line', -179.9),
    ]);
    const viewer = await server.signUp();
    const page = await open(viewer, { path: mapPath(NAIROBI, 4) });
    await expect(clusters(page)).toHaveText('3');
    await clusters(page).click();
    await expect(pin(page, 'Apart')).toBeVisible();
    await expect(clusters(page)).toHaveText('2');
    await expectCount(page, 3);

    await clusters(page).click();
    await expect(list(page)).toContainText('2 experts at this spot');
    await expect
        .poll(async () => (await listedNames(page)).sort())
        .toEqual(['Same one', 'Same two']);
    await page.getByRole('button', { name: /Show everyone in view/ }).click();
    await expect.poll(() => listedNames(page)).toHaveLength(3);

    await page.goto(mapPath({ lat: -16.8, lng: 180 }, 3));
    await expect(clusters(page)).toHaveText('2');
    await clusters(page).click();
    await expect(pin(page, 'West of the line')).toBeInViewport();
    await expect(pin(page, 'East of the line')).toBeInViewport();
});

test('buttons, keys and dragging move the map, and markers keep their identity', async ({
    server,
    open,
}) => {
    await addExpert(server, 'Achieng', { north: 0.6 });
    const page = await open(await server.signUp(), { reducedMotion: 'reduce' });
    await mapReady(page);
    await expect(scale(page)).toHaveAccessibleName(/1\skm/);
    const element = await pin(page, 'Achieng').elementHandle();
    expect(await element.evaluate((node) => getComputedStyle(node.firstChild).animationName)).toBe(
        'none',
    );

    await drag(page, canvas(page), { x: 90 });
    await expect.poll(() => cameraOf(page).lng).toBeLessThan(36.82);
    await button(page, 'Zoom out').click();
    await zoomOf(page).toBe(11.5);
    await expect(scale(page)).toHaveAccessibleName(/2\skm/);
    await button(page, 'Zoom in').click();
    await zoomOf(page).toBe(12.5);

    const { lat } = cameraOf(page);
    await canvas(page).press('ArrowUp');
    await expect.poll(() => cameraOf(page).lat).toBeGreaterThan(lat);
    await canvas(page).press('-');
    await zoomOf(page).toBeLessThan(12.5);
    expect(await element.evaluate((node) => node.isConnected)).toBe(true);

    await pin(page, 'Achieng').press('Enter');
    await expect(preview(page)).toContainText('Achieng');
});

test('a link carries view and filters but not the sender’s point, and both survive a restart', async ({
    server,
    open,
}) => {
    await addThree(server);
    const home = { lat: -1.28634, lng: 36.81723 };
    const sender = await open(await server.signUp({ at: home }), {
        path: '/?years=5&sort=years',
        permissions: ['clipboard-read', 'clipboard-write'],
    });
    await expectCount(sender, 2);
    await button(sender, 'Share this view').click();
    await expect(shown(sender, /^Link copied/)).toBeVisible();
    const link = new URL(await sender.evaluate(() => navigator.clipboard.readText()));
    expect(Object.fromEntries(link.searchParams)).toEqual({
        at: '-1.29,36.82,12.5',
        years: '5',
        sort: 'years',
    });

    const farAway = await server.signUp({ at: kmFrom(NAIROBI, { north: 300 }) });
    const receiver = await open(farAway, { path: `/${link.search}` });
    await expectCount(receiver, 2);
    await receiver.goto('/');
    await expect(pin(receiver, 'Baraka')).toBeVisible();
    await expect(receiver).toHaveURL(/years=5/);
    await openList(receiver);
    await expect.poll(() => listedNames(receiver)).toEqual(['Baraka', 'Chebet']);

    await receiver.goto(mapPath(NAIROBI, 12.5, { years: 'many', category: 'legal' }));
    await expect(shown(receiver, /could not be read/)).toBeVisible();
    await expect(pins(receiver)).toHaveAccessibleName(/^Baraka/);

    await receiver.goto(mapPath(NAIROBI, 12.5, { category: 'astrology' }));
    await expect(shown(receiver, 'That category does not exist.')).toBeVisible();
    await button(receiver, 'Reset filters').click();
    await expectCount(receiver, 3);
});

test('the bundled base map needs no other host, pins do not wait for it, and without WebGL the list stands in', async ({
    server,
    open,
}) => {
    await addExpert(server, 'Achieng', { north: 1 });
    // The service worker would hand over the map's code from its own copy.
    const page = await open(await server.signUp(), { serviceWorkers: 'block' });
    const fetched = [];
    page.context().on('response', (response) => response.ok() && fetched.push(response.url()));
    await page.goto(mapPath(NAIROBI, 5));
    await expect(shown(page, /Natural Earth/)).toBeVisible();
    await expect.poll(() => fetched.join()).toContain('/api/places/labels');
    expect(fetched.filter((url) => !url.includes(server.address))).toEqual([]);

    await page.route('**/webMap-*.js', (route) => route.abort());
    await page.goto(mapPath(NAIROBI, 12.5));
    await pin(page, 'Achieng').click();
    await expect(preview(page)).toContainText('Achieng');
    await expect(canvas(page)).toHaveCount(0);
    await page.context().setOffline(true);
    await page.unrouteAll();
    await page.context().setOffline(false);
    await mapReady(page);

    await page.addInitScript(() => (HTMLCanvasElement.prototype.getContext = () => null));
    await page.reload();
    await expect(shown(page, /The map could not be drawn/)).toBeVisible();
    await expect.poll(() => listedNames(page)).toEqual(['Achieng']);
});

const withStyleHost = test.extend({
    async styleHost({ playwright: _ }, use) {
        const data = { type: 'FeatureCollection', features: [] };
        const style = {
            version: 8,
            sources: { streets: { type: 'geojson', data, attribution: 'Streets of the operator' } },
            layers: [{ id: 'streets', type: 'line', source: 'streets' }],
        };
        const host = createServer((_request, response) =>
            response.setHeader('access-control-allow-origin', '*').end(JSON.stringify(style)),
        );
        await once(host.listen(0, '127.0.0.1'), 'listening');
        const stop = () => host.close().closeAllConnections();
        await use({ url: `http://127.0.0.1:${host.address().port}/style.json`, stop });
        stop();
    },
    settings: ({ styleHost }, use) => use({ MAP_STYLE_URL: styleHost.url }),
});

withStyleHost(
    'the operator’s street map is used, or ours when it is down',
    async ({ server, open, styleHost }) => {
        await addExpert(server, 'Achieng', { north: 1 });
        const page = await open(await server.signUp());
        await expect(shown(page, 'Streets of the operator')).toBeVisible();
        await expect(pin(page, 'Achieng')).toBeVisible();

        styleHost.stop();
        await page.reload();
        await expect(shown(page, /GeoNames/)).toBeVisible();
        await expect(pin(page, 'Achieng')).toBeVisible();
    },
);
