import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { fetchNotifications, markAllNotificationsRead } from '../../api/notifications';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { Button, Card, Fill, Icon, PagedList, TabScreen, Text } from '../ui';
import { describeNotification, isKnown, openNotification } from './presentation';
import { styles } from './styles/NotificationsScreen.styles';
import { FEED_KEY, refreshNotifications, useUnreadCount } from './useNotificationService';

function NotificationCard({ notification }) {
    const { t } = useTranslation();
    const age = useFormat().age(notification.createdAt);
    const { icon, title, message } = describeNotification(t, notification);
    const label = `${title}: ${message}, ${age}`;
    return (
        <Card
            label={notification.read ? label : t('notifications.unread', { label })}
            style={[styles.card, !notification.read && styles.unread]}
            onPress={() => openNotification(notification)}
        >
            <View style={styles.iconDisc}>
                <Icon name={icon} size={18} color="primary" />
            </View>
            <Fill>
                <Text variant="label" numberOfLines={1}>
                    {title}
                </Text>
                <Text numberOfLines={3}>{message}</Text>
                <Text variant="caption">{age}</Text>
            </Fill>
            {!notification.read && <View style={styles.dot} />}
        </Card>
    );
}

export function NotificationsScreen() {
    const { t } = useTranslation();
    const feed = usePagedQuery(FEED_KEY, fetchNotifications);
    const unreadCount = useUnreadCount();
    const [markAllRead, isMarking] = useAction(markAllNotificationsRead, refreshNotifications);
    const markAll = (
        <Button
            variant="link"
            icon="checkmark-done"
            label={t('notifications.markAllRead')}
            isBusy={isMarking}
            style={styles.markAll}
            onPress={() => markAllRead()}
        />
    );
    return (
        <TabScreen title={t('notifications.title')}>
            <PagedList
                query={{ ...feed, items: feed.items.filter(isKnown) }}
                header={unreadCount > 0 && feed.items.length > 0 ? markAll : null}
                renderItem={(notification) => <NotificationCard notification={notification} />}
                empty={{
                    icon: 'notifications',
                    title: t('notifications.empty'),
                    hint: t('notifications.emptyHint'),
                }}
            />
        </TabScreen>
    );
}
