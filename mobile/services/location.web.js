import { Refusal } from '@expert-market/domain/errors';
import { FIX_TIMEOUT_MS, pointOf } from '../utils/position';

const CODES = { 1: 'LOCATION_DENIED', 2: 'LOCATION_OFF', 3: 'LOCATION_TIMED_OUT' };

let watchedPoint = null;

const askForPoint = () =>
    new Promise((resolve, reject) =>
        navigator.geolocation.getCurrentPosition(
            (position) => resolve(pointOf(position)),
            ({ code }) => reject(new Refusal(CODES[code])),
            { maximumAge: 0, timeout: FIX_TIMEOUT_MS },
        ),
    );

// While a watch runs, Chromium gives no fresh fix until the device moves, so the watch answers.
export const currentPoint = async () => watchedPoint ?? askForPoint();

export async function watchPoint(listener) {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    if (state !== 'granted') return () => {};
    const forget = () => (watchedPoint = null);
    const watch = navigator.geolocation.watchPosition((position) => {
        watchedPoint = pointOf(position);
        listener(watchedPoint);
    }, forget);
    return () => {
        navigator.geolocation.clearWatch(watch);
        forget();
    };
}

/** A page cannot open the browser's settings. */
export const openLocationSettings = null;
