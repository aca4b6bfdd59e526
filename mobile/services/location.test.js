import * as Location from 'expo-location';
import { FIX_TIMEOUT_MS } from '../utils/position';
import { currentPoint, watchPoint } from './location';

jest.mock('expo-location', () => ({
    Accuracy: {},
    ...Object.fromEntries(
        [
            'requestForegroundPermissionsAsync',
            'getForegroundPermissionsAsync',
            'hasServicesEnabledAsync',
            'getCurrentPositionAsync',
            'watchPositionAsync',
        ].map((name) => [name, jest.fn()]),
    ),
}));

const POSITION = { coords: { latitude: -1.3, longitude: 36.8, accuracy: 40 } };

function phone({ granted = true, isOn = true, read = async () => POSITION }) {
    jest.resetAllMocks();
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted });
    Location.getForegroundPermissionsAsync.mockResolvedValue({ granted });
    Location.hasServicesEnabledAsync.mockResolvedValue(isOn);
    Location.getCurrentPositionAsync.mockImplementation(read);
}

afterEach(() => jest.useRealTimers());

test('reads the position', async () => {
    phone({});
    expect(await currentPoint()).toEqual({ lat: -1.3, lng: 36.8, accuracy: 40 });
});

test.each([
    ['LOCATION_DENIED', { granted: false }],
    ['LOCATION_OFF', { granted: false, isOn: false }],
    [
        'LOCATION_OFF',
        { isOn: false, read: () => Promise.reject(new Error('Unsatisfied settings')) },
    ],
])('refuses with %s for %j', async (code, state) => {
    phone(state);
    await expect(currentPoint()).rejects.toMatchObject({ code });
});

test('gives up on a fix that never comes', async () => {
    phone({ read: () => new Promise(() => {}) });
    jest.useFakeTimers();
    const failure = currentPoint().catch((error) => error);
    await jest.advanceTimersByTimeAsync(FIX_TIMEOUT_MS);
    expect((await failure).code).toBe('LOCATION_TIMED_OUT');
});

test('watching never asks for permission', async () => {
    phone({ granted: false });
    await watchPoint(jest.fn());
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
    expect(Location.watchPositionAsync).not.toHaveBeenCalled();
});
