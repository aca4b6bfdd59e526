import { say } from '../../server/src/testing/chat.js';
import { PDF, fixture, makePhoto, uploadAudio } from '../../server/src/testing/media.js';
import { attach, attachPhoto, choose, meet, messages, newest, write } from '../support/chat.js';
import { button, expectAccessible, shown } from '../support/controls.js';
import { NAIROBI, expect, test } from '../support/fixtures.js';

test('each of the five kinds of message arrives, and plays', async ({ server, open }) => {
    const { amina, baraka, chat, path } = await meet(server);
    const sender = await open(amina, {
        path,
        permissions: ['microphone', 'geolocation'],
        geolocation: { latitude: NAIROBI.lat, longitude: NAIROBI.lng },
    });
    const recipient = await open(baraka, { path });

    await write(sender, '<b>Habari</b> 👋');
    await expect(newest(recipient)).toContainText('<b>Habari</b> 👋');
    await attachPhoto(sender);
    await expect(button(recipient, 'Open photo')).toBeVisible();

    await attach(sender, 'Choose a video', {
        name: 'clip.webm',
        mimeType: 'video/webm',
        buffer: await fixture('clip.webm'),
    });
    await button(recipient, 'Play video').click();
    await expect
        .poll(() => recipient.locator('video').evaluate((video) => video.currentTime))
        .toBeGreaterThan(0);

    await choose(sender, 'Record a voice message');
    await expect(shown(sender, /0:0[3-9] \/ 3:00/)).toBeVisible();
    await button(sender, 'Send').click();
    await button(recipient, 'Play voice message').click();
    await expect(newest(recipient)).toContainText('0:01');
    await expect(button(recipient, 'Play voice message')).toBeVisible();

    await choose(sender, 'Share my location');
    await expect(shown(sender, 'Baraka Mwangi will see this exact spot.')).toBeVisible();
    await expect(messages(sender)).toHaveCount(4);
    await button(sender, 'Send this location').click();
    await expect(button(recipient, 'Open in maps')).toBeVisible();

    const { items } = await baraka.get(`/conversations/${chat.id}/messages`, { after: 0 });
    expect(items.map(({ kind }) => kind)).toEqual(['text', 'photo', 'video', 'audio', 'location']);
    expect(items.at(-1)).toMatchObject(NAIROBI);
    await expectAccessible(recipient);
});

test('the camera takes a photo and a video, and a slow upload can be cancelled', async ({
    server,
    open,
}) => {
    const { amina, baraka, chat, path } = await meet(server);
    const page = await open(amina, { path });
    async function capture(choice, file) {
        await button(page, 'Attach').click();
        const opening = page.waitForEvent('filechooser');
        await button(page, choice).click();
        const chooser = await opening;
        expect(await chooser.element().getAttribute('capture')).toBe('camera');
        await chooser.setFiles({ name: 'shot', ...file });
    }
    const video = { mimeType: 'video/webm', buffer: fixture('clip.webm') };

    await capture('Take a photo', { mimeType: 'application/pdf', buffer: PDF });
    await expect(shown(page, 'That kind of file cannot be used here.')).toBeVisible();

    await page.route('**/api/media?*', () => {}, { times: 1 });
    const stalled = page.waitForRequest('**/api/media?*');
    await capture('Record a video', video);
    await stalled;
    await write(page, 'Behind the video');
    await button(page, 'Cancel sending').click();
    await expect(messages(page)).toHaveText([/Behind the video.*Sent/]);

    await capture('Take a photo', { mimeType: 'image/jpeg', buffer: await makePhoto() });
    await expect(button(page, 'Open photo')).toBeVisible();
    await capture('Record a video', video);
    await expect
        .poll(() => baraka.get(`/conversations/${chat.id}/messages`, { after: 0 }))
        .toMatchObject({ items: [{ kind: 'text' }, { kind: 'photo' }, { kind: 'video' }] });
});

test('a recording that does not play says so', async ({ server, open }) => {
    const { amina, baraka, chat, path } = await meet(server);
    const { id: mediaId, url } = await uploadAudio(baraka);
    await say(await baraka.connect(), chat, { kind: 'audio', mediaId });
    const page = await open(amina, { path });
    // The audio library leaves the browser's refusal to play unhandled.
    await page.evaluate(() =>
        addEventListener(
            'unhandledrejection',
            (event) => event.reason.name === 'NotSupportedError' && event.preventDefault(),
        ),
    );
    await page.route(`**${url}`, (route) => route.fulfill({ body: 'An unknown codec' }));
    await button(page, 'Play voice message').click();
    await expect(newest(page)).toContainText('This did not play.');

    await page.route(`**${url}`, (route) => route.fulfill({ body: fixture('voice.webm') }));
    await button(page, 'Play voice message').click();
    await expect(button(page, 'Pause')).toBeVisible();
    await expect(button(page, 'Play voice message')).toBeVisible();
    await expect(newest(page)).not.toContainText('This did not play.');
});
