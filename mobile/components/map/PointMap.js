import { useState } from 'react';
import { View } from 'react-native';
import { BALLOON_HEIGHT } from '../../constants/mapTheme';
import { colors } from '../../constants/theme';
import { cameraAt, cellCorners } from '../../utils/map/camera';
import { StillMap } from './canvas/StillMap';
import { BalloonFace } from './MarkerFaces';
import { styles } from './styles/PointMap.styles';

const ZOOM = 13.5;

/** A small still map of one point. `isApproximate` shades the area that the point stands for. */
export function PointMap({ point, isApproximate, label, height = 130, style }) {
    const [width, setWidth] = useState(0);
    return (
        <View
            accessible
            role="img"
            aria-label={label}
            style={[styles.frame, { height }, style]}
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
            {width > 0 && (
                <StillMap
                    camera={cameraAt(point, ZOOM)}
                    size={{ width, height }}
                    area={isApproximate ? cellCorners(point) : null}
                />
            )}
            <View style={[styles.pin, { top: height / 2 - BALLOON_HEIGHT * 0.85 }]}>
                <BalloonFace icon="location" color={colors.primary} />
            </View>
        </View>
    );
}
