import { Refusal } from '@expert-market/domain/errors';
import { createStore } from 'zustand/vanilla';
import { tokenStore } from '../services/tokenStore';
import { exchange } from './http';

/** `user` is the account as of the last sign-in or refresh. `endings` counts sign-ins that ended. */
export const credentials = createStore(() => ({ accessToken: null, user: null, endings: 0 }));

const post = (url, data) => exchange({ method: 'post', url, data, headers: tokenStore.headers });
const storedToken = async () => ({ refreshToken: (await tokenStore.read()) ?? undefined });

async function keep({ accessToken, refreshToken, user }) {
    await tokenStore.write(refreshToken);
    credentials.setState({ accessToken, user });
    return accessToken;
}

async function forget() {
    credentials.setState(({ endings }) => ({
        accessToken: null,
        user: null,
        endings: endings + 1,
    }));
    await tokenStore.clear();
}

/** Signs in through any call that answers with a session. */
export const openSession = async (url, body) => keep(await post(url, body));
export const register = (body) => openSession('/auth/register', body);
export const logIn = (body) => openSession('/auth/login', body);

export async function logOut() {
    const body = await storedToken();
    await forget();
    await post('/auth/logout', body);
}

async function refresh() {
    const { endings } = credentials.getState();
    const isCurrent = () => credentials.getState().endings === endings;
    try {
        const session = await post('/auth/refresh', await storedToken());
        // A reply that arrives after signing out must not sign the person back in.
        if (!isCurrent()) throw new Refusal('UNAUTHORIZED');
        return await keep(session);
    } catch (error) {
        if (error.code === 'UNAUTHORIZED' && isCurrent()) await forget();
        throw error;
    }
}

let refreshing = null;

/** The access token, renewed if there is none or it is the `refused` one. Callers share a refresh. */
export async function accessToken(refused = null) {
    const current = credentials.getState().accessToken;
    if (current !== null && current !== refused) return current;
    refreshing ??= refresh().finally(() => (refreshing = null));
    return refreshing;
}
