import { NOTIFICATION_TYPES } from '@expert-market/domain/notifications';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { socket } from '../../api/socket';
import { useSilencedConversation } from '../../hooks/useSilencedConversation';
import { useFeedback } from '../../stores/feedback';
import { useTabBadges } from '../../stores/tabBadges';
import { renderSignedIn } from '../../testing/render';
import { NotificationsScreen } from './NotificationsScreen';
import { useNotificationService } from './useNotificationService';

jest.mock('expo-router', () => ({
    router: { push: jest.fn() },
    useFocusEffect: (effect) => require('react').useEffect(effect, [effect]),
}));

const CASES = {
    message: [{ kind: 'audio' }, 'Sent you a voice message', '/conversations/target'],
    application: [
        { jobTitle: 'Tiler & helper' },
        'Applied to “Tiler & helper”',
        '/jobs/target/applicants',
    ],
    application_state: [
        { jobTitle: 'Tiler', state: 'shortlisted' },
        'Shortlisted you for “Tiler”',
        '/applications/target',
    ],
    review: [{ stars: 1 }, 'Gave you 1 star', '/profiles/target?tab=reviews'],
    verification: [{ state: 'approved' }, 'Your profile is now verified', '/profile/verification'],
    status_view: [{}, 'Viewed your Status', '/statuses/views/target'],
};

const notificationOf = (type, fields) => ({
    id: type,
    type,
    targetId: 'target',
    read: true,
    createdAt: new Date().toISOString(),
    actorName: 'Baraka',
    details: CASES[type][0],
    ...fields,
});

test('each type is worded, and opens its target', async () => {
    const items = NOTIFICATION_TYPES.map((type) => notificationOf(type));
    await renderSignedIn(<NotificationsScreen />, {
        'GET /notifications': () => ({ items, nextPage: null }),
    });
    for (const [, words, path] of Object.values(CASES)) {
        fireEvent.press(await screen.findByText(words, {}, { timeout: 20_000 }));
        expect(router.push).toHaveBeenLastCalledWith(path);
    }
}, 60_000);

function OpenConversation() {
    useNotificationService();
    useSilencedConversation('open');
    return null;
}

test('the device is registered, and a push raises a banner unless its conversation is open', async () => {
    const register = jest.fn(() => ({}));
    await renderSignedIn(<OpenConversation />, {
        'POST /devices': register,
        'GET /notifications/unread': () => ({ unreadCount: 3 }),
    });
    await waitFor(() => expect(register).toHaveBeenCalledTimes(1), { timeout: 20_000 });
    await waitFor(() => expect(useTabBadges.getState().notifications).toBe(3), { timeout: 20_000 });
    const push = (fields) =>
        act(() =>
            socket
                .listeners('notification:new')
                .forEach((listener) => listener(notificationOf('message', fields))),
        );

    push({ targetId: 'open' });
    push({ muted: true });
    expect(useFeedback.getState().toast).toBeNull();
    push();
    expect(useFeedback.getState().toast).toMatchObject({
        title: 'Baraka',
        message: 'Sent you a voice message',
    });
}, 60_000);
