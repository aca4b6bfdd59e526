import { logIn } from '../api/auth';
import { FAKE_USER, installFakeApi } from '../testing/fakeApi';
import { followPoint, placeChoice, saveLocation } from './location';

const METRES_PER_DEGREE = 111_195;
const northBy = (metres, accuracy) => ({
    lat: FAKE_USER.lat + metres / METRES_PER_DEGREE,
    lng: FAKE_USER.lng,
    accuracy,
});

let modes;
beforeEach(async () => {
    modes = [];
    installFakeApi({
        'PUT /me/location': ({ data }) => {
            const { mode, ...place } = JSON.parse(data);
            modes.push(mode);
            return { ...FAKE_USER, ...place, locationMode: mode };
        },
    });
    await logIn({});
});

test.each([
    [499, 20, []],
    [501, 20, ['gps']],
    [900, 2000, []],
])('a move of %d m, accurate to %d m, writes %j', async (metres, accuracy, writes) => {
    await followPoint(northBy(metres, accuracy));
    expect(modes).toEqual(writes);
});

test('a GPS point does not undo a city that is still being saved', async () => {
    await Promise.all([saveLocation(placeChoice({ id: '186301' })), followPoint(northBy(5000))]);
    expect(modes).toEqual(['manual']);
});
