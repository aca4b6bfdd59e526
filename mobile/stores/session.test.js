import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { logIn } from '../api/auth';
import { client } from '../api/client';
import { FAKE_USER, installFakeApi } from '../testing/fakeApi';
import { storageOf } from './accountStorage';
import { MAX_CACHE_CHARACTERS, cache } from './cache';
import { signOut, useSession } from './session';

const unauthorized = () => Promise.reject({ code: 'UNAUTHORIZED' });
const acceptsRenewed = ({ headers }) =>
    headers.Authorization === 'Bearer renewed' ? 'ok' : unauthorized();
const outbox = storageOf(FAKE_USER.id);

beforeEach(async () => {
    installFakeApi();
    await logIn({});
    await outbox.setItem('outbox', 'unsent');
});

test('the refresh token is kept in the secure store only', async () => {
    expect(await SecureStore.getItemAsync('refreshToken')).toBe('refresh');
    const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(stored)).not.toMatch(/refresh|access/);
});

test('parallel 401s share one refresh', async () => {
    const refresh = jest.fn(() => ({
        accessToken: 'renewed',
        refreshToken: 'next',
        user: FAKE_USER,
    }));
    installFakeApi({ 'POST /auth/refresh': refresh, 'GET /thing': acceptsRenewed });
    expect(await Promise.all([client.get('/thing'), client.get('/thing')])).toEqual(['ok', 'ok']);
    expect(refresh).toHaveBeenCalledTimes(1);
});

test('a refused refresh signs out, and keeps unsent messages for the same person', async () => {
    installFakeApi({ 'POST /auth/refresh': unauthorized, 'GET /thing': unauthorized });
    await expect(client.get('/thing')).rejects.toMatchObject({ code: 'UNAUTHORIZED' });
    expect(useSession.getState().user).toBeNull();
    expect(await outbox.getItem('outbox')).toBe('unsent');
});

test('a network failure signs nobody out', async () => {
    installFakeApi({ 'POST /auth/refresh': undefined, 'GET /thing': unauthorized });
    await expect(client.get('/thing')).rejects.toMatchObject({ code: 'OFFLINE' });
    expect(useSession.getState().user).toEqual(FAKE_USER);
});

test('signing out wipes the device, also offline', async () => {
    await cache.setItem('page', 'copy');
    installFakeApi({ 'POST /auth/logout': undefined });
    await signOut();
    expect(await AsyncStorage.getAllKeys()).toEqual(['logout-owed']);
    expect(await SecureStore.getItemAsync('refreshToken')).toBeNull();
});

test('a full cache drops its oldest entries and never the outbox', async () => {
    const page = 'x'.repeat(MAX_CACHE_CHARACTERS / 5);
    for (let number = 0; number < 6; number++) await cache.setItem(`page ${number}`, page);
    expect(await cache.getItem('page 0')).toBeNull();
    expect(await cache.getItem('page 1')).toBe(page);
    expect(await outbox.getItem('outbox')).toBe('unsent');
});
