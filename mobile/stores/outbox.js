import { Refusal } from '@expert-market/domain/errors';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { uploadMedia } from '../api/media';
import { discardFile, discardKeptFiles, keepFile } from '../services/media';
import { storageOf } from './accountStorage';
import { createOutbox } from './chat/createOutbox';

/** `progress` holds how far each upload has got, by client id. */
export const useOutbox = create(() => ({ entries: [], progress: {} }));

/** Pending and failed messages, which signing out would lose. */
export const useUnsentCount = () => useOutbox(({ entries }) => entries.length);

let outbox;
/** The uploads under way, by client id. */
const aborters = new Map();

function upload({ draft, file, uploadKey = file.id }) {
    const onProgress = (share) =>
        useOutbox.setState(({ progress }) => ({
            progress: { ...progress, [draft.clientId]: share },
        }));
    const aborter = new AbortController();
    aborters.set(draft.clientId, aborter);
    const options = { onProgress, signal: aborter.signal };
    return uploadMedia({ ...file, id: uploadKey }, 'chat', options).finally(() => {
        aborters.delete(draft.clientId);
        onProgress(undefined);
    });
}

/** Gives the function that closes it. */
export function openOutbox(userId, onSent) {
    const own = createOutbox({
        storage: storageOf(userId),
        upload,
        discard: discardFile,
        onChange: (entries) => useOutbox.setState({ entries }),
        onSent,
    });
    outbox = own;
    // Files that no entry names were left by another account, or by a crash.
    own.opened.then((entries) => entries.length === 0 && discardKeptFiles()).catch(() => {});
    return () => {
        own.close();
        useOutbox.setState(useOutbox.getInitialState());
    };
}

/** `file` is a picked or recorded file, and `contextTitle` the name on an inquiry's card. */
export async function queueMessage({ file, contextTitle, ...fields }) {
    try {
        const draft = { clientId: randomUUID(), ...fields };
        await outbox.add({ draft, contextTitle, file: file && (await keepFile(file)) });
    } catch (error) {
        throw error instanceof Refusal ? error : new Refusal('OUTBOX_UNWRITABLE');
    }
}

export function retryMessage(entry) {
    // The server deletes an upload that no message claims, so that one is sent afresh.
    const afresh = { uploadKey: randomUUID(), draft: { ...entry.draft, mediaId: undefined } };
    return outbox.retry(entry, entry.failure.code === 'MEDIA_NOT_FOUND' ? afresh : {});
}

export async function discardMessage(entry) {
    await outbox.remove(entry);
    aborters.get(entry.draft.clientId)?.abort();
}
