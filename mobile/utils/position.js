import { haversineKm } from '@expert-market/domain/geo';

export const FIX_TIMEOUT_MS = 15_000;
const MOVE_METRES = 500;

export const pointOf = ({ coords }) => ({
    lat: coords.latitude,
    lng: coords.longitude,
    accuracy: coords.accuracy,
});

/** A jump that the fix's own error could explain is not a move, however long it is. */
export function hasMoved(from, to) {
    const metres = haversineKm(from.lat, from.lng, to.lat, to.lng) * 1000;
    return metres >= Math.max(MOVE_METRES, to.accuracy ?? 0);
}
