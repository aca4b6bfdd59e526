import { View } from 'react-native';
import { BALLOON_HEIGHT, MARKER_SIZE } from '../../constants/mapTheme';
import { widthWithText } from '../../utils/map/markerLayout';
import { Icon, Text } from '../ui';
import { styles } from './styles/MarkerFaces.styles';

// A face's size is fixed by the layout, so its text does not follow the system's.
const Figure = (props) => (
    <Text variant="figure" allowFontScaling={false} style={styles.figure} {...props} />
);

const Badge = ({ style }) => (
    <View style={[styles.badge, style]}>
        <Icon name="checkmark-sharp" size={10} color="white" />
    </View>
);

export function PinFace({ icon, color, text, isVerified, isOwn }) {
    return (
        <View style={[styles.pin, { width: text ? widthWithText(text) : MARKER_SIZE }]}>
            <View style={[styles.pill, isOwn && styles.ownPill]}>
                <View style={[styles.iconDisc, { backgroundColor: color }]}>
                    <Icon name={icon} size={17} color="white" />
                </View>
                {text ? (
                    <Figure
                        color={isOwn ? 'white' : 'heading'}
                        style={[styles.figure, styles.price]}
                    >
                        {text}
                    </Figure>
                ) : null}
            </View>
            {isVerified && <Badge />}
        </View>
    );
}

/** The selected pin: larger, and standing on its point. */
export function BalloonFace({ icon, color, isVerified }) {
    return (
        <View style={[styles.balloon, { height: BALLOON_HEIGHT }]}>
            <View style={styles.tip} />
            <View style={[styles.head, { backgroundColor: color }]}>
                <Icon name={icon} size={24} color="white" />
            </View>
            {isVerified && <Badge style={styles.balloonBadge} />}
        </View>
    );
}

export function ClusterFace({ text, isStale }) {
    return (
        <View style={[styles.cluster, isStale && styles.staleHalo]}>
            <View
                style={[
                    styles.count,
                    text.length > 2 && styles.largeCount,
                    isStale && styles.staleCount,
                ]}
            >
                <Figure color="white">{text}</Figure>
            </View>
        </View>
    );
}

export function ViewerFace() {
    return (
        <View style={styles.viewer}>
            <View style={styles.viewerDot} />
        </View>
    );
}
