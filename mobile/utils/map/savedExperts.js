// The experts whom the device has been sent, as pins or as cards, most recently seen first.
import { createMatcher } from '@expert-market/domain/filterRules';
import { bboxContains } from '@expert-market/domain/geo';
import { matchesWords, searchTerms, searchText } from '@expert-market/domain/wordSearch';

/** Of cards, and of bare pins: panning never pushes out those whom the viewer has read about. */
export const MOST_SAVED = 200;
export const SAVED_FOR_MS = 7 * 24 * 60 * 60 * 1000;

const isCard = (expert) => 'titles' in expert;
const holds = (bbox, { lat, lng }) => bboxContains(bbox, lat, lng);

/** A pin brings a card up to date, but for its other titles. */
function updated(known, seen) {
    const isRetitled = known?.titles && !isCard(seen) && seen.title !== known.title;
    return { ...known, ...seen, ...(isRetitled && { titles: seen.title ? [seen.title] : [] }) };
}

export function withSeen(saved, seen, seenAt) {
    const byId = new Map(saved.map((expert) => [expert.id, expert]));
    for (const expert of seen) {
        const known = byId.get(expert.id);
        if (!(known?.seenAt > seenAt)) byId.set(expert.id, { ...updated(known, expert), seenAt });
    }
    const all = [...byId.values()].sort((a, b) => b.seenAt - a.seenAt);
    return [all.filter(isCard), all.filter((expert) => !isCard(expert))].flatMap((kind) =>
        kind.slice(0, MOST_SAVED),
    );
}

/** Drops those whom `answer` would have held, as a pin or inside a cluster, were they still there. */
export function withoutGone(saved, { pins, clusters, asOf }, { bbox, filters, rates }) {
    // Words also match services, which are not saved.
    if (filters.q) return saved;
    const present = new Set(pins.map(({ id }) => id));
    const matches = createMatcher(filters, rates);
    return saved.filter(
        (expert) =>
            present.has(expert.id) ||
            expert.seenAt > asOf ||
            !holds(bbox, expert) ||
            !matches(expert) ||
            clusters.some((cluster) => holds(cluster.bbox, expert)),
    );
}

/** The saved experts inside `bbox` whose name or titles match `words`, or whom the server matched. */
export function savedIn(saved, answer, bbox, words) {
    const inView = saved.filter((expert) => holds(bbox, expert));
    if (!words) return inView;
    const terms = searchTerms(words);
    const found = new Set(answer?.query.q === words ? answer.pins.map(({ id }) => id) : []);
    return inView.filter(
        ({ id, displayName, title, titles = [title ?? ''] }) =>
            found.has(id) || matchesWords(terms, searchText(...titles), searchText(displayName)),
    );
}
