import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';
import { useFeedback } from '../../stores/feedback';
import { Button, Icon, Text } from '../ui';
import { styles } from './styles/ConfirmDialog.styles';

export function ConfirmDialog() {
    const { t } = useTranslation();
    const question = useFeedback((feedback) => feedback.question);
    if (!question) return null;
    const { title, message, confirmLabel, isDestructive, icon, answer } = question;
    return (
        <Modal
            transparent
            statusBarTranslucent
            animationType="fade"
            aria-label={title}
            onRequestClose={() => answer(false)}
        >
            <View style={styles.scrim}>
                <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
                    <View style={[styles.iconDisc, isDestructive && styles.destructiveDisc]}>
                        <Icon
                            name={icon ?? (isDestructive ? 'warning' : 'help')}
                            size={24}
                            color={isDestructive ? 'dangerInk' : 'primary'}
                        />
                    </View>
                    <Text variant="heading" role="heading" style={styles.words}>
                        {title}
                    </Text>
                    {message && <Text style={styles.words}>{message}</Text>}
                    <View style={styles.buttons}>
                        <Button
                            variant="secondary"
                            label={t('actions.cancel')}
                            style={styles.button}
                            onPress={() => answer(false)}
                        />
                        <Button
                            variant={isDestructive ? 'danger' : 'primary'}
                            label={confirmLabel}
                            style={styles.button}
                            onPress={() => answer(true)}
                        />
                    </View>
                </ScrollView>
            </View>
        </Modal>
    );
}
