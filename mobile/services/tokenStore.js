import * as SecureStore from 'expo-secure-store';

const KEY = 'refreshToken';

export const tokenStore = {
    headers: {},
    read: () => SecureStore.getItemAsync(KEY),
    write: (token) => SecureStore.setItemAsync(KEY, token),
    clear: () => SecureStore.deleteItemAsync(KEY),
};
