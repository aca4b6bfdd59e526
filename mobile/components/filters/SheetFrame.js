import BottomSheet, { useBottomSheet } from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { IconButton, Row, Text } from '../ui';
import { styles } from './styles/SheetFrame.styles';

const SNAP_POINTS = ['90%'];
const UP_OR_DOWN = [-8, 8];
const SIDEWAYS = [-16, 16];
const SLIDE = { duration: 220 };

// The library's own background tells screen readers that it is a slider.
const Ground = ({ style }) => <View style={[style, styles.ground]} />;

function Handle() {
    const { t } = useTranslation();
    const { close } = useBottomSheet();
    return (
        <View testID="filter-handle" style={styles.handle}>
            <View style={styles.grip} />
            <Row style={styles.head}>
                <Text variant="title" role="heading">
                    {t('filters.title')}
                </Text>
                <IconButton
                    icon="close"
                    variant="filled"
                    label={t('actions.close')}
                    onPress={() => close()}
                />
            </Row>
        </View>
    );
}

/**
 * The bottom sheet inside a modal, which covers the tab bar, holds the focus, and answers Escape and
 * Android's Back. Only the handle drags it, so a slider or a scroll never throws a draft away. The
 * frame makes room for the keyboard itself, which lets the fields be plain inputs on every platform.
 */
export function SheetFrame({ onClose, children }) {
    const { t } = useTranslation();
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            animationType="fade"
            aria-label={t('filters.title')}
            onRequestClose={onClose}
        >
            <GestureHandlerRootView style={styles.scrim}>
                <KeyboardAvoidingView behavior="padding" style={styles.room}>
                    <Pressable aria-hidden tabIndex={-1} style={styles.outside} onPress={onClose} />
                    <View style={styles.stage}>
                        <BottomSheet
                            accessible={false}
                            accessibilityRole="none"
                            accessibilityLabel={null}
                            snapPoints={SNAP_POINTS}
                            animationConfigs={SLIDE}
                            enablePanDownToClose
                            enableDynamicSizing={false}
                            enableContentPanningGesture={false}
                            enableOverDrag={false}
                            // Else it keeps spare height below, which a browser scrolls into view on focus.
                            overDragResistanceFactor={0}
                            activeOffsetY={UP_OR_DOWN}
                            failOffsetX={SIDEWAYS}
                            backgroundComponent={Ground}
                            handleComponent={Handle}
                            onClose={onClose}
                        >
                            {children}
                        </BottomSheet>
                    </View>
                </KeyboardAvoidingView>
            </GestureHandlerRootView>
        </Modal>
    );
}
