/** A view that spans more whole degrees of longitude than this is offered every change. */
const MAX_DEGREES = 4;
const WIDE = 'wide';

function keysOf([west, , east]) {
    const first = Math.floor(west);
    const length = Math.floor(east) - first + 1;
    if (west > east || length > MAX_DEGREES) return [WIDE];
    return Array.from({ length }, (_, at) => first + at);
}

/** Watches filed by degree of longitude, so that a change in one city passes the others by. */
export class WatchesByPlace {
    #filed = new Map();

    add(watch) {
        for (const key of keysOf(watch.bbox)) {
            this.#filed.set(key, (this.#filed.get(key) ?? new Set()).add(watch));
        }
    }

    delete(watch) {
        for (const key of keysOf(watch.bbox)) this.#filed.get(key).delete(watch);
    }

    /** Every watch whose view could hold this longitude. */
    near(lng) {
        return [WIDE, Math.floor(lng)].flatMap((key) => [...(this.#filed.get(key) ?? [])]);
    }
}
