import { register } from 'node:module';

const MODULES = [
    'api/auth',
    'api/chat',
    'api/socket',
    'services/media/index',
    'stores/chat/createOutbox',
    'stores/outbox',
];

register('./appModuleHooks.js', import.meta.url);

/** The phone app's own sign-in, socket, file and outbox code, pointed at the server at `address`. */
export async function loadApp(address) {
    process.env.EXPO_PUBLIC_API_URL = address;
    const load = (path) => import(`../../../mobile/${path}.js?${new URL(address).port}`);
    return Object.assign({}, ...(await Promise.all(MODULES.map(load))));
}
