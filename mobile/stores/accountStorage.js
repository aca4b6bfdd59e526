import AsyncStorage from '@react-native-async-storage/async-storage';

const ROOT = 'account:';

/** Text on the device that belongs to one account. */
export function storageOf(userId) {
    const prefix = `${ROOT}${userId}:`;
    return {
        getItem: (key) => AsyncStorage.getItem(prefix + key),
        setItem: (key, value) => AsyncStorage.setItem(prefix + key, value),
        removeItem: (key) => AsyncStorage.removeItem(prefix + key),
    };
}

/** Removes every account's data but that of `keptUserId`, if given. */
export async function wipeAccounts(keptUserId) {
    const isForeign = (key) => key.startsWith(ROOT) && !key.startsWith(`${ROOT}${keptUserId}:`);
    await AsyncStorage.multiRemove((await AsyncStorage.getAllKeys()).filter(isForeign));
}
