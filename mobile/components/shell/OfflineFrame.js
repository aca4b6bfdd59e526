import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOffline } from '../../stores/connection';
import { Icon, Text } from '../ui';
import { styles } from './styles/OfflineFrame.styles';

/** While offline, a banner takes the top inset and pushes every screen down. */
export function OfflineFrame({ children }) {
    const { t } = useTranslation();
    const insets = useSafeAreaInsets();
    const isOffline = useIsOffline();
    return (
        <View style={styles.frame}>
            {isOffline && (
                <View
                    role="alert"
                    aria-live="polite"
                    style={[styles.banner, { paddingTop: insets.top }]}
                >
                    <Icon name="cloud-offline" size={16} color="white" />
                    <Text variant="label" color="white" style={styles.words}>
                        {t('states.offline')}
                    </Text>
                </View>
            )}
            <SafeAreaInsetsContext value={isOffline ? { ...insets, top: 0 } : insets}>
                {children}
            </SafeAreaInsetsContext>
        </View>
    );
}
