import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { Fill, IconButton, Row, Text } from '../ui';
import { PhotoStage } from './PhotoStage';
import { styles } from './styles/PhotoViewer.styles';
import { Zoomable } from './Zoomable';

/** One photo over the whole screen. Render it only while it is open. */
export function PhotoViewer({ title, onClose, ...photo }) {
    const { t } = useTranslation();
    return (
        <Modal
            statusBarTranslucent
            navigationBarTranslucent
            animationType="fade"
            aria-label={title}
            onRequestClose={onClose}
        >
            <StatusBar style="light" />
            <GestureHandlerRootView>
                {/* Its own provider, since the offline banner takes the top inset from screens. */}
                <SafeAreaProvider>
                    <SafeAreaView style={styles.page}>
                        <Row style={styles.head}>
                            <Fill>
                                <Text variant="label" color="white" role="heading">
                                    {title}
                                </Text>
                            </Fill>
                            <IconButton
                                icon="close"
                                variant="onDark"
                                label={t('actions.close')}
                                onPress={onClose}
                            />
                        </Row>
                        <PhotoStage label={title} frame={Zoomable} {...photo} />
                    </SafeAreaView>
                </SafeAreaProvider>
            </GestureHandlerRootView>
        </Modal>
    );
}
