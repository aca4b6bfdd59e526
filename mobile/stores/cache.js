import { storageOf } from './accountStorage';

// Android gives AsyncStorage 6 MB. Even at three bytes a character this leaves the outbox room.
export const MAX_CACHE_CHARACTERS = 1_200_000;
const MAX_ENTRY_CHARACTERS = 300_000;
const INDEX_KEY = 'cache-index';

let storage = null;
let writes = Promise.resolve();

async function write(target, key, value) {
    const sizes = new Map(JSON.parse(await target.getItem(INDEX_KEY)));
    sizes.delete(key);
    const isKept = value !== null && value.length <= MAX_ENTRY_CHARACTERS;
    if (isKept) sizes.set(key, value.length);
    else await target.removeItem(`cache:${key}`);

    let total = [...sizes.values()].reduce((sum, size) => sum + size, 0);
    for (const [oldest, size] of sizes) {
        if (total <= MAX_CACHE_CHARACTERS) break;
        await target.removeItem(`cache:${oldest}`);
        sizes.delete(oldest);
        total -= size;
    }
    await target.setItem(INDEX_KEY, JSON.stringify([...sizes]));
    if (isKept) await target.setItem(`cache:${key}`, value);
}

function queueWrite(key, value) {
    const target = storage;
    // A copy that cannot be saved only costs a fetch later.
    if (target) writes = writes.then(() => write(target, key, value)).catch(() => {});
    return writes;
}

/** Copies of server data for reading offline. When it is full, the oldest make way. */
export const cache = {
    getItem: async (key) => storage?.getItem(`cache:${key}`) ?? null,
    setItem: queueWrite,
    removeItem: (key) => queueWrite(key, null),
};

/** Points the cache at an account, or at none. Resolves once earlier writes have landed. */
export function switchCacheTo(userId) {
    storage = userId ? storageOf(userId) : null;
    return writes;
}
