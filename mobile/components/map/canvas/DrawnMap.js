import { haversineKm } from '@expert-market/domain/geo';
import { StyleSheet, View } from 'react-native';
import { disc } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';
import { kmPerPoint, project, viewOf } from '../../../utils/map/camera';
import { Text } from '../../ui';
import { usePlaceLabels } from '../hooks/usePlaceLabels';
import { ScaleBar } from '../ScaleBar';
import { styles } from './styles/DrawnMap.styles';

const RINGS_KM = [2, 1.5, 1, 0.5];

/** A map made of plain views: rings round the centre, a scale, and the nearest place's name. */
export function DrawnMap({ camera, size, area }) {
    const format = useFormat();
    const [nearest] = usePlaceLabels(viewOf({ ...camera, zoom: camera.zoom - 3 }, size))
        .map(({ name, lat, lng }) => ({ name, km: haversineKm(camera.lat, camera.lng, lat, lng) }))
        .sort((a, b) => a.km - b.km);
    function box([northWest, , southEast]) {
        const [from, to] = [northWest, southEast].map((corner) => project(corner, camera, size));
        return { left: from.x, top: from.y, width: to.x - from.x, height: to.y - from.y };
    }
    return (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.ground]}>
            {RINGS_KM.map((km) => (
                <View key={km} style={[styles.ring, disc((2 * km) / kmPerPoint(camera))]} />
            ))}
            {area && <View style={[styles.area, box(area)]} />}
            <ScaleBar camera={camera} style={styles.scale} />
            {nearest && (
                <Text variant="tag" numberOfLines={1} style={styles.place}>
                    {nearest.name} · {format.distance(nearest.km)}
                </Text>
            )}
        </View>
    );
}
