import { wrapLongitude } from '@expert-market/domain/geo';
import { latitudeAt, mercatorY, worldSize } from '@expert-market/domain/mercator';
import { BALLOON_HEIGHT, MARKER_SIZE } from '../../constants/mapTheme';
import { offsetFrom } from './camera';

/** The discs that a cluster must keep out of: how far each is above its point, and its radius. */
const DISCS = {
    viewer: [{ lift: 0, radius: 10 }],
    selected: [
        { lift: BALLOON_HEIGHT - 28, radius: 26 },
        { lift: 8, radius: 8 },
    ],
};
const COUNT_RADIUS = 20;
const DIRECTIONS = 12;

/** Moves in points, shortest first. */
const STEPS = [8, 16, 24, 32, 40, 48, 56, 64, 80].flatMap((length) =>
    Array.from({ length: DIRECTIONS }, (_, turn) => {
        const angle = (2 * Math.PI * turn) / DIRECTIONS;
        return { x: length * Math.cos(angle), y: length * Math.sin(angle) };
    }),
);

const isClear = (step, discs) =>
    discs.every(({ x, y, reach }) => Math.hypot(x - step.x, y - step.y) >= reach);

/**
 * The clusters, with any that would touch the viewer's dot or the selected pin moved aside. A cluster
 * stands for an area, so it loses nothing by it; pins never move.
 */
export function makeWay({ clusters, pins, viewer, selected }, zoom) {
    return clusters.map((cluster) => {
        const from = { ...cluster, zoom };
        const kept = Object.entries({ viewer, selected })
            .filter(([, point]) => point)
            .flatMap(([kind, point]) => {
                const { x, y } = offsetFrom(from, point);
                return DISCS[kind].map(({ lift, radius }) => ({
                    x,
                    y: y - lift,
                    reach: radius + COUNT_RADIUS,
                }));
            });
        if (isClear({ x: 0, y: 0 }, kept)) return cluster;

        const others = [...clusters, ...pins]
            .filter((other) => other !== cluster)
            .map((other) => ({ ...offsetFrom(from, other), reach: MARKER_SIZE - 4 }));
        const free = STEPS.filter((step) => isClear(step, kept));
        const { x, y } = free.find((step) => isClear(step, others)) ?? free[0];
        const world = worldSize(zoom);
        return {
            ...cluster,
            lat: latitudeAt(mercatorY(cluster.lat) + y / world),
            lng: wrapLongitude(cluster.lng + (360 * x) / world),
        };
    });
}
