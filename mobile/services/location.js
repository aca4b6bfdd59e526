import { Refusal } from '@expert-market/domain/errors';
import * as Location from 'expo-location';
import { Linking } from 'react-native';
import { FIX_TIMEOUT_MS, pointOf } from '../utils/position';

const ACCURACY = { accuracy: Location.Accuracy.Balanced };
const WATCH_STEP_METRES = 100;

/** Asks for permission if need be. Refuses with LOCATION_DENIED, LOCATION_OFF or LOCATION_TIMED_OUT. */
export async function currentPoint() {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) {
        // With location switched off, iOS reports every app as denied.
        const isOn = await Location.hasServicesEnabledAsync();
        throw new Refusal(isOn ? 'LOCATION_DENIED' : 'LOCATION_OFF');
    }
    return new Promise((resolve, reject) => {
        // expo-location has no timeout of its own, and indoors it can wait for ever.
        const timer = setTimeout(() => reject(new Refusal('LOCATION_TIMED_OUT')), FIX_TIMEOUT_MS);
        // Android first offers to switch location on, so the switch is only read after a failure.
        Location.getCurrentPositionAsync(ACCURACY)
            .then(pointOf, async () => {
                const isOn = await Location.hasServicesEnabledAsync();
                throw new Refusal(isOn ? 'LOCATION_TIMED_OUT' : 'LOCATION_OFF');
            })
            .then(resolve, reject)
            .finally(() => clearTimeout(timer));
    });
}

/** Reports each new point, if that is allowed already. Resolves to the function that stops it. */
export async function watchPoint(listener) {
    const { granted } = await Location.getForegroundPermissionsAsync();
    if (!granted) return () => {};
    const subscription = await Location.watchPositionAsync(
        { ...ACCURACY, distanceInterval: WATCH_STEP_METRES, mayShowUserSettingsDialog: false },
        (position) => listener(pointOf(position)),
    );
    return () => subscription.remove();
}

export const openLocationSettings = () => Linking.openSettings();
