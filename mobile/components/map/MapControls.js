import { MAX_ZOOM } from '@expert-market/domain/mercator';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMapView, zoomBy } from '../../stores/mapView';
import { RecentreButton } from '../location/RecentreButton';
import { IconButton } from '../ui';
import { ScaleBar } from './ScaleBar';
import { styles } from './styles/MapControls.styles';

export function MapControls() {
    const { t } = useTranslation();
    const camera = useMapView((view) => view.camera);
    if (!camera) return null;
    return (
        <View style={styles.controls}>
            <ScaleBar camera={camera} />
            <View style={styles.buttons}>
                <View style={styles.zoom}>
                    <IconButton
                        icon="add"
                        color="heading"
                        label={t('map.zoomIn')}
                        disabled={camera.zoom >= MAX_ZOOM}
                        onPress={() => zoomBy(1)}
                    />
                    <View style={styles.divider} />
                    <IconButton
                        icon="remove"
                        color="heading"
                        label={t('map.zoomOut')}
                        disabled={camera.zoom <= 0}
                        onPress={() => zoomBy(-1)}
                    />
                </View>
                <RecentreButton />
            </View>
        </View>
    );
}
