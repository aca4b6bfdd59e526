import { Polygon } from 'react-native-maps';
import { mapColors } from '../../../constants/mapTheme';
import { colors } from '../../../constants/theme';

export const toCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

export const FLAT_MAP = {
    rotateEnabled: false,
    pitchEnabled: false,
    toolbarEnabled: false,
    moveOnMarkerPress: false,
    showsPointsOfInterests: false,
    userInterfaceStyle: 'light',
};

export function AreaShape({ corners }) {
    return (
        <Polygon
            coordinates={corners.map(toCoordinate)}
            fillColor={mapColors.area}
            strokeColor={colors.primary}
        />
    );
}
