// What is drawn over any base map, as GeoJSON.
import { EARTH_RADIUS_KM } from '@expert-market/domain/geo';
import { kmPerPoint } from '../../../../utils/map/camera';

const RADIANS = Math.PI / 180;
const CIRCLE_POINTS = 128;
const RINGS_KM = [0.05, 0.1, 0.25, 0.5, 1, 2, 3, 5, 10, 20, 50, 100, 200];
/** A ring shows from the zoom at which its radius is this many points, for RING_ZOOMS zooms. */
const SMALLEST_RING = 44;
const RING_ZOOMS = 6;

export const collection = (features) => ({ type: 'FeatureCollection', features });

const feature = (type, coordinates, properties) => ({
    type: 'Feature',
    geometry: { type, coordinates },
    properties,
});

/** Longitudes run on past 180, which keeps the ring in one piece. */
function circle({ lat, lng }, km) {
    const [sinLat, cosLat] = [Math.sin(lat * RADIANS), Math.cos(lat * RADIANS)];
    const [sinArc, cosArc] = [Math.sin(km / EARTH_RADIUS_KM), Math.cos(km / EARTH_RADIUS_KM)];
    return Array.from({ length: CIRCLE_POINTS + 1 }, (_, step) => {
        const bearing = (2 * Math.PI * (step % CIRCLE_POINTS)) / CIRCLE_POINTS;
        const sinEnd = sinLat * cosArc + cosLat * sinArc * Math.cos(bearing);
        const turn = Math.atan2(Math.sin(bearing) * sinArc * cosLat, cosArc - sinLat * sinEnd);
        return [lng + turn / RADIANS, Math.asin(sinEnd) / RADIANS];
    });
}

export const ringFeatures = (viewer, format) =>
    RINGS_KM.flatMap((km) => {
        const minZoom = Math.ceil(
            Math.log2((SMALLEST_RING * kmPerPoint({ ...viewer, zoom: 0 })) / km),
        );
        const properties = { minZoom, maxZoom: minZoom + RING_ZOOMS, name: format.length(km) };
        const ring = circle(viewer, km);
        const labelled = [ring[0], ring[CIRCLE_POINTS / 2]];
        return [
            feature('Polygon', [ring], properties),
            feature('MultiPoint', labelled, properties),
        ];
    });

export function shapeFeatures({ viewer, radiusKm, area }) {
    const corners = area && [...area, area[0]].map(({ lat, lng }) => [lng, lat]);
    return [
        radiusKm && feature('Polygon', [circle(viewer, radiusKm)], { kind: 'reach' }),
        corners && feature('Polygon', [corners], { kind: 'area' }),
    ].filter(Boolean);
}

export const placeFeatures = (places) =>
    places.map(({ lat, lng, name, population }) =>
        feature('Point', [lng, lat], { name, population }),
    );
