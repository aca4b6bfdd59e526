import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideToast, useFeedback } from '../../stores/feedback';
import { Fill, Icon, TONE_ICONS, Text, Touchable } from '../ui';
import { styles } from './styles/Toast.styles';

const SHOWN_MS = { good: 3000, info: 5000, bad: 6000 };

export function Toast() {
    const toast = useFeedback((feedback) => feedback.toast);
    const insets = useSafeAreaInsets();

    useEffect(() => {
        if (!toast) return undefined;
        AccessibilityInfo.announceForAccessibility(toast.message);
        const timer = setTimeout(hideToast, SHOWN_MS[toast.tone]);
        return () => clearTimeout(timer);
    }, [toast]);

    if (!toast) return null;
    const { title, message, tone, icon = TONE_ICONS[tone], onPress } = toast;
    function handlePress() {
        hideToast();
        onPress?.();
    }
    return (
        <View role="alert" style={[styles.lane, { top: insets.top }]}>
            <Touchable
                label={title ? `${title}: ${message}` : message}
                style={[styles.toast, styles[tone]]}
                onPress={handlePress}
            >
                <Icon name={icon} size={24} color="white" />
                <Fill>
                    {title && (
                        <Text variant="label" color="white" numberOfLines={1}>
                            {title}
                        </Text>
                    )}
                    <Text color="white" numberOfLines={4}>
                        {message}
                    </Text>
                </Fill>
            </Touchable>
        </View>
    );
}
