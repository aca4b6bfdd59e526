// A slider's stops are evenly spaced on screen, whatever they are worth. One more position, past
// the last stop, stands for "no limit".

/** Where a value lies among ascending stops. A typed one may fall between two. */
export function positionOf(value, stops) {
    const next = stops.findIndex((stop) => stop >= value);
    if (next === 0) return 0;
    if (next === -1) return stops.length - 0.5;
    return next - (stops[next] - value) / (stops[next] - stops[next - 1]);
}

export const limitPosition = (limit, stops) =>
    Number.isFinite(limit) ? positionOf(limit, stops) : stops.length;

/** The first and last position that a thumb may take. Two thumbs never cross. */
export function reachOf(thumb, positions, end) {
    'worklet';
    if (positions.length === 1) return [0, end];
    return thumb === 0
        ? [0, Math.min(Math.floor(positions[1]), end - 1)]
        : [Math.ceil(positions[0]), end];
}

/** The thumb that a touch means. Of two that overlap, it is the one that can move that way. */
export function thumbNear(touched, heading, positions) {
    'worklet';
    if (positions.length === 1) return 0;
    const [low, high] = positions;
    const middle = (low + high) / 2;
    const isAmbiguous = high - low < 1 && Math.abs(touched - middle) < 2;
    return (isAmbiguous ? heading : touched) > middle ? 1 : 0;
}
