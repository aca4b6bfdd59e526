// Web Mercator, with the world as a unit square whose origin is its north-west corner.
import { wrapLongitude } from './geo.js';

/** The closest that the app's maps zoom in. */
export const MAX_ZOOM = 19;

const RADIANS = Math.PI / 180;
const clamp = (value, low, high) => Math.min(high, Math.max(low, value));

export const mercatorX = (lng) => lng / 360 + 0.5;
export const mercatorY = (lat) =>
    clamp(0.5 - Math.atanh(Math.sin(lat * RADIANS)) / (2 * Math.PI), 0, 1);
export const longitudeAt = (x) => (x - 0.5) * 360;
export const latitudeAt = (y) => Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS;

/** The width of the world on screen, in points. */
export const worldSize = (zoom) => 512 * 2 ** zoom;

export const bboxWidth = ([west, , east]) => (east - west) / 360 + (west > east ? 1 : 0);
export const bboxHeight = ([, south, , north]) => mercatorY(south) - mercatorY(north);

export const bboxCentre = (bbox) => ({
    lat: latitudeAt(mercatorY(bbox[3]) + bboxHeight(bbox) / 2),
    lng: wrapLongitude(bbox[0] + bboxWidth(bbox) * 180),
});

const zoomWhere = (span, points) => clamp(Math.log2(points / span / worldSize(0)), 0, MAX_ZOOM);

/** The zoom of a map that is `width` points wide and shows `bbox`. */
export const zoomOfView = (bbox, width) => zoomWhere(bboxWidth(bbox), width);

export const zoomToFit = (bbox, { width, height }) =>
    Math.min(zoomOfView(bbox, width), zoomWhere(bboxHeight(bbox), height));

/** The bbox that a map of this size shows round a centre. */
export function viewAround({ lat, lng }, zoom, { width, height }) {
    const reachX = (width / worldSize(zoom)) * 180;
    const reachY = height / worldSize(zoom) / 2;
    const south = latitudeAt(mercatorY(lat) + reachY);
    const north = latitudeAt(mercatorY(lat) - reachY);
    if (reachX >= 180) return [-180, south, 180, north];
    return [wrapLongitude(lng - reachX), south, wrapLongitude(lng + reachX), north];
}
