import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { fetchBlocked } from '../../api/safety';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { Button, Notice } from '../ui';
import { styles } from './styles/Conversation.styles';

/** Stands in for the composer. It never tells a person that the other has blocked them. */
export function ClosedNotice({ partner }) {
    const { t } = useTranslation();
    const isBlocked = usePagedQuery(['blocks'], fetchBlocked).items.some(
        ({ id }) => id === partner.id,
    );
    const reason = isBlocked ? t('chat.closed.blocked') : t('errors.CANNOT_MESSAGE');
    return (
        <View style={styles.closed}>
            <Notice
                tone="neutral"
                message={partner.isDeleted ? t('chat.closed.deleted') : reason}
            />
            {isBlocked && (
                <Button
                    variant="link"
                    label={t('settings.blocked')}
                    onPress={() => router.push('/settings/blocked')}
                />
            )}
        </View>
    );
}
