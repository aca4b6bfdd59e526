import { applyPinUpdate } from '@expert-market/domain/mapAnswer';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { isPassing } from '../api/http';
import { canWatch, fetchMarkers, onPinUpdate, startWatch, stopWatch } from '../api/map';
import { listen } from '../api/socket';
import { throttle } from '../utils/throttle';
import { cache } from './cache';
import { queryClient } from './queryClient';

/** Queries whose key starts with this are fetched again when a match in view changes. */
export const LIVE_KEY = 'experts';

const CACHE_KEY = 'map-answer';
const RETRY_MS = 3000;
const REFRESH_MS = 1000;
const SAVE_MS = 2000;

const EMPTY = { answer: null, error: null, isWatched: false };

/**
 * `answer` is the server's last, with the `query` that it answers and the time, `asOf`, up to
 * which it is known to hold. `isWatched` is true while changes to it are being sent.
 */
export const useMapAnswer = create(() => EMPTY);
const { getState, setState } = useMapAnswer;

let lastWatchId = 0;

// A fetch under way may predate the change. It is let finish, or a slow one never would.
async function refreshLiveQueries() {
    const live = { queryKey: [LIVE_KEY] };
    const refresh = () => queryClient.invalidateQueries(live, { cancelRefetch: false });
    if (queryClient.isFetching(live) > 0) await refresh();
    await refresh();
}

/** Paints from the device, and keeps the copy there fresh. Gives the function that closes it. */
export function openMapAnswer() {
    let isOpen = true;
    const save = throttle(
        () => cache.setItem(CACHE_KEY, JSON.stringify(getState().answer)),
        SAVE_MS,
    );
    let restored;
    const stopSaving = useMapAnswer.subscribe(({ answer }, before) => {
        if (answer !== before.answer && answer !== restored) save();
    });
    cache.getItem(CACHE_KEY).then((text) => {
        restored = JSON.parse(text);
        if (isOpen && !getState().answer) setState({ answer: restored });
    });
    return () => {
        isOpen = false;
        stopSaving();
        save.cancel();
        setState(EMPTY);
    };
}

/** Keeps the answer equal to a fresh fetch of whichever query was last given to `show`. */
export function watchMap() {
    let query = null;
    let pending = null;
    let shownId = null;
    let retry;
    let hasAnswered = false;
    const refreshDependants = throttle(refreshLiveQueries, REFRESH_MS);

    const keep = (answer, rest) => setState({ answer: { ...answer, asOf: Date.now() }, ...rest });

    function abandon() {
        clearTimeout(retry);
        pending?.controller.abort();
        pending = null;
    }

    async function load() {
        abandon();
        if (!query) return;
        const isWatched = canWatch();
        const request = { id: ++lastWatchId, controller: new AbortController(), early: [] };
        pending = request;
        try {
            const answer = await (isWatched
                ? startWatch({ ...query, watchId: request.id })
                : fetchMarkers(query, { signal: request.controller.signal }));
            if (pending !== request) return;
            pending = null;
            shownId = request.id;
            keep(
                { ...request.early.reduce(applyPinUpdate, answer), query },
                { error: null, isWatched },
            );
            // Lists that stayed open while nothing was watched may have missed changes.
            if (!hasAnswered || request.early.length > 0) refreshDependants();
            hasAnswered = isWatched;
        } catch (error) {
            if (pending !== request) return;
            pending = null;
            endWatch();
            setState({ error });
            if (isPassing(error)) retry = setTimeout(load, RETRY_MS);
        }
    }

    function takeUpdate(update) {
        // An update can be handled before the answer that came just ahead of it.
        if (update.watchId === pending?.id) pending.early.push(update);
        if (update.watchId !== shownId) return;
        keep(applyPinUpdate(getState().answer, update));
        refreshDependants();
    }

    function endWatch() {
        shownId = null;
        hasAnswered = false;
        if (getState().isWatched) keep(getState().answer, { isWatched: false });
    }

    function catchUp() {
        hasAnswered = false;
        load();
    }

    const foreground = AppState.addEventListener(
        'change',
        (state) => state === 'active' && catchUp(),
    );
    const stops = [
        onPinUpdate(takeUpdate),
        listen('connect', catchUp),
        listen('disconnect', endWatch),
    ];

    return {
        show(next) {
            query = next;
            load();
        },
        stop() {
            abandon();
            endWatch();
            refreshDependants.cancel();
            foreground.remove();
            stops.forEach((stop) => stop());
            stopWatch();
        },
    };
}
