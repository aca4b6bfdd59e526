import { Refusal } from '@expert-market/domain/errors';

const STORE = 'files';

export const DURATION_UNIT_MS = 1000;

function withStore(mode, act) {
    return new Promise((resolve, reject) => {
        const opening = indexedDB.open('unsent');
        opening.onupgradeneeded = () => opening.result.createObjectStore(STORE);
        opening.onerror = () => reject(opening.error);
        opening.onsuccess = () => {
            const transaction = opening.result.transaction(STORE, mode);
            const request = act(transaction.objectStore(STORE));
            transaction.oncomplete = () => resolve(request.result);
            transaction.onabort = () => reject(transaction.error);
            opening.result.close();
        };
    });
}

const blobAt = async (uri) => (await fetch(uri)).blob();

async function contentsOf({ uri, keptAs }) {
    const reading = keptAs ? withStore('readonly', (store) => store.get(keptAs)) : blobAt(uri);
    const blob = await reading.catch(() => undefined);
    if (!blob) throw new Refusal('FILE_GONE');
    return blob;
}

export const sizeOf = async (uri) => (await blobAt(uri)).size;
export const previewUri = async (file) => URL.createObjectURL(await contentsOf(file));
export const formPartOf = async (file) => new File([await contentsOf(file)], file.name);

/** A blob's address dies with its page, so the contents go to IndexedDB. */
export async function keepFile(file) {
    const blob = await contentsOf(file);
    await withStore('readwrite', (store) => store.put(blob, file.id));
    return { ...file, keptAs: file.id };
}

export const discardFile = (file) => withStore('readwrite', (store) => store.delete(file.id));
export const discardKeptFiles = () => withStore('readwrite', (store) => store.clear());
