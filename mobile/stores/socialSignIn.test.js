import { createHash } from 'node:crypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import { credentials } from '../api/auth';
import { FAKE_USER, installFakeApi } from '../testing/fakeApi';
import { finishSocialSignIn, startSocialSignIn } from './socialSignIn';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
    const crypto = require('node:crypto');
    return {
        CryptoDigestAlgorithm: { SHA256: 'sha256' },
        CryptoEncoding: { BASE64: 'base64' },
        getRandomValues: crypto.randomFillSync,
        digestStringAsync: async (algorithm, text, { encoding }) =>
            crypto.createHash(algorithm).update(text).digest(encoding),
    };
});

let exchanges;
let asked;

beforeEach(() => {
    exchanges = [];
    installFakeApi({
        'POST /auth/social': ({ data }) => {
            exchanges.push(JSON.parse(data));
            return { accessToken: 'access', refreshToken: 'refresh', user: FAKE_USER };
        },
    });
    openAuthSessionAsync.mockImplementation(async (url, address) => {
        asked = new URL(url).searchParams;
        return { type: 'success', url: `${address}?code=once&state=${asked.get('state')}` };
    });
});

test('a return that arrives twice is exchanged once, with the verifier of the challenge', async () => {
    const returned = await startSocialSignIn('google');
    await Promise.all([finishSocialSignIn(returned), finishSocialSignIn(returned)]);

    expect(asked.get('redirect_uri')).toBe('expertmarket://auth');
    expect(exchanges).toMatchObject([{ provider: 'google', code: 'once' }]);
    expect(createHash('sha256').update(exchanges[0].codeVerifier).digest('base64url')).toBe(
        asked.get('code_challenge'),
    );
    expect(credentials.getState().user).toEqual(FAKE_USER);
});

test('a link that this device did not ask for signs nobody in', async () => {
    await startSocialSignIn('google');
    await expect(finishSocialSignIn({ code: 'planted', state: 'other' })).rejects.toMatchObject({
        code: 'SIGN_IN_FAILED',
    });
    expect(exchanges).toEqual([]);
});

test('closing the page is no error', async () => {
    openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });
    expect(await startSocialSignIn('google')).toBeUndefined();
});
