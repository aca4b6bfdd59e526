// Stands in for every native module that the app's stores import, with a device held in memory.
export { randomUUID } from 'node:crypto';

/** `files` holds bytes by address, and `picked` is the asset that the picker gives next. */
export const device = { keychain: new Map(), storage: new Map(), files: new Map(), picked: null };
const { keychain, storage, files } = device;

export const getItemAsync = async (key) => keychain.get(key) ?? null;
export const setItemAsync = async (key, value) => keychain.set(key, value);
export const deleteItemAsync = async (key) => keychain.delete(key);

export default {
    getItem: async (key) => storage.get(key) ?? null,
    setItem: async (key, value) => storage.set(key, value),
    removeItem: async (key) => storage.delete(key),
};

export const Paths = { cache: 'file:///cache', document: 'file:///documents' };

export function File(...parts) {
    const uri = parts.map((part) => part.uri ?? part).join('/');
    const within = () => [...files.keys()].filter((each) => `${each}/`.startsWith(`${uri}/`));
    return {
        uri,
        extension: uri.match(/\.\w+$/)?.[0],
        size: files.get(uri)?.length,
        exists: within().length > 0,
        create() {},
        copy: (target) => files.set(target.uri, files.get(uri)),
        delete: () => within().forEach((each) => files.delete(each)),
    };
}
export const Directory = File;

export const launchImageLibraryAsync = async () => ({ assets: [device.picked] });
export const Image = {};
export function shareAsync() {}

// On a phone a form takes a file by its address.
const { append } = FormData.prototype;
FormData.prototype.append = function (name, value, ...rest) {
    if (!value.uri) return append.call(this, name, value, ...rest);
    return append.call(this, name, new Blob([files.get(value.uri)]), value.name);
};
