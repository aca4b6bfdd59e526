import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { styles } from './styles/Sheet.styles';
import { Text } from './Text';

/**
 * A short choice or form over the foot of the screen. Render it only while it is open.
 * `isTall` suits a search, whose box must stay put while its results come and go.
 */
export function Sheet({ title, isTall, onClose, children }) {
    const { t } = useTranslation();
    const insets = useSafeAreaInsets();
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            animationType="fade"
            aria-label={title}
            onRequestClose={onClose}
        >
            <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
                <Pressable aria-hidden tabIndex={-1} style={styles.outside} onPress={onClose} />
                <View
                    style={[styles.sheet, isTall && styles.tall, { paddingBottom: insets.bottom }]}
                >
                    <View style={styles.head}>
                        <Text variant="title" role="heading" style={styles.title}>
                            {title}
                        </Text>
                        <IconButton
                            icon="close"
                            variant="filled"
                            label={t('actions.close')}
                            onPress={onClose}
                        />
                    </View>
                    <ScrollView
                        keyboardShouldPersistTaps="handled"
                        contentContainerStyle={styles.content}
                    >
                        {children}
                    </ScrollView>
                </View>
            </KeyboardAvoidingView>
        </Modal>
    );
}
