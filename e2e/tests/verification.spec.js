import { PDF } from '../../server/src/testing/media.js';
import { requestVerification } from '../../server/src/testing/verificationRequests.js';
import { button, heading, shown, tab, textbox } from '../support/controls.js';
import { chooseFile } from '../support/files.js';
import { expect, test } from '../support/fixtures.js';
import { addExpert, mapReady, pin } from '../support/map.js';
import { addModerator, openModeration } from '../support/moderation.js';

test('a declined request says why, and an approved one puts the badge on the map', async ({
    server,
    open,
}) => {
    const amina = await addExpert(server, 'Amina', { north: 1 });
    await requestVerification(amina);
    const own = await open(amina, { path: '/me' });
    await button(own, 'Request verification').click();
    await expect(shown(own, 'Request already under review')).toBeVisible();
    await button(own, 'Back').click();

    const desk = await openModeration(server, open);
    await button(desk, 'Reject').click();
    const sheet = desk.getByRole('dialog');
    await button(sheet, 'Reject').click();
    await expect(shown(sheet, 'This is needed.')).toBeVisible();
    await textbox(sheet, 'Reason').fill('The photo is blurred.');
    await button(sheet, 'Reject').click();
    await expect(shown(desk, 'No requests are waiting')).toBeVisible();

    await tab(own, 'Activity').click();
    await own.getByRole('button', { name: /^Unread.*declined/ }).click();
    await expect(shown(own, 'declined: The photo is blurred.')).toBeVisible();
    await chooseFile(button(own, 'Choose a document'), 'licence.pdf', 'application/pdf', PDF);
    await expect(button(own, 'Remove licence.pdf')).toBeVisible();
    await button(own, 'Send request').click();
    await expect(shown(own, 'Request sent')).toBeVisible();

    const map = await open(await server.signUp());
    await mapReady(map);
    await expect(pin(map, 'Amina')).not.toHaveAccessibleName(/Verified/);
    await button(desk, 'Check again').click();
    const download = desk.waitForEvent('download');
    await button(desk, 'View document').click();
    expect((await download).suggestedFilename()).toBe('licence.pdf');
    await button(desk, 'Approve').click();
    await expect(pin(map, 'Amina')).toHaveAccessibleName(/Verified/);
    await expect(shown(own, 'You are verified')).toBeVisible();
});

test('a verified expert is asked before a change that costs the badge, and only then', async ({
    server,
    open,
}) => {
    const amina = await server.signUp({ name: 'Amina' });
    await amina.put('/me/credentials', { items: [{ title: 'Class B', issuer: 'Energy board' }] });
    const request = await requestVerification(amina);
    const moderator = await addModerator(server);
    await moderator.patch(`/moderation/verification-requests/${request.id}`, { state: 'approved' });
    const page = await open(amina, { path: '/me' });
    const warning = page.getByRole('dialog', { name: 'This removes your badge' });
    const isVerified = async () => (await amina.get('/me')).profile.verified;

    async function change(form, field, typed) {
        await button(page, form).click();
        await textbox(page, field).fill(typed);
        await button(page, 'Save').click();
    }

    await change('Credentials', 'Issued by', ' Energy board ');
    await expect(heading(page, 'My profile')).toBeVisible();
    await change('Credentials', 'Issued by', 'Another board');
    await button(warning, 'Cancel').click();
    await button(page, 'Back').click();
    await button(page, 'Discard').click();
    expect(await isVerified()).toBe(true);

    await change('Edit profile', 'Display name', 'Amina Otieno');
    await button(warning, 'Save').click();
    await expect(button(page, 'Request verification')).toBeVisible();
    expect(await isVerified()).toBe(false);
});
