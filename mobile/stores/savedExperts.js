import { create } from 'zustand';
import { SAVED_FOR_MS, withSeen, withoutGone } from '../utils/map/savedExperts';
import { throttle } from '../utils/throttle';
import { cache } from './cache';

const CACHE_KEY = 'map-experts';
const SAVE_MS = 3000;

/** Those who stay findable offline. */
export const useSavedExperts = create(() => ({ experts: [] }));
const { getState, setState } = useSavedExperts;

let isOpen = false;

const change = (update) => isOpen && setState({ experts: update(getState().experts) });

export const saveCards = (cards) => change((saved) => withSeen(saved, cards, Date.now()));
export const forgetExpert = (id) => change((saved) => saved.filter((other) => other.id !== id));

/** `search` holds the `bbox`, `filters` and `rates` that the answer was found with. */
export const learnFromAnswer = (answer, search) =>
    change((saved) => withSeen(withoutGone(saved, answer, search), answer.pins, answer.asOf));

/** Reads them from the device, and keeps the copy there fresh. Gives the function that closes it. */
export function openSavedExperts() {
    isOpen = true;
    let isClosed = false;
    const save = throttle(
        () => cache.setItem(CACHE_KEY, JSON.stringify(getState().experts)),
        SAVE_MS,
    );
    let stopSaving;
    cache.getItem(CACHE_KEY).then((text) => {
        if (isClosed) return;
        const stored = JSON.parse(text) ?? [];
        const recent = stored.filter(({ seenAt }) => Date.now() - seenAt < SAVED_FOR_MS);
        // Pins that came while the device was being read are at least as new.
        change((early) =>
            early.reduce((saved, expert) => withSeen(saved, [expert], expert.seenAt), recent),
        );
        stopSaving = useSavedExperts.subscribe(() => save());
    });
    return () => {
        isOpen = false;
        isClosed = true;
        stopSaving?.();
        save.cancel();
        setState({ experts: [] });
    };
}
