import { useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { fetchUnreadCount } from '../../api/notifications';
import { isSilenced } from '../../hooks/useSilencedConversation';
import { useSocketEvent } from '../../hooks/useSocketEvent';
import { pushService } from '../../services/push';
import { showToast } from '../../stores/feedback';
import { refreshQueries } from '../../stores/queryClient';
import { setTabBadge } from '../../stores/tabBadges';
import { describeNotification, isKnown, openNotification } from './presentation';

export const FEED_KEY = ['notifications', 'feed'];
export const refreshNotifications = () => refreshQueries(['notifications']);

export function useUnreadCount() {
    const { data } = useQuery({ queryKey: ['notifications', 'unread'], queryFn: fetchUnreadCount });
    return data?.unreadCount ?? 0;
}

/** Keeps the feed and its tab's badge current, and shows each push as a banner. */
export function useNotificationService() {
    const { t } = useTranslation();
    const unreadCount = useUnreadCount();

    useEffect(() => setTabBadge('notifications', unreadCount), [unreadCount]);

    // A query, so that a registration that failed offline is made again on reconnect.
    useQuery({
        queryKey: ['device'],
        queryFn: () => pushService.register(`local:${randomUUID()}`),
        staleTime: Infinity,
        meta: { isTransient: true },
    });

    useSocketEvent('notification:read', refreshNotifications);
    useSocketEvent('notification:new', ({ type }) => {
        refreshNotifications();
        if (type === 'status_view') refreshQueries(['statuses']);
    });

    useEffect(
        () =>
            pushService.onNotification((notification) => {
                if (!isKnown(notification) || isSilenced(notification)) return;
                const { message, ...look } = describeNotification(t, notification);
                showToast(message, {
                    ...look,
                    tone: 'info',
                    onPress: () => openNotification(notification),
                });
            }),
        [t],
    );
}
