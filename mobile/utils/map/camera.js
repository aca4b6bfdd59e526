// A camera is `{ lat, lng, zoom }`, and a size `{ width, height }` in points.
import { EARTH_RADIUS_KM, wrapLongitude } from '@expert-market/domain/geo';
import { CELL_DEGREES } from '@expert-market/domain/location';
import {
    MAX_ZOOM,
    bboxCentre,
    bboxWidth,
    latitudeAt,
    mercatorX,
    mercatorY,
    viewAround,
    worldSize,
    zoomOfView,
    zoomToFit,
} from '@expert-market/domain/mercator';

const MAX_LATITUDE = 85;
/** Room kept round what is fitted: for half a marker, and for the bars that float over the map. */
const MARGIN = { x: 36, y: 120 };

/** Where a selected pin is clear of the search bar above it and the preview below. */
const CLEAR = { top: 180, bottom: 260, side: 32 };

const clamp = (value, low, high) => Math.min(high, Math.max(low, value));
export const roundTo = (value, decimals) => Number(value.toFixed(decimals));

export const cameraAt = ({ lat, lng }, zoom) => ({
    lat: clamp(lat, -MAX_LATITUDE, MAX_LATITUDE),
    lng: wrapLongitude(lng),
    zoom: clamp(zoom, 0, MAX_ZOOM),
});

export const viewOf = (camera, size) =>
    viewAround(camera, camera.zoom, size).map((side) => roundTo(side, 5));

export function cameraToFit(bbox, { width, height }) {
    const room = {
        width: Math.max(width - 2 * MARGIN.x, width / 2),
        height: Math.max(height - 2 * MARGIN.y, height / 2),
    };
    return cameraAt(bboxCentre(bbox), zoomToFit(bbox, room));
}

/** Markers are grouped by whole zooms, so anything less than the next one would change nothing. */
export function cameraToSplit({ bbox }, camera, size) {
    const fitted = cameraToFit(bbox, size);
    return cameraAt(fitted, Math.max(fitted.zoom, Math.floor(camera.zoom) + 1.01));
}

/** How far a point is from the middle of the map, in points, in the nearest copy of the world. */
export function offsetFrom(camera, { lat, lng }) {
    const world = worldSize(camera.zoom);
    return {
        x: (mercatorX(wrapLongitude(lng - camera.lng)) - mercatorX(0)) * world,
        y: (mercatorY(lat) - mercatorY(camera.lat)) * world,
    };
}

/** Where a point is on a map of this size, in points from its top left corner. */
export function project(point, camera, { width, height }) {
    const { x, y } = offsetFrom(camera, point);
    return { x: width / 2 + x, y: height / 2 + y };
}

export function isInClear(point, camera, size) {
    const { x, y } = project(point, camera, size);
    return (
        Math.min(x, size.width - x) >= CLEAR.side &&
        y >= CLEAR.top &&
        size.height - y >= CLEAR.bottom
    );
}

/** Puts a point in the middle of the clear part, or just above the preview on a short screen. */
export function cameraToShow({ lat, lng }, zoom, { height }) {
    const lowest = height - CLEAR.bottom;
    const y = Math.max(height / 4, Math.min(lowest, (CLEAR.top + lowest) / 2));
    const centreY = mercatorY(lat) + (height / 2 - y) / worldSize(zoom);
    return cameraAt({ lat: latitudeAt(centreY), lng }, zoom);
}

/** Reads a region of react-native-maps, whose span is negative across the antimeridian. */
export function cameraOfRegion({ latitude, longitude, latitudeDelta, longitudeDelta }, size) {
    const span = Math.min(360, longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta);
    const [south, north] = [-1, 1].map((side) =>
        clamp(latitude + (side * latitudeDelta) / 2, -MAX_LATITUDE, MAX_LATITUDE),
    );
    const centred = [-span / 2, south, span / 2, north];
    return cameraAt(
        { lat: bboxCentre(centred).lat, lng: longitude },
        zoomOfView(centred, size.width),
    );
}

export function regionOfCamera(camera, size) {
    const bbox = viewAround(camera, camera.zoom, size);
    const [, south, , north] = bbox;
    return {
        latitude: (south + north) / 2,
        longitude: camera.lng,
        latitudeDelta: north - south,
        longitudeDelta: bboxWidth(bbox) * 360,
    };
}

export const kmPerPoint = ({ lat, zoom }) =>
    (2 * Math.PI * EARTH_RADIUS_KM * Math.cos((lat * Math.PI) / 180)) / worldSize(zoom);

/** The longest round distance that fits in `maxWidth` points, and its width. */
export function scaleOf(camera, maxWidth) {
    const longest = kmPerPoint(camera) * maxWidth;
    const power = 10 ** Math.floor(Math.log10(longest));
    const km = [5, 2, 1].find((step) => step * power <= longest) * power;
    return { km, width: km / kmPerPoint(camera) };
}

/** The corners of the grid cell that an approximate point stands for. */
export function cellCorners({ lat, lng }) {
    const [south, west] = [lat, lng].map((side) => Math.floor(side / CELL_DEGREES) * CELL_DEGREES);
    const [north, east] = [south + CELL_DEGREES, west + CELL_DEGREES];
    return [
        { lat: north, lng: west },
        { lat: north, lng: east },
        { lat: south, lng: east },
        { lat: south, lng: west },
    ];
}
