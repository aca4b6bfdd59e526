import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { scaleOf } from '../../utils/map/camera';
import { Text } from '../ui';
import { styles } from './styles/ScaleBar.styles';

const MAX_WIDTH = 96;

export function ScaleBar({ camera, style }) {
    const { t } = useTranslation();
    const { km, width } = scaleOf(camera, MAX_WIDTH);
    const length = useFormat().length(km);
    return (
        <View
            accessible
            role="img"
            aria-label={t('map.scale', { length })}
            style={[styles.scale, style]}
        >
            <Text variant="figure" color="body" style={styles.length}>
                {length}
            </Text>
            <View style={[styles.bar, { width }]} />
        </View>
    );
}
