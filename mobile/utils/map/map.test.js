import { bboxContains } from '@expert-market/domain/geo';
import fc from 'fast-check';
import { MARKER_SIZE } from '../../constants/mapTheme';
import { makePin } from '../../testing/fakeMapServer';
import { formatterFor } from '../format';
import {
    cameraOfRegion,
    cameraToShow,
    cameraToSplit,
    isInClear,
    project,
    regionOfCamera,
    scaleOf,
    viewOf,
} from './camera';
import { readLink, toLink } from './link';
import { makeWay } from './makeWay';
import { joinOverlapping, pinsWithRoom, widthWithText } from './markerLayout';

const SIZE = { width: 390, height: 640 };
const between = (min, max) =>
    fc
        .integer({ min: Math.round(min * 1e5), max: Math.round(max * 1e5) })
        .map((steps) => steps / 1e5);
const anyCamera = fc.record({
    lat: between(-60, 60),
    lng: between(-180, 180),
    zoom: between(3, 19),
});
const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 7, numRuns: 200 });

const CENTRE = { lat: -1.286, lng: 36.817, zoom: 12 };
const crowd = fc
    .array(fc.record({ lat: between(-1.33, -1.25), lng: between(36.78, 36.86) }), { maxLength: 40 })
    .map((points) => points.map((point, at) => makePin(`pin ${at}`, point)));
const pairsOf = (items) => items.flatMap((a, at) => items.slice(at + 1).map((b) => [a, b]));

function gapBetween(a, b) {
    const [from, to] = [a, b].map((marker) => project(marker, CENTRE, SIZE));
    return { x: Math.abs(from.x - to.x), y: Math.abs(from.y - to.y) };
}

test('a camera survives the trip through a phone’s region', () => {
    holds(anyCamera, (camera) => {
        const back = cameraOfRegion(regionOfCamera(camera, SIZE), SIZE);
        for (const key of ['lat', 'lng', 'zoom']) expect(back[key]).toBeCloseTo(camera[key], 5);
    });
});

test('following an expert puts them clear of the bars and the preview', () => {
    holds(anyCamera, (point) => isInClear(point, cameraToShow(point, point.zoom, SIZE), SIZE));
});

test('tapping a cluster always reaches a finer grouping', () => {
    const wide = { bbox: [36.7, -1.4, 36.9, -1.2] };
    expect(Math.floor(cameraToSplit(wide, CENTRE, SIZE).zoom)).toBe(13);
});

test('the scale bar is a round length that fits', () => {
    expect(scaleOf(CENTRE, 96)).toEqual({ km: 1, width: expect.closeTo(52.4, 1) });
});

test('a link to a view that holds the sender is the same for any point within a kilometre square', () => {
    const nudge = between(-0.004, 0.004);
    holds(nudge, nudge, between(3, 19), (north, east, zoom) => {
        const sender = { lat: -1.29 + north, lng: 36.82 + east };
        const camera = { ...sender, zoom };
        const view = {
            camera,
            bbox: viewOf(camera, SIZE),
            filters: { distance: 5, ...sender },
            sort: 'distance',
        };
        const link = toLink(view, sender);
        expect(link).toEqual({ at: expect.stringMatching(/^-1\.29,36\.82,/), distance: '5' });
        expect(bboxContains(viewOf(readLink(link).camera, SIZE), sender.lat, sender.lng)).toBe(
            true,
        );
    });
});

test('a link is read back whole, and a damaged one as far as it can be', () => {
    const filters = {
        category: ['legal', 'trades'],
        priceMin: 0,
        currency: 'EUR',
        verified: true,
        q: 'a&b',
    };
    const view = { camera: CENTRE, bbox: viewOf(CENTRE, SIZE), filters, sort: 'price' };
    expect(readLink(toLink(view, { lat: 48, lng: 2 }), 'KES')).toEqual({
        camera: CENTRE,
        filters,
        sort: 'price',
        isDamaged: false,
    });
    expect(
        readLink({ at: '1,x', years: '-3', priceMax: '900', sort: 'age', lat: '4' }, 'KES'),
    ).toEqual({
        camera: null,
        filters: { priceMax: 900, currency: 'KES' },
        sort: 'distance',
        isDamaged: true,
    });
});

test('a price never makes a pin touch another', () => {
    holds(crowd, (pins) => {
        const roomy = pinsWithRoom(
            pins,
            new Map(pins.map(({ id }) => [id, 'KES 1.5k'])),
            CENTRE.zoom,
        );
        const widthOf = ({ id }) => (roomy.has(id) ? widthWithText('KES 1.5k') : MARKER_SIZE);
        return pairsOf(pins)
            .filter(([a, b]) => roomy.has(a.id) || roomy.has(b.id))
            .every(
                ([a, b]) =>
                    gapBetween(a, b).y >= MARKER_SIZE ||
                    gapBetween(a, b).x >= (widthOf(a) + widthOf(b)) / 2,
            );
    });
});

test('zooming out offline joins markers without overlap, and loses nobody', () => {
    holds(crowd, (all) => {
        const { pins, clusters } = joinOverlapping({ pins: all, clusters: [] }, CENTRE.zoom);
        expect(clusters.reduce((sum, { count }) => sum + count, pins.length)).toBe(all.length);
        return pairsOf([...pins, ...clusters]).every(
            ([a, b]) => Math.max(...Object.values(gapBetween(a, b))) >= MARKER_SIZE,
        );
    });
});

test('a cluster makes way for the viewer and the selected pin, and otherwise stays', () => {
    const near = fc.record({ lat: between(-1.3, -1.27), lng: between(36.8, 36.83) });
    holds(near, near, (point, selected) => {
        const cluster = { id: 'cell', count: 5, ...point };
        const scene = { clusters: [cluster], pins: [], viewer: CENTRE, selected };
        const [moved] = makeWay(scene, CENTRE.zoom);
        const gap = (a, b) => Math.hypot(...Object.values(gapBetween(a, b)));
        expect(gap(moved, CENTRE)).toBeGreaterThan(29.9);
        const [at, foot] = [moved, selected].map((marker) => project(marker, CENTRE, SIZE));
        expect(Math.hypot(at.x - foot.x, at.y - (foot.y - 38))).toBeGreaterThan(45.9);
        if (gap(cluster, CENTRE) > 30 && gap(cluster, selected) > 85) expect(moved).toBe(cluster);
    });
});

test.each([
    ['en', 650, 'KES', 'KES 650'],
    ['en', 1500, 'KES', 'KES 1.5k'],
    ['en', 999_999, 'USD', '$1M'],
    ['fr', 12_500, 'EUR', '13k €'],
    ['fr', 12.5, 'EUR', '12,50 €'],
])('in %s, a pin shortens %d %s', (language, amount, currency, text) => {
    expect(formatterFor(language).shortMoney(amount, currency).replaceAll('\u00a0', ' ')).toBe(
        text,
    );
});
