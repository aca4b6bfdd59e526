import { isOnBoard, postItem, postJob } from '../../server/src/testing/listings.js';
import {
    button,
    expectAccessible,
    heading,
    radio,
    shown,
    tab,
    textbox,
    toggle,
} from '../support/controls.js';
import { PASSWORD, expect, test } from '../support/fixtures.js';
import { addExpert, mapReady, pin } from '../support/map.js';
import { openModeration } from '../support/moderation.js';

test.use({ settings: { TERMS_URL: 'https://example.com/terms' } });

async function openMap(server, open) {
    const viewer = await server.signUp({ name: 'Baraka' });
    const map = await open(viewer);
    await mapReady(map);
    return { viewer, map };
}

test('acceptance 12: a deleted account leaves the map and every board', async ({
    server,
    open,
}) => {
    const amina = await addExpert(server, 'Amina', { north: 1, globalVisible: true });
    const listings = {
        expertsGlobal: amina,
        jobsGlobal: await postJob(amina),
        showcase: await postItem(amina),
    };
    const { viewer, map } = await openMap(server, open);
    const found = () =>
        Promise.all(Object.entries(listings).map((entry) => isOnBoard(viewer, ...entry)));
    await expect(pin(map, 'Amina')).toBeVisible();
    expect(await found()).toEqual([true, true, true]);

    const page = await open(amina, { path: '/settings' });
    await button(page, 'Delete account').click();
    await button(page, 'Delete for good').click();
    await expect(button(page, 'Sign in')).toBeVisible();
    await expect(pin(map, 'Amina')).toBeHidden();
    expect(await found()).toEqual([false, false, false]);
});

test('a report reaches a moderator, and a block reaches the map until it is lifted', async ({
    server,
    open,
}) => {
    const amina = await addExpert(server, 'Amina', { north: 1 });
    const job = await postJob(amina);
    const { viewer, map } = await openMap(server, open);
    await expect(pin(map, 'Amina')).toBeVisible();

    const page = await open(viewer, { path: `/jobs/${job.id}` });
    await button(page, 'Report or block').click();
    await radio(page, 'Scam or fraud').click();
    await button(page, 'Send report').click();
    await expect(shown(page, 'A moderator will look at it')).toBeVisible();
    await button(page, 'Report or block').click();
    await button(page, 'Block Amina').click();
    await button(page, 'Block').click();
    await expect(pin(map, 'Amina')).toBeHidden();
    await page.goto('/settings/blocked');
    await button(page, 'Unblock Amina').click();
    await expect(shown(page, 'You have blocked nobody')).toBeVisible();
    await expect(pin(map, 'Amina')).toBeVisible();

    const desk = await openModeration(server, open);
    await tab(desk, 'Reports').click();
    await expect(shown(desk, job.description)).toBeVisible();
    await expectAccessible(desk);
    await button(desk, 'Hide').click();
    await expect(shown(desk, 'No reports are waiting')).toBeVisible();
    expect(await isOnBoard(viewer, 'jobsGlobal', job)).toBe(false);
    await tab(desk, 'Decided').click();
    await expect(shown(desk, 'Hidden · Zawadi')).toBeVisible();
});

test('a reported review that a moderator hides leaves the average', async ({ server, open }) => {
    const amina = await server.signUp({ name: 'Amina' });
    const troll = await server.signUp();
    await troll.post('/reviews', { revieweeId: amina.id, stars: 1, text: 'Never met her.' });
    const page = await open(amina, { path: `/profiles/${amina.id}?tab=reviews` });
    await button(page, 'Report or block').click();
    await radio(page, 'Fake or misleading').click();
    await button(page, 'Send report').click();
    await expect(shown(page, 'A moderator will look at it')).toBeVisible();

    const desk = await openModeration(server, open);
    await tab(desk, 'Reports').click();
    await expect(shown(desk, 'Never met her.')).toBeVisible();
    await button(desk, 'Hide').click();
    await expect(shown(desk, 'No reports are waiting')).toBeVisible();
    await page.reload();
    await expect(shown(page, 'No reviews yet')).toBeVisible();
    await expect(page.getByRole('img', { name: /^Rated/ })).toHaveCount(0);
});

test('settings change alerts, the password and the language, and sign out', async ({
    server,
    open,
}) => {
    const amina = await server.signUp();
    const page = await open(amina, { path: '/settings' });
    await expect(page.getByRole('link', { name: 'Terms of use' })).toBeAttached();
    await toggle(page, 'Messages').click();
    await expect(toggle(page, 'Messages')).not.toBeChecked();
    expect((await amina.get('/me')).mutedNotifications).toEqual(['message']);
    await expectAccessible(page);

    await button(page, 'Change password').click();
    await textbox(page, 'Current password').fill('not the password');
    await textbox(page, 'New password').fill('another long phrase');
    await button(page, 'Save').click();
    await expect(shown(page, 'That is not your current password.').first()).toBeVisible();
    await textbox(page, 'Current password').fill(PASSWORD);
    await button(page, 'Save').click();
    await expect(heading(page, 'Settings')).toBeVisible();
    await expect(amina.get('/me')).rejects.toMatchObject({ code: 'UNAUTHORIZED' });

    await radio(page, 'Kiswahili').click();
    await button(page, 'Toka').click();
    await button(page.getByRole('dialog'), 'Toka').click();
    await expect(page).toHaveURL(/\/welcome$/);
});
