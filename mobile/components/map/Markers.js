import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { BALLOON_HEIGHT, colorOfCategory } from '../../constants/mapTheme';
import { useCategories } from '../../hooks/useCatalog';
import { useFormat } from '../../hooks/useFormat';
import { useUser } from '../../stores/session';
import { makeWay } from '../../utils/map/makeWay';
import { byId, pinsWithRoom } from '../../utils/map/markerLayout';
import { MapMarker } from './canvas/MapMarker';
import { useLeaving } from './hooks/useLeaving';
import { BalloonFace, ClusterFace, PinFace, ViewerFace } from './MarkerFaces';

const LAYERS = { viewer: 1, cluster: 2, pin: 3, selected: 4 };
const FACES = { cluster: ClusterFace, pin: PinFace, viewer: ViewerFace, selected: BalloonFace };

// Its props are plain values, so a change to one expert draws one marker again.
const Marker = memo(function Marker({ id, kind, lat, lng, label, isLeaving, onPress, ...look }) {
    const Face = FACES[kind];
    return (
        <MapMarker
            lat={lat}
            lng={lng}
            label={label}
            look={JSON.stringify([kind, look])}
            layer={LAYERS[kind]}
            standingHeight={kind === 'selected' ? BALLOON_HEIGHT : undefined}
            isLeaving={isLeaving}
            onPress={onPress && (() => onPress(id))}
        >
            <Face {...look} />
        </MapMarker>
    );
});

function FadingMarkers({ markers, onPress }) {
    const leaving = useLeaving(markers);
    // In a fixed order, because a phone's map takes off and puts back a marker that changes place.
    return [...markers, ...leaving]
        .sort(byId)
        .map((marker) => (
            <Marker
                key={marker.id}
                {...marker}
                isLeaving={leaving.includes(marker)}
                onPress={onPress}
            />
        ));
}

function priceOnPin({ priceMin, priceMax, currency }, format) {
    if (priceMin !== null) return format.shortMoney(priceMin, currency);
    return priceMax === null ? null : `<${format.shortMoney(priceMax, currency)}`;
}

/** `selected` is drawn also while it is inside a cluster. `onPress` gets a marker's id. */
export function Markers({ pins, clusters, isStale, selected, zoom, onPress }) {
    const { t } = useTranslation();
    const format = useFormat();
    const { categoryOf } = useCategories();
    const user = useUser();

    const experts =
        selected && !pins.some(({ id }) => id === selected.id) ? [...pins, selected] : pins;
    const texts = new Map(
        pins.map((pin) => [pin.id, pin.id === user.id ? t('map.you') : priceOnPin(pin, format)]),
    );
    const groups = makeWay({ clusters, pins, viewer: user, selected }, zoom);
    const roomy = pinsWithRoom([...pins, ...groups], texts, zoom);

    function pinMarker({ id, lat, lng, displayName, title, categories, verified }) {
        const category = categories.length > 0 ? categoryOf(categories[0]) : null;
        const isOwn = id === user.id;
        const words = [
            displayName,
            isOwn && t('map.yourPin'),
            title ?? category?.label,
            verified && t('person.verified'),
        ];
        return {
            id,
            lat,
            lng,
            kind: id === selected?.id ? 'selected' : 'pin',
            label: words.filter(Boolean).join(', '),
            icon: category ? category.icon : 'person',
            color: colorOfCategory(category?.key),
            text: roomy.has(id) ? texts.get(id) : null,
            isVerified: verified,
            isOwn,
        };
    }

    function clusterMarker({ id, lat, lng, count }) {
        const group = t('map.cluster', { count, shown: format.number(count) });
        const label = isStale ? t('map.staleCluster', { group }) : group;
        const text = count < 10_000 ? String(count) : format.shortNumber(count);
        return { id, lat, lng, kind: 'cluster', label, text, isStale };
    }

    return (
        <>
            <FadingMarkers
                markers={[...experts.map(pinMarker), ...groups.map(clusterMarker)]}
                onPress={onPress}
            />
            <Marker kind="viewer" lat={user.lat} lng={user.lng} label={t('map.yourPoint')} />
        </>
    );
}
