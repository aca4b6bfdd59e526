import { Refusal } from '@expert-market/domain/errors';
import { FIX_TIMEOUT_MS, pointOf } from '../utils/position';

const CODES = { 1: 'LOCATION_DENIED', 2: 'LOCATION_OFF', 3: 'LOCATION_TIMED_OUT' };

export const currentPoint = () =>
    new Promise((resolve, reject) =>
        navigator.geolocation.getCurrentPosition(
            (position) => resolve(pointOf(position)),
            ({ code }) => reject(new Refusal(CODES[code])),
            { maximumAge: 0, timeout: FIX_TIMEOUT_MS },
        ),
    );

export async function watchPoint(listener) {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    if (state !== 'granted') return () => {};
    const watch = navigator.geolocation.watchPosition((position) => listener(pointOf(position)));
    return () => navigator.geolocation.clearWatch(watch);
}

/** A page cannot open the browser's settings. */
export const openLocationSettings = null;
