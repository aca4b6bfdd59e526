import { StyleSheet } from 'react-native';
import MapView from 'react-native-maps';
import { regionOfCamera } from '../../../utils/map/camera';
import { DrawnMap } from './DrawnMap';
import { hasMap } from './hasMap';
import { AreaShape, FLAT_MAP } from './nativeParts';

export function StillMap({ camera, size, area }) {
    if (!hasMap()) return <DrawnMap camera={camera} size={size} area={area} />;
    return (
        <MapView
            {...FLAT_MAP}
            key={`${camera.lat},${camera.lng}`}
            liteMode
            pointerEvents="none"
            scrollEnabled={false}
            zoomEnabled={false}
            initialRegion={regionOfCamera(camera, size)}
            style={StyleSheet.absoluteFill}
        >
            {area && <AreaShape corners={area} />}
        </MapView>
    );
}
