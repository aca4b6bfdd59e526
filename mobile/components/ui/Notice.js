import { View } from 'react-native';
import { tones } from '../../constants/theme';
import { Icon } from './Icon';
import { styles } from './styles/Notice.styles';
import { Text } from './Text';

export const TONE_ICONS = {
    info: 'information-circle',
    good: 'checkmark-circle',
    waiting: 'time',
    bad: 'alert-circle',
    neutral: 'information-circle',
};

export function Notice({ message, tone = 'info', icon = TONE_ICONS[tone], style }) {
    const { ink, ground } = tones[tone];
    return (
        <View
            role={tone === 'bad' ? 'alert' : 'status'}
            aria-live="polite"
            style={[styles.notice, { backgroundColor: ground }, style]}
        >
            <Icon name={icon} color={ink} />
            <Text style={[styles.message, { color: ink }]}>{message}</Text>
        </View>
    );
}
