// Module hooks that let Node load the app's stores and network code as they are: imports with no
// extension, ES modules in a package that does not say so, and stand-ins for native modules.
import { existsSync } from 'node:fs';

const APP = new URL('../../../mobile/', import.meta.url).href;
const NATIVE_MODULES = new URL('./nativeModules.js', import.meta.url).href;

const isAppSource = (url = '') => url.startsWith(APP) && !url.includes('/node_modules/');

function completed(specifier, parentURL) {
    const isFile = existsSync(new URL(`${specifier}.js`, parentURL));
    // The parent's query is passed on, so that each query loads an app of its own.
    return `${specifier}${isFile ? '' : '/index'}.js${new URL(parentURL).search}`;
}

export async function resolve(specifier, context, next) {
    const isFromApp = isAppSource(context.parentURL);
    if (isFromApp && /^(expo-|@react-native)/.test(specifier)) return next(NATIVE_MODULES, context);
    const isRelative = isFromApp && specifier.startsWith('.');
    const found = await next(
        isRelative ? completed(specifier, context.parentURL) : specifier,
        context,
    );
    return isAppSource(found.url) ? { ...found, format: 'module' } : found;
}
