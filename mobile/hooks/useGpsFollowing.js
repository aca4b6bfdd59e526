import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { watchPoint } from '../services/location';
import { useConnectionStatus } from '../stores/connection';
import { followPoint } from '../stores/location';
import { useUser } from '../stores/session';

function onAppState(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
}

const isInFront = () => AppState.currentState !== 'background';
// Nobody asked for this reading, so a failure only leaves the saved point as it is.
const ignore = () => {};

/** Keeps the saved point near someone who chose GPS, while the app is in front and connected. */
export function useGpsFollowing() {
    const usesGps = useUser().locationMode === 'gps';
    const isLive = useConnectionStatus() === 'live';
    const isActive = useSyncExternalStore(onAppState, isInFront);
    useEffect(() => {
        if (!usesGps || !isLive || !isActive) return undefined;
        const started = watchPoint((point) => followPoint(point).catch(ignore));
        started.catch(ignore);
        return () => void started.then((stop) => stop(), ignore);
    }, [usesGps, isLive, isActive]);
}
