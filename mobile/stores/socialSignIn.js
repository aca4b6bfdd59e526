import { Refusal } from '@expert-market/domain/errors';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { AuthRequest } from 'expo-auth-session';
import { SOCIAL_START_URL, logInSocially } from '../api/signIn';
import i18n from '../locales/i18n';
import { RETURN_ADDRESS, openProviderPage } from '../services/providerPage';

// Stored, because the app may be closed while the provider's page is open.
const ATTEMPT_KEY = 'sign-in-attempt';

/** Gives the query that the server sent back, if the app is still there to receive it. */
export async function startSocialSignIn(provider) {
    const request = new AuthRequest({
        clientId: 'app',
        redirectUri: RETURN_ADDRESS,
        extraParams: { provider },
    });
    const url = await request.makeAuthUrlAsync({ authorizationEndpoint: SOCIAL_START_URL });
    const { state, codeVerifier } = request;
    await AsyncStorage.setItem(ATTEMPT_KEY, JSON.stringify({ provider, state, codeVerifier }));
    const returned = await openProviderPage(url);
    return returned && Object.fromEntries(new URL(returned).searchParams);
}

async function redeem({ code, state }) {
    const attempt = JSON.parse(await AsyncStorage.getItem(ATTEMPT_KEY));
    if (!code || !attempt || attempt.state !== state) throw new Refusal('SIGN_IN_FAILED');
    await AsyncStorage.removeItem(ATTEMPT_KEY);
    const { provider, codeVerifier } = attempt;
    await logInSocially({ provider, code, codeVerifier, language: i18n.language });
}

let latest = null;

/** Android delivers the return twice, as a link and as the browser's result; a code works once. */
export function finishSocialSignIn({ code, state }) {
    if (!latest || latest.code !== code) latest = { code, outcome: redeem({ code, state }) };
    return latest.outcome;
}
