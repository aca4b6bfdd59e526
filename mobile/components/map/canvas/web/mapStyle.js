import { Asset } from 'expo-asset';
import { mapColors } from '../../../../constants/mapTheme';
import { colors, fonts } from '../../../../constants/theme';
import { collection } from './overlays';

/** The bundled coast is true to a few kilometres, so it fades before it could put a pin at sea. */
const COAST = { from: 8.5, to: 10 };
const fadingCoast = (far, near) => [
    'interpolate',
    ['linear'],
    ['zoom'],
    COAST.from,
    far,
    COAST.to,
    near,
];
const byZoom = (...stops) => ['interpolate', ['linear'], ['zoom'], ...stops];
const isKind = (kind) => ['==', ['get', 'kind'], kind];
const isGeometry = (type) => ['==', ['geometry-type'], type];
const isInZoom = ['all', ['>=', ['zoom'], ['get', 'minZoom']], ['<', ['zoom'], ['get', 'maxZoom']]];
const emptySource = (options) => ({ type: 'geojson', data: collection([]), ...options });

const lettering = (color) => ({
    'text-color': color,
    'text-halo-color': mapColors.land,
    'text-halo-width': 1.5,
});

/** An expression for a country's name in the reader's language, from the browser's own list. */
function countryName(language) {
    const names = new Intl.DisplayNames([language], { type: 'region', fallback: 'none' });
    const letters = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
    const known = letters
        .flatMap((first) => letters.map((second) => [first + second, names.of(first + second)]))
        .filter(([, name]) => name);
    return ['get', ['get', 'code'], ['literal', Object.fromEntries(known)]];
}

const worldLayer = (kind, type, paint, id = kind) => ({
    id,
    type,
    source: 'world',
    maxzoom: COAST.to,
    filter: isKind(kind),
    paint: { ...paint, [`${type}-opacity`]: fadingCoast(1, 0) },
});

// A town's glow grows with its population. It suggests size, and is no outline.
const townRadius = (scale) => ['*', scale, ['^', ['max', ['get', 'population'], 3000], 0.4]];

const TOWN_LAYERS = [
    {
        id: 'town-glow',
        type: 'circle',
        source: 'places',
        minzoom: 5,
        maxzoom: 12,
        paint: {
            'circle-color': mapColors.town,
            'circle-blur': 0.9,
            'circle-opacity': byZoom(5, 0, 6, 0.9, 10.5, 0.9, 12, 0),
            'circle-radius': [
                'interpolate',
                ['exponential', 2],
                ['zoom'],
                5,
                townRadius(0.02),
                13,
                townRadius(4),
            ],
        },
    },
    {
        id: 'town-name',
        type: 'symbol',
        source: 'places',
        minzoom: 2,
        layout: {
            'text-field': ['get', 'name'],
            'text-font': [fonts.bold],
            'text-size': ['step', ['get', 'population'], 12, 1_000_000, 14],
            'text-padding': 10,
            'text-offset': [0, 1.9],
            'symbol-sort-key': ['-', ['get', 'population']],
        },
        paint: lettering(colors.body),
    },
];

export const bundledStyle = (language) => ({
    version: 8,
    sources: {
        world: {
            type: 'geojson',
            data: new URL(
                Asset.fromModule(require('../../../../assets/base-map.geojson')).uri,
                location.href,
            ).href,
            maxzoom: 7,
            attribution: 'Natural Earth',
        },
        places: emptySource({ attribution: 'GeoNames', maxzoom: 12 }),
    },
    layers: [
        {
            id: 'sea',
            type: 'background',
            maxzoom: COAST.to,
            paint: { 'background-color': mapColors.water, 'background-opacity': fadingCoast(1, 0) },
        },
        { ...worldLayer('land', 'fill'), paint: { 'fill-color': mapColors.land } },
        worldLayer('land', 'line', { 'line-color': mapColors.coast }, 'coast'),
        worldLayer('river', 'line', {
            'line-color': mapColors.water,
            'line-width': byZoom(2, 0.4, 8, 2),
        }),
        worldLayer('lake', 'fill', { 'fill-color': mapColors.water }),
        worldLayer('border', 'line', {
            'line-color': mapColors.border,
            'line-width': byZoom(1, 0.5, 7, 1.5),
        }),
        ...TOWN_LAYERS,
        {
            id: 'country-name',
            type: 'symbol',
            source: 'world',
            maxzoom: 7,
            filter: ['all', isKind('country'), ['>=', ['zoom'], ['get', 'minZoom']]],
            layout: {
                'text-field': countryName(language),
                'text-font': [fonts.regular],
                'text-size': 12,
                'text-transform': 'uppercase',
                'text-letter-spacing': 0.1,
                'text-max-width': 8,
                'symbol-sort-key': ['get', 'minZoom'],
            },
            paint: lettering(colors.muted),
        },
    ],
});

const RING = ['all', isGeometry('Polygon'), isInZoom];

const OVERLAY_LAYERS = [
    {
        // Only the innermost rings are filled: every large see-through shape slows each frame.
        id: 'ring-band',
        type: 'fill',
        source: 'rings',
        filter: ['all', RING, ['<', ['zoom'], ['+', ['get', 'minZoom'], 1]]],
        paint: { 'fill-color': mapColors.band, 'fill-antialias': false },
    },
    {
        id: 'ring',
        type: 'line',
        source: 'rings',
        filter: RING,
        paint: { 'line-color': mapColors.ring },
    },
    {
        id: 'shape',
        type: 'fill',
        source: 'shapes',
        paint: { 'fill-color': ['case', isKind('area'), mapColors.area, mapColors.reach] },
    },
    {
        id: 'shape-edge',
        type: 'line',
        source: 'shapes',
        paint: { 'line-color': colors.primary, 'line-width': 2, 'line-dasharray': [3, 2] },
    },
    {
        id: 'ring-name',
        type: 'symbol',
        source: 'rings',
        filter: ['all', isGeometry('Point'), isInZoom],
        layout: { 'text-field': ['get', 'name'], 'text-font': [fonts.bold], 'text-size': 12 },
        paint: lettering(colors.primary),
    },
];

/** Adds rings and shapes to a style, ours or the operator's, whose layer ids they must not take. */
export const withOverlays = (style) => ({
    ...style,
    sources: { ...style.sources, rings: emptySource(), shapes: emptySource() },
    layers: [
        ...style.layers,
        ...OVERLAY_LAYERS.map((layer) => ({ ...layer, id: `app-${layer.id}` })),
    ],
});
