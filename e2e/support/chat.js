import { startChat } from '../../server/src/testing/chat.js';
import { makePhoto } from '../../server/src/testing/media.js';
import { button, textbox } from './controls.js';

export const messages = (page) =>
    page.getByRole('list', { name: 'Messages' }).getByRole('listitem');
export const newest = (page) => messages(page).first();
export const rowOf = (page, name) => page.getByRole('button', { name: new RegExp(`^${name}, `) });

export async function meet(server) {
    const amina = await server.signUp({ name: 'Amina Otieno' });
    const baraka = await server.signUp({ name: 'Baraka Mwangi' });
    const chat = await startChat(amina, baraka);
    return { amina, baraka, chat, path: `/conversations/${chat.id}` };
}

export async function write(page, text) {
    await textbox(page, 'Write a message').fill(text);
    await button(page, 'Send').click();
}

export async function choose(page, choice) {
    await button(page, 'Attach').click();
    await button(page, choice).click();
}

export async function attach(page, choice, file) {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), choose(page, choice)]);
    await chooser.setFiles(file);
}

export const attachPhoto = async (page) =>
    attach(page, 'Choose a photo', {
        name: 'fuse-box.jpg',
        mimeType: 'image/jpeg',
        buffer: await makePhoto({ width: 800, height: 600 }),
    });
