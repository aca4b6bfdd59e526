import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { fetchAccount } from '../api/account';
import { credentials, logOut } from '../api/auth';
import { discardKeptFiles, forgetDownloads } from '../services/media';
import { wipeAccounts } from './accountStorage';
import { switchCacheTo } from './cache';
import { queryClient } from './queryClient';

const USER_KEY = 'user';
const LOGOUT_OWED_KEY = 'logout-owed';

export const useSession = create(() => ({ user: null }));

let lastUser = null;

/** The account. While the signed-in screens are leaving, it is still the one that they showed. */
export const useUser = () => useSession((session) => session.user ?? lastUser);

function show(user) {
    if (user?.id !== useSession.getState().user?.id) {
        switchCacheTo(user?.id);
        queryClient.clear();
    }
    lastUser = user ?? lastUser;
    useSession.setState({ user });
}

function keep(user) {
    show(user);
    return user
        ? AsyncStorage.setItem(USER_KEY, JSON.stringify(user))
        : AsyncStorage.removeItem(USER_KEY);
}

/** Takes the account from a server's answer, unless its owner has signed out meanwhile. */
export function setUser(user) {
    if (user.id === useSession.getState().user?.id) keep(user);
}

export function setProfile(profile) {
    setUser({ ...useSession.getState().user, id: profile.userId, profile });
}

export const refreshUser = async () => setUser(await fetchAccount());

// A sign-in that ends by itself keeps its outbox, which is sent if the same person returns.
credentials.subscribe(({ user, endings }, before) => {
    if (endings !== before.endings) keep(null);
    if (user && user !== before.user) {
        keep(user);
        wipeAccounts(user.id);
        AsyncStorage.removeItem(LOGOUT_OWED_KEY);
    }
});

// Only the server can end a browser's cookie, so a sign-out made offline is finished later.
async function settleLogout() {
    await AsyncStorage.setItem(LOGOUT_OWED_KEY, 'true');
    await logOut().then(
        () => AsyncStorage.removeItem(LOGOUT_OWED_KEY),
        () => {},
    );
}

/** Opens with the stored account at once; the server confirms it when it can be reached. */
export async function restoreSession() {
    show(JSON.parse(await AsyncStorage.getItem(USER_KEY)));
    if (await AsyncStorage.getItem(LOGOUT_OWED_KEY)) settleLogout();
}

export async function signOut() {
    await keep(null);
    await switchCacheTo(null);
    await wipeAccounts();
    await Promise.allSettled([discardKeptFiles(), forgetDownloads(), settleLogout()]);
}
