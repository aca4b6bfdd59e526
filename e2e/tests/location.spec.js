import { makePhoto } from '../../server/src/testing/media.js';
import { button, expectAccessible, heading, shown, tab, textbox } from '../support/controls.js';
import { choosePhoto } from '../support/files.js';
import { NAIROBI, PASSWORD, expect, test } from '../support/fixtures.js';
import { addExpert, cameraOf, kmFrom, mapPath, mapReady, pin } from '../support/map.js';

const coordsOf = ({ lat, lng }) => ({ latitude: lat, longitude: lng });
const withGps = (point) => ({ permissions: ['geolocation'], geolocation: coordsOf(point) });

test('a newcomer signs up, gives a name, a photo and GPS, and reaches the map', async ({
    server,
    open,
}) => {
    await addExpert(server, 'Baraka', { north: 1 });
    const page = await open(null, withGps(NAIROBI));
    await tab(page, 'Sign up').click();
    await textbox(page, 'Email').fill('newcomer@example.com');
    await textbox(page, 'Password').fill(PASSWORD);
    await button(page, 'Create account').click();

    await button(page, 'Open the map').click();
    await expect(shown(page, 'This is needed.').first()).toBeVisible();
    await expect(shown(page, 'Set your location first.')).toBeVisible();
    await textbox(page, 'Your name').fill('Wanjirũ');
    await choosePhoto(button(page, 'Choose a photo'), await makePhoto());
    await expect(button(page, 'Remove photo')).toBeVisible();
    await button(page, 'Use GPS').click();
    await expect(shown(page, 'Position found by GPS')).toBeVisible();
    await expectAccessible(page);

    const saved = page.waitForResponse('**/api/me/location');
    await button(page, 'Open the map').click();
    expect(await (await saved).json()).toMatchObject({
        displayName: 'Wanjirũ',
        photoId: expect.any(String),
        locationMode: 'gps',
    });
    await expect(pin(page, 'Baraka')).toBeVisible();
});

test('acceptance 4: with location denied, a typed city centres the map', async ({
    server,
    open,
}) => {
    const page = await open(await server.signUp({ at: null }));
    await page.context().grantPermissions([]);
    await button(page, 'Use GPS').click();
    await expect(shown(page, 'Location is not allowed for this app.')).toBeVisible();
    await textbox(page, 'City or region').fill('zzqqxxjj');
    await expect(shown(page, 'No place found')).toBeVisible();
    await textbox(page, 'City or region').fill('  YAOUNDE ');
    await page.keyboard.press('Enter');
    await expect(button(page, 'Change location')).toBeVisible();
    await button(page, 'Open the map').click();
    await expect(button(page, 'Yaoundé. Change your location')).toBeVisible();
    await expect.poll(() => cameraOf(page).lat).toBeCloseTo(3.87, 1);
    expect(cameraOf(page).lng).toBeCloseTo(11.52, 1);
});

test('Onboarding can be left by signing out', async ({ server, open }) => {
    const page = await open(await server.signUp({ at: null }));
    await button(page, 'Sign out').click();
    await expect(heading(page, 'Find an expert near you')).toBeVisible();
});

test('the city chip asks before it moves an expert’s pin, to a city or by GPS', async ({
    server,
    open,
}) => {
    const expert = await addExpert(server, 'Baraka');
    const page = await open(expert, withGps(NAIROBI));
    await button(page, 'Nairobi. Change your location').click();
    await textbox(page, 'City or region').fill('mombasa');
    const mombasa = page.getByRole('button', { name: /^Mombasa, / }).first();
    await mombasa.click();
    await button(page, 'Cancel').click();
    expect((await expert.get('/me')).cityName).toBe('Nairobi');
    await mombasa.click();
    await button(page, 'Move').click();
    await expect(button(page, 'Mombasa. Change your location')).toBeVisible();
    await expect.poll(() => cameraOf(page).lng).toBeCloseTo(39.66, 1);

    await tab(page, 'Me').click();
    await button(page, 'View my profile').click();
    await expect(shown(page, 'Somewhere in Mombasa')).toBeVisible();
    await button(page, 'Back').click();
    await button(page, 'Settings').click();
    await expect(button(page, 'Location')).toContainText('Chosen by hand · Mombasa');
    await button(page, 'Location').click();
    await button(page, 'Use GPS').click();
    await button(page, 'Move').click();
    await expect(button(page, 'Location')).toContainText('From GPS · Nairobi');
    expect((await expert.get('/me')).locationMode).toBe('gps');
});

test('GPS saves a point only after a move of 500 m, and recentre returns to it', async ({
    server,
    open,
}) => {
    const person = await server.signUp();
    const page = await open(person, {
        ...withGps(kmFrom(NAIROBI, { north: 0.4 })),
        path: mapPath(NAIROBI, 8),
    });
    const writes = [];
    page.on(
        'request',
        (request) => request.url().endsWith('/me/location') && writes.push(request.postDataJSON()),
    );
    await mapReady(page);
    const there = kmFrom(NAIROBI, { north: 8 });
    await page.context().setGeolocation(coordsOf(there));
    await expect.poll(async () => (await person.get('/me')).lat).toBeCloseTo(there.lat, 4);
    expect(writes).toEqual([{ mode: 'gps', ...there }]);
    await button(page, 'Go to my location').click();
    await expect.poll(() => cameraOf(page).lat).toBeCloseTo(there.lat, 1);
});
