export const EARTH_RADIUS_KM = 6371;
const RADIANS = Math.PI / 180;

export function haversineKm(lat1, lng1, lat2, lng2) {
    const halfChord =
        Math.sin(((lat2 - lat1) * RADIANS) / 2) ** 2 +
        Math.cos(lat1 * RADIANS) *
            Math.cos(lat2 * RADIANS) *
            Math.sin(((lng2 - lng1) * RADIANS) / 2) ** 2;
    return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(halfChord)));
}

/** The distance as it is shown and filtered: rounded to 0.1 km. */
export const shownDistanceKm = (from, to) =>
    Math.round(haversineKm(from.lat, from.lng, to.lat, to.lng) * 10) / 10;

export const wrapLongitude = (lng) =>
    lng >= -180 && lng <= 180 ? lng : ((((lng + 180) % 360) + 360) % 360) - 180;

/** A bbox is [west, south, east, north]; west greater than east crosses the antimeridian. */
export const bboxContains = ([west, south, east, north], lat, lng) =>
    lat >= south &&
    lat <= north &&
    (west <= east ? lng >= west && lng <= east : lng >= west || lng <= east);

/** The smallest bbox that holds every point within `km` of a centre. */
export function bboxAround({ lat, lng }, km) {
    const angle = km / EARTH_RADIUS_KM;
    const south = lat - angle / RADIANS;
    const north = lat + angle / RADIANS;
    if (south <= -90 || north >= 90) return [-180, Math.max(south, -90), 180, Math.min(north, 90)];
    const reach = Math.asin(Math.sin(angle) / Math.cos(lat * RADIANS)) / RADIANS;
    return [wrapLongitude(lng - reach), south, wrapLongitude(lng + reach), north];
}
