/** The first position in a sorted list whose value is not below `value`. */
export function firstAtLeast(sorted, value, end = sorted.length) {
    let low = 0;
    let high = end;
    while (low < high) {
        const middle = (low + high) >>> 1;
        if (sorted[middle] < value) low = middle + 1;
        else high = middle;
    }
    return low;
}

/** The same for an order of any kind: the first position below `end` from which on `isReached(at)`. */
export function firstWhere(end, isReached) {
    let low = 0;
    let high = end;
    while (low < high) {
        const middle = (low + high) >>> 1;
        if (isReached(middle)) high = middle;
        else low = middle + 1;
    }
    return low;
}
