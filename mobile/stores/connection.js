import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { reachability } from '../api/reachability';
import { closeSocket, dropLink, listen, openSocket, reconnectNow } from '../api/socket';
import { watchNetwork } from '../services/network';
import { queryClient } from './queryClient';
import { refreshUser } from './session';

function statusOf({ hasNetwork, serverAnswers, isLive }) {
    if (!hasNetwork || (!serverAnswers && !isLive)) return 'offline';
    return isLive ? 'live' : 'reconnecting';
}

/** "live", "reconnecting" or "offline". */
export const useConnectionStatus = () => useStore(reachability, statusOf);
export const useIsOffline = () => useStore(reachability, (state) => statusOf(state) === 'offline');

export const followNetwork = () =>
    watchNetwork((hasNetwork) => {
        const hadNetwork = reachability.getState().hasNetwork;
        reachability.setState({ hasNetwork });
        if (!hasNetwork) dropLink();
        else if (!hadNetwork) reconnectNow();
    });

/** Holds the socket open, and fetches what may have been missed whenever it comes back. */
export function stayConnected() {
    let hasMissedEvents = false;
    const noteGap = () => (hasMissedEvents = true);
    const stops = [
        listen('disconnect', noteGap),
        listen('connect_error', noteGap),
        listen('connect', () => {
            if (!hasMissedEvents) return;
            queryClient.invalidateQueries();
            refreshUser().catch(() => {});
        }),
    ];
    const foreground = AppState.addEventListener(
        'change',
        (state) => state === 'active' && reconnectNow(),
    );
    openSocket();
    return () => {
        stops.forEach((stop) => stop());
        foreground.remove();
        closeSocket();
    };
}
