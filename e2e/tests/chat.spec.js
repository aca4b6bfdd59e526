import { say } from '../../server/src/testing/chat.js';
import { applyTo, postItem, postJob } from '../../server/src/testing/listings.js';
import { attachPhoto, meet, messages, newest, rowOf, write } from '../support/chat.js';
import { button, expectAccessible, shown, tab, textbox } from '../support/controls.js';
import { expect, test } from '../support/fixtures.js';
import { addExpert, mapReady, pin, preview } from '../support/map.js';

test('acceptance 7: a photo goes from sent to delivered to read', async ({ server, open }) => {
    const { amina, baraka, path } = await meet(server);
    const sender = await open(amina, { path });
    await attachPhoto(sender);
    await expect(newest(sender)).toContainText('Sent');

    const recipient = await open(baraka, { path: '/chats' });
    await expect(newest(sender)).toContainText('Delivered');
    await expect(tab(recipient, 'Chats')).toHaveAccessibleName('Chats, 1 unread');
    await expectAccessible(recipient);
    await rowOf(recipient, 'Amina Otieno, 1 unread, Photo').click();
    await expect(newest(sender)).toContainText('Read');
    await expect(newest(recipient).locator('img')).toHaveJSProperty('naturalWidth', 480);

    await textbox(recipient, 'Write a message').fill('On my w');
    await expect(shown(sender, 'typing…')).toBeVisible();
    await expect(shown(sender, 'typing…')).toBeHidden();
    await button(recipient, 'Back').click();
    await expect(tab(recipient, 'Chats')).toHaveAccessibleName('Chats');
    await recipient.goto(path);
    await expect(textbox(recipient, 'Write a message')).toHaveValue('On my w');
});

test('acceptance 8: messages written offline are pending, outlive the app, then go in order', async ({
    server,
    open,
}) => {
    const { amina, baraka, chat, path } = await meet(server);
    await say(await baraka.connect(), chat, 'Karibu');
    const [sender, recipient] = [await open(amina, { path }), await open(baraka, { path })];
    await expect(newest(recipient)).toContainText('Read');

    await sender.context().setOffline(true);
    await write(sender, 'The lights are out');
    await expect(newest(sender)).toContainText(/The lights are out.*Pending/);
    await sender.context().setOffline(false);
    await expect(newest(sender)).toContainText(/The lights are out.*Read/);

    // The page itself must load again, so this time only the API is out of reach.
    let isCut = true;
    await sender.context().setOffline(true);
    await attachPhoto(sender);
    await expect(newest(sender)).toContainText('Pending');
    await write(sender, 'Can you come tonight?');
    await expect(messages(sender)).toHaveCount(4);
    await sender.route(/\/(api|socket\.io)\//, (route) =>
        isCut ? route.abort() : route.continue(),
    );
    await sender.goto('about:blank');
    await sender.context().setOffline(false);
    await sender.goto(path);
    await expect(messages(sender)).toContainText([
        /tonight.*Pending/,
        'Pending',
        'lights',
        'Karibu',
    ]);
    await expect(messages(recipient)).toHaveCount(2);

    isCut = false;
    await expect(messages(sender)).toContainText([/tonight.*Read/, 'lights', 'Karibu']);
    await expect(messages(recipient)).toHaveCount(4);
    await expect(button(messages(recipient).nth(1), 'Open photo')).toBeVisible();
});

test('one can write offline in a chat that was never opened, and a closed chat says why', async ({
    server,
    open,
}) => {
    const { amina, baraka, chat } = await meet(server);
    const socket = await amina.connect();
    await say(socket, chat, 'Call +254 712 345 678');
    await socket.emitWithAck('conversation:read', { conversationId: chat.id, seq: 1 });
    const page = await open(amina, { path: '/chats' });
    await expect(rowOf(page, 'Baraka Mwangi')).toBeVisible();
    await page.context().setOffline(true);
    await rowOf(page, 'Baraka Mwangi').click();
    await textbox(page, 'Write a message').fill('Are you there?');
    await page.keyboard.press('Enter');
    await expect(newest(page)).toContainText(/Are you there\?.*Pending/);

    await amina.put(`/blocks/${baraka.id}`);
    await page.context().setOffline(false);
    await expect(page.getByRole('link', { name: '+254 712 345 678' })).toBeVisible();
    await expect(newest(page)).toContainText('Not sent');
    await expect(shown(page, 'You blocked this person.')).toBeVisible();
    await expect(button(page, 'Try again')).toBeHidden();

    await baraka.delete('/me');
    await expect(shown(page, 'This person deleted their account.')).toBeVisible();
    await expect(shown(page, 'Deleted user')).toBeVisible();
    await button(page, 'Back').click();
    await expect(rowOf(page, 'Deleted user')).toBeVisible();
});

test('a long history pages back to its first message', async ({ server, open }) => {
    const { amina, chat, path } = await meet(server);
    const socket = await amina.connect();
    for (let count = 1; count <= 45; count++) await say(socket, chat, `Line ${count}.`);
    await socket.emitWithAck('conversation:read', { conversationId: chat.id, seq: 45 });
    const page = await open(amina, { path });
    await expect(newest(page)).toContainText('Line 45.');
    await expect(async () => {
        await messages(page).last().scrollIntoViewIfNeeded();
        await expect(messages(page).last()).toContainText(/Today.*Line 1\./, { timeout: 500 });
    }).toPass();
});

test('a chat starts from a map preview, a profile, a job, an item and an applicant', async ({
    server,
    open,
}) => {
    const amina = await server.signUp({ name: 'Amina Otieno' });
    const baraka = await addExpert(server, 'Baraka Mwangi', { north: 1, east: 0 });
    const [job, item, ownJob] = [
        await postJob(baraka),
        await postItem(baraka),
        await postJob(amina),
    ];
    await applyTo(baraka, ownJob);

    const page = await open(amina);
    await mapReady(page);
    await pin(page, 'Baraka Mwangi').click();
    await button(preview(page), 'Message').click();
    await write(page, 'From the map');
    await expect(newest(page)).toContainText('Sent');

    for (const [path, card] of [
        [`/profiles/${baraka.id}`, ''],
        [`/jobs/${job.id}`, job.title],
        [`/showcase/${item.id}`, item.title],
        [`/jobs/${ownJob.id}/applicants`, ownJob.title],
    ]) {
        await page.goto(path);
        await page.getByRole('button', { name: /^Message/ }).click();
        await write(page, `From ${path}`);
        await expect(newest(page)).toContainText(new RegExp(`${card}From ${path}.*Sent`));
    }
    const { items } = await baraka.get('/conversations');
    expect(items).toMatchObject([{ unreadCount: 5 }]);
});

test('a message raises a banner unless its conversation is open, and the banner leads there', async ({
    server,
    open,
}) => {
    const { amina, baraka, chat, path } = await meet(server);
    const socket = await baraka.connect();
    const page = await open(amina);
    const banner = page.getByRole('alert').getByRole('button', { name: /^Baraka Mwangi/ });
    await mapReady(page);
    await say(socket, chat, 'On my way');
    await banner.click();
    await expect(page).toHaveURL(path);
    await expect(newest(page)).toContainText('On my way');
    await say(socket, chat, 'At the gate');
    await expect(newest(page)).toContainText('At the gate');
    expect(await banner.count()).toBe(0);

    await button(page, 'Report or block').click();
    await expect(button(page, 'Block Baraka Mwangi')).toBeVisible();
});

test('signing out warns of an unsent message', async ({ server, open }) => {
    const { amina, path } = await meet(server);
    const page = await open(amina, { path });
    await expect(textbox(page, 'Write a message')).toBeVisible();
    await page.context().setOffline(true);
    await expect(shown(page, 'You are offline').first()).toBeVisible();
    await write(page, 'Not sent yet');
    await button(page, 'Back').click();
    await tab(page, 'Me').click();
    await button(page, 'Settings').click();
    await button(page, 'Sign out').click();
    await expect(shown(page, '1 message has not been sent, and will be lost.')).toBeVisible();
});
