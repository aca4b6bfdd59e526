// Module hooks that let Node load the app's network code as it is: imports with no extension,
// ES modules in a package that does not say so, and a keychain held in memory.
const APP = new URL('../../../mobile/', import.meta.url).href;

const KEYCHAIN = `
    const values = new Map();
    export const getItemAsync = async (key) => values.get(key) ?? null;
    export const setItemAsync = async (key, value) => values.set(key, value);
    export const deleteItemAsync = async (key) => values.delete(key);`;

const isAppSource = (url = '') => url.startsWith(APP) && !url.includes('/node_modules/');

export async function resolve(specifier, context, next) {
    if (specifier === 'expo-secure-store') {
        return { url: `data:text/javascript,${encodeURIComponent(KEYCHAIN)}`, shortCircuit: true };
    }
    const lacksExtension = isAppSource(context.parentURL) && specifier.startsWith('.');
    const found = await next(lacksExtension ? `${specifier}.js` : specifier, context);
    return isAppSource(found.url) ? { ...found, format: 'module' } : found;
}
