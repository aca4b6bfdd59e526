import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCatalog } from '../../hooks/useCatalog';
import { useIsOffline } from '../../stores/connection';
import { SampleLabel } from '../samples/SampleLabel';
import { Icon, Text } from '../ui';
import { styles } from './styles/OfflineFrame.styles';

/** While offline or in the sample world, a banner takes the top inset and pushes every screen down. */
export function OfflineFrame({ children }) {
    const { t } = useTranslation();
    const insets = useSafeAreaInsets();
    const isOffline = useIsOffline();
    const { isSample } = useCatalog();
    return (
        <View style={styles.frame}>
            {isSample && <SampleLabel topInset={insets.top} />}
            {isOffline && (
                <View
                    role="alert"
                    aria-live="polite"
                    style={[styles.banner, { paddingTop: isSample ? 0 : insets.top }]}
                >
                    <Icon name="cloud-offline" size={16} color="white" />
                    <Text variant="label" color="white" style={styles.words}>
                        {t('states.offline')}
                    </Text>
                </View>
            )}
            <SafeAreaInsetsContext value={isOffline || isSample ? { ...insets, top: 0 } : insets}>
                {children}
            </SafeAreaInsetsContext>
        </View>
    );
}
