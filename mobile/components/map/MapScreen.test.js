import { act, configure, fireEvent, screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform, Share } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { animateToRegion } from 'react-native-maps';
import mapsPackage from '../../package.json';
import { reachability } from '../../api/reachability';
import { wipeAccounts } from '../../stores/accountStorage';
import { applyFilters } from '../../stores/mapView';
import { makePin, mapServer } from '../../testing/fakeMapServer';
import { renderSignedIn } from '../../testing/render';
import { MapScreen } from './MapScreen';

jest.mock('../../api/socket', () => require('../../testing/fakeMapServer').fakeSocketModule);
jest.mock('@gorhom/bottom-sheet', () => ({
    __esModule: true,
    ...require('@gorhom/bottom-sheet/mock'),
    default: ({ handleComponent: Handle, children }) => (
        <>
            <Handle />
            {children}
        </>
    ),
}));
jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));
jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));
jest.mock('expo-linking', () => ({
    createURL: (path) => `expertmarket://${path}`,
}));
jest.mock('expo-router', () => {
    const navigation = { setParams() {} };
    return {
        useFocusEffect() {},
        useLocalSearchParams: () => ({}),
        useNavigation: () => navigation,
    };
});

// Testing Library waits one second by default, which a busy machine can overrun.
configure({ asyncUtilTimeout: 20_000 });

const SIZE = { width: 390, height: 640 };
const ZAWADI = makePin('Zawadi', { lat: -1.28, precision: 'area' });
const JUMA = makePin('Juma', { lat: -1.3 });

const layOut = (element, layout) => fireEvent(element, 'layout', { nativeEvent: { layout } });
const marker = (name) => screen.getByLabelText(new RegExp(`^${name}`));
const map = () => screen.getByTestId('native-map');

const render = () =>
    renderSignedIn(<MapScreen />, {
        'GET /experts/list': () => ({ items: [ZAWADI, JUMA], nextPage: null }),
    });

async function showMap() {
    await render();
    layOut(screen.getByTestId('map-frame'), SIZE);
    await screen.findByLabelText(/^Zawadi/);
    fireEvent(map(), 'mapReady');
}

beforeEach(async () => {
    await wipeAccounts();
    Constants.expoConfig.extra.hasAndroidMapsKey = true;
    reachability.setState({ isLive: true });
    mapServer.reset({ pins: [ZAWADI, JUMA] });
    animateToRegion.mockClear();
});

test('a marker is tracked until drawn, and again only when its look changes', async () => {
    await showMap();
    expect(marker('Zawadi')).toHaveProp('tracksViewChanges', true);
    screen.getAllByTestId('marker-face').forEach((face) => layOut(face, SIZE));
    await waitFor(() => expect(marker('Zawadi')).toHaveProp('tracksViewChanges', false));
    await waitFor(() => expect(marker('Juma')).toHaveProp('tracksViewChanges', false));

    act(() => mapServer.update({ pins: [{ ...ZAWADI, lat: -1.279 }] }));
    expect(marker('Zawadi').props).toMatchObject({
        tracksViewChanges: false,
        coordinate: { latitude: -1.279 },
    });

    act(() => mapServer.update({ pins: [{ ...ZAWADI, verified: true }] }));
    expect(marker('Zawadi')).toHaveProp('tracksViewChanges', true);
    expect(marker('Juma')).toHaveProp('tracksViewChanges', false);
});

test('one live change draws one marker again', async () => {
    await showMap();
    const handlers = () => ['Zawadi', 'Juma'].map((name) => marker(name).props.onPress);
    const [zawadi, juma] = handlers();
    act(() => mapServer.update({ pins: [{ ...ZAWADI, verified: true }] }));
    expect(handlers()[0]).not.toBe(zawadi);
    expect(handlers()[1]).toBe(juma);
});

test('a pin that leaves cannot be pressed while it fades, then goes', async () => {
    await showMap();
    act(() => mapServer.update({ removed: [JUMA.id] }));
    expect(marker('Juma').props.onPress).toBeUndefined();
    await waitFor(() => expect(screen.queryAllByLabelText(/^Juma/).length).toBe(0));
});

test('the maps library is a release that does not clip markers on Android', () => {
    const version = mapsPackage.dependencies['react-native-maps'];
    expect(version.localeCompare('1.29.11', 'en', { numeric: true })).toBeGreaterThanOrEqual(0);
});

test.each([
    ['a negative span', { longitude: 179, longitudeDelta: -356 }],
    ['a longitude past 180', { longitude: 539, longitudeDelta: 4 }],
])('%s at the antimeridian is watched as a crossing view', async (_name, region) => {
    await showMap();
    fireEvent(map(), 'regionChangeComplete', { latitude: -17, latitudeDelta: 6, ...region });
    await waitFor(() => expect(mapServer.watches.at(-1).bbox).toMatch(/^177,.*,-179,/));
});

test('the region is never controlled: resting moves nothing, and a command moves once', async () => {
    await showMap();
    const { initialRegion } = map().props;
    await act(async () =>
        fireEvent(map(), 'regionChangeComplete', { ...initialRegion, latitude: -1.3 }),
    );
    expect(map().props.region).toBeUndefined();
    expect(map().props.initialRegion).toBe(initialRegion);
    expect(animateToRegion).not.toHaveBeenCalled();

    await act(async () => fireEvent.press(screen.getByLabelText('Zoom in')));
    const [[region]] = animateToRegion.mock.calls;
    expect(region.longitudeDelta).toBeCloseTo(initialRegion.longitudeDelta / 2, 6);
    await act(async () => fireEvent(map(), 'regionChangeComplete', region));
    expect(animateToRegion).toHaveBeenCalledTimes(1);
});

test('a distance is drawn, and the camera fits its circle', async () => {
    await showMap();
    await act(async () => applyFilters({ distance: 10 }));
    expect(screen.getByTestId('native-circle')).toHaveProp('radius', 10_000);
    const widthKm = animateToRegion.mock.calls[0][0].longitudeDelta * 111.2;
    expect(widthKm).toBeGreaterThan(20);
    expect(widthKm).toBeLessThan(26);
});

test('an approximate pin shows its area, a swipe moves on, and only the bare map deselects', async () => {
    await showMap();
    await act(async () => fireEvent.press(marker('Zawadi')));
    expect(screen.getByTestId('native-polygon').props.coordinates).toHaveLength(4);

    fireEvent(map(), 'press', { nativeEvent: { action: 'marker-press' } });
    await act(async () =>
        fireGestureHandler(getByGestureTestId('swipe'), [{ state: State.END, translationX: -100 }]),
    );
    expect(screen.getByLabelText('Selected expert')).toHaveTextContent(/Juma/);
    expect(screen.queryByTestId('native-polygon')).toBeNull();

    fireEvent(map(), 'press', { nativeEvent: {} });
    expect(screen.queryByLabelText('Selected expert')).toBeNull();
});

test('sharing gives a deep link without the viewer’s point', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({});
    await showMap();
    await act(async () => fireEvent.press(screen.getByLabelText('Share this view')));
    expect(share).toHaveBeenCalledWith({ message: 'expertmarket:///?at=-1.29%2C36.82%2C12.5' });
});

test('with no maps key, Android lists the experts and says why, and iOS keeps its map', async () => {
    Constants.expoConfig.extra.hasAndroidMapsKey = false;
    await render();
    if (Platform.OS === 'android') {
        expect(await screen.findAllByTestId('expert-card')).toHaveLength(2);
        expect(screen.getByText(/built without a map/)).toBeVisible();
        expect(screen.queryByTestId('native-map')).toBeNull();
    } else {
        layOut(screen.getByTestId('map-frame'), SIZE);
        expect(await screen.findByLabelText(/^Zawadi/)).toBeOnTheScreen();
    }
});
