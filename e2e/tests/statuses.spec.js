import { MEGABYTE } from '@expert-market/domain/media';
import { STATUS_LIFETIME_MS } from '@expert-market/domain/statuses';
import { readConfig } from '../../server/src/platform/config.js';
import { openData } from '../../server/src/platform/context.js';
import { say, startChat } from '../../server/src/testing/chat.js';
import { makePhoto, uploadPhoto } from '../../server/src/testing/media.js';
import { button, expectAccessible, radio, shown, tab, textbox } from '../support/controls.js';
import { choosePhoto } from '../support/files.js';
import { expect, test } from '../support/fixtures.js';

/** Moves every Status a day into the past, as if the clock had run on. */
async function letADayPass(server) {
    const { db, close } = await openData(readConfig(server.env));
    for (const { id, expiresAt } of await db.selectFrom('statuses').selectAll().execute()) {
        const earlier = new Date(Date.parse(expiresAt) - STATUS_LIFETIME_MS).toISOString();
        await db.updateTable('statuses').set({ expiresAt: earlier }).where('id', '=', id).execute();
    }
    await close();
}

test('acceptance 9: a viewer is listed once, and the Status is gone after 24 hours', async ({
    server,
    open,
}) => {
    const amina = await server.signUp({ name: 'Amina' });
    const baraka = await server.signUp({ name: 'Baraka' });
    const owner = await open(amina, { path: '/statuses/new' });
    await choosePhoto(button(owner, 'Take a photo'), await makePhoto());
    await expect(button(owner, 'Remove photo 1')).toBeVisible();
    await textbox(owner, 'Caption').fill('Rewiring in Kilimani');
    await expectAccessible(owner);
    await button(owner, 'Post').click();
    await expect(shown(owner, 'Status posted')).toBeVisible();
    await tab(owner, 'Activity').click();

    const viewer = await open(baraka, { path: `/profiles/${amina.id}` });
    await viewer.getByRole('button', { name: /Status.*Amina|Amina.*Status/ }).click();
    await expect(shown(viewer, 'Rewiring in Kilimani')).toBeVisible();
    const notice = owner.getByRole('button', { name: /Baraka: Viewed your Status,/ });
    await expect(notice).toBeVisible();
    await expectAccessible(viewer);
    await viewer.reload();
    await expect(viewer.getByRole('img', { name: 'Status of Amina' })).toHaveJSProperty(
        'naturalWidth',
        64,
    );

    await owner.goto(`/statuses/${amina.id}`);
    await button(owner, '1 view').click();
    await expect(owner.getByRole('button', { name: /^Baraka,/ })).toHaveCount(1);

    await letADayPass(server);
    await viewer.reload();
    await expect(shown(viewer, 'No Status to show')).toBeVisible();
    await owner.goto('/notifications');
    await notice.click();
    await expect(shown(owner, 'No longer available')).toBeVisible();
});

test('Statuses play in sequence, and their owner can delete one', async ({ server, open }) => {
    const amina = await server.signUp({ name: 'Amina' });
    for (const caption of ['Before the work', 'After the work']) {
        await amina.post('/statuses', {
            mediaId: (await uploadPhoto(amina, 'status')).id,
            caption,
        });
    }
    const page = await open(amina, { path: `/statuses/${amina.id}` });
    await expect(shown(page, 'After the work')).toBeVisible({ timeout: 30_000 });
    await button(page, 'Delete Status').click();
    await button(page, 'Delete').click();
    await expect(shown(page, 'Before the work')).toBeVisible();
    expect((await amina.get('/statuses')).items).toHaveLength(1);
});

test('a photo over the limit is never sent, and a failed upload can be retried', async ({
    server,
    open,
}) => {
    const page = await open(await server.signUp(), { path: '/statuses/new' });
    let uploads = 0;
    await page.route('**/api/media?*', (route) =>
        ++uploads === 1 ? route.abort() : route.continue(),
    );
    const photo = await makePhoto();

    await choosePhoto(button(page, 'Choose a photo'), Buffer.concat([photo], 10 * MEGABYTE + 1));
    await expect(shown(page, 'A photo can be at most 10 MB.')).toBeVisible();
    expect(uploads).toBe(0);

    await choosePhoto(button(page, 'Choose a photo'), photo);
    await button(page, 'Upload again').click();
    await expect(button(page, 'Remove photo 1')).toBeVisible();
});

test('the row above Chats opens a partner’s Statuses, to tap through, report and answer', async ({
    server,
    open,
}) => {
    const [amina, baraka] = [await server.signUp({ name: 'Amina' }), await server.signUp()];
    await say(await amina.connect(), await startChat(amina, baraka), 'Hello');
    for (const caption of ['Open today', 'Closed on Sunday']) {
        const mediaId = (await uploadPhoto(amina, 'status')).id;
        await amina.post('/statuses', { mediaId, caption });
    }
    const page = await open(baraka, { path: '/chats' });
    await button(page, 'New Status of Amina').click();
    await expect(shown(page, 'Closed on Sunday')).toBeVisible({ timeout: 30_000 });
    await page.mouse.click(40, 400);
    await button(page, 'Pause').click();
    await expect(shown(page, 'Open today')).toBeVisible();
    await page.mouse.click(350, 400);
    await expect(shown(page, 'Closed on Sunday')).toBeVisible();

    await button(page, 'Report or block').click();
    await radio(page, 'Spam').click();
    const reporting = page.waitForResponse('**/api/reports');
    await button(page, 'Send report').click();
    const report = await reporting;
    const { items } = await amina.get('/statuses');
    expect(report.ok()).toBe(true);
    expect(report.request().postDataJSON()).toMatchObject({
        targetType: 'status',
        targetId: items[1].id,
    });

    await button(page, 'Reply').click();
    await expect(textbox(page, 'Write a message')).toBeVisible();
});
