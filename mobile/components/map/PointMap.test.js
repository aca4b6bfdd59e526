import { fireEvent, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { renderSignedIn } from '../../testing/render';
import { PointMap } from './PointMap';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));
jest.mock('expo-router', () => ({}));

const POINT = { lat: -1.2862, lng: 36.8171 };
const labels = () => ({ items: [{ name: 'Nairobi', ...POINT, population: 1 }] });

async function show(hasAndroidMapsKey) {
    Constants.expoConfig.extra = { hasAndroidMapsKey };
    await renderSignedIn(<PointMap isApproximate point={POINT} label="Your pin" />, {
        'GET /places/labels': labels,
    });
    fireEvent(screen.getByLabelText('Your pin'), 'layout', {
        nativeEvent: { layout: { width: 240 } },
    });
}

test('an approximate point shades the grid cell that holds it', async () => {
    await show(true);
    const [northWest, , southEast] = screen.getByTestId('native-polygon').props.coordinates;
    expect(northWest).toEqual({
        latitude: expect.closeTo(-1.284, 6),
        longitude: expect.closeTo(36.816, 6),
    });
    expect(southEast).toEqual({
        latitude: expect.closeTo(-1.288, 6),
        longitude: expect.closeTo(36.82, 6),
    });
});

test('only Android without a maps key does without the native map', async () => {
    await show(false);
    expect(screen.queryAllByTestId('native-map').length).toBe(Platform.OS === 'android' ? 0 : 1);
});
