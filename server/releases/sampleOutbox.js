import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { startChat } from '../src/testing/chat.js';
import { fixture, makePhoto } from '../src/testing/media.js';
import { Paths, device } from '../src/testing/nativeModules.js';
import { loadApp } from '../src/testing/phoneApp.js';
import { NAIROBI, PASSWORD, eventually } from '../src/testing/server.js';

function offer(fileName, bytes, fields) {
    device.picked = { uri: `${Paths.cache}/${fileName}`, fileName, ...fields };
    device.files.set(device.picked.uri, bytes);
    return device.picked.uri;
}

async function photo(app, bytes) {
    offer('photo.jpg', bytes ?? (await makePhoto()), {
        mimeType: 'image/jpeg',
        width: 64,
        height: 48,
    });
    const [file] = await app.pickPhotos({ source: 'gallery' });
    return { kind: 'photo', file };
}

async function video(app) {
    offer('clip.mp4', fixture('clip.mp4'), { mimeType: 'video/mp4', duration: 2000 });
    return { kind: 'video', file: await app.pickVideo({ source: 'gallery' }) };
}

async function audio(app) {
    const uri = offer('voice.m4a', fixture('voice.m4a'));
    return { kind: 'audio', file: await app.describeRecording(uri, 2000) };
}

/** Has the client's app queue each kind of pending and failed message. Gives what the phone stores. */
export async function fillOutbox(server, { client, expert, blocker, moderator }) {
    const app = await loadApp(server.address);
    await app.logIn({ email: client.email, password: PASSWORD });
    const { items: conversations } = await client.get('/conversations');
    conversations.push(await startChat(client, moderator));
    const queue = (to, contents) => {
        const { id } = conversations.find(({ partner }) => partner.id === to.id);
        return app.queueMessage({ conversationId: id, ...contents });
    };
    const untilLast = (check) =>
        eventually(() => assert.ok(check(app.useOutbox.getState().entries.at(-1))));
    const close = app.openOutbox(client.id, () => {});
    app.openSocket();

    async function queueRefused(to, contents) {
        await queue(to, contents);
        await untilLast(({ failure }) => failure);
        return app.useOutbox.getState().entries.at(-1);
    }
    const expiredUpload = async () => ({ ...(await photo(app)), mediaId: randomUUID() });
    await queueRefused(blocker, { kind: 'text', body: 'Refused' });
    await queueRefused(blocker, await photo(app));
    await queueRefused(expert, await photo(app, (await makePhoto()).subarray(0, 100)));
    await queueRefused(expert, await expiredUpload());
    const retriedOffline = await queueRefused(moderator, await expiredUpload());

    // From here no acknowledgement arrives, and only texts reach the server.
    const emit = app.socket.emitWithAck.bind(app.socket);
    let isHeard = false;
    app.socket.emitWithAck = async (name, draft) => {
        if (draft.kind === 'text') isHeard = Boolean(await emit(name, draft));
        throw new Error('operation has timed out');
    };
    await queue(expert, { kind: 'text', body: 'Stored, but not acknowledged' });
    await queue(moderator, await photo(app));
    await untilLast(({ draft }) => draft.mediaId && isHeard);
    app.closeSocket();
    await app.retryMessage(retriedOffline);

    const [item] = (await expert.get('/me/showcase')).items;
    const inquiry = { contextType: 'showcase', contextId: item.id, contextTitle: item.title };
    for (const contents of [
        { kind: 'text', body: 'Habari, ça va ? 🙂' },
        { kind: 'text', body: 'How much is it?', ...inquiry },
        await photo(app),
        await video(app),
        await audio(app),
        { kind: 'location', ...NAIROBI },
    ]) {
        await queue(expert, contents);
    }
    close();

    const kept = [...device.files].filter(([uri]) => uri.startsWith(Paths.document));
    return {
        keychain: Object.fromEntries(device.keychain),
        storage: Object.fromEntries(device.storage),
        files: Object.fromEntries(kept.map(([uri, bytes]) => [uri, bytes.toString('base64')])),
        unsent: JSON.parse([...device.storage.values()][0]).map(({ draft, failure }) => ({
            ...draft,
            failure: failure?.code,
        })),
    };
}
