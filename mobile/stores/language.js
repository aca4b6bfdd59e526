import { LANGUAGES } from '@expert-market/domain/languages';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { changeAccount } from '../api/account';
import i18n from '../locales/i18n';
import { setUser, useSession } from './session';

const KEY = 'language';

/** This device's choice comes first, then the account's, then the system's. */
export async function applyLanguage() {
    const { user } = useSession.getState();
    const system = getLocales().map((locale) => locale.languageCode);
    const wishes = [await AsyncStorage.getItem(KEY), user?.language, ...system];
    await i18n.changeLanguage(wishes.find((wish) => LANGUAGES.includes(wish)) ?? i18n.language);
    // If this fails, the next launch tries again.
    if (user && user.language !== i18n.language)
        changeAccount({ language: i18n.language }).then(setUser, () => {});
}

export async function chooseLanguage(language) {
    await AsyncStorage.setItem(KEY, language);
    await applyLanguage();
}
