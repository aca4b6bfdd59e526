import { router } from 'expo-router';
import { markNotificationRead } from '../../api/notifications';

// Each target's screen says by itself when what it shows is gone.
const TYPES = {
    message: { icon: 'chatbubble', path: (id) => `/conversations/${id}`, variant: 'kind' },
    application: { icon: 'document-text', path: (id) => `/jobs/${id}/applicants` },
    application_state: { icon: 'briefcase', path: (id) => `/applications/${id}`, variant: 'state' },
    review: { icon: 'star', path: (id) => `/profiles/${id}?tab=reviews` },
    verification: {
        icon: 'shield-checkmark',
        path: () => '/profile/verification',
        variant: 'state',
    },
    status_view: { icon: 'eye', path: (id) => `/statuses/views/${id}` },
};

/** An app that is older than its server may be sent types that it cannot show. */
export const isKnown = ({ type }) => type in TYPES;

export function describeNotification(t, { type, actorName, details }) {
    const { icon, variant } = TYPES[type];
    return {
        icon,
        title: actorName || t(`notifications.types.${type}`),
        message: t(`notifications.messages.${type}`, {
            context: details[variant],
            job: details.jobTitle,
            count: details.stars,
        }),
    };
}

export function openNotification({ id, type, targetId, read }) {
    // If this fails the item stays unread, which is no reason to interrupt.
    if (!read) markNotificationRead(id).catch(() => {});
    router.push(TYPES[type].path(targetId));
}
