import { useSocketEvent } from '../../hooks/useSocketEvent';
import { refreshQueries } from '../../stores/queryClient';
import { refreshUser } from '../../stores/session';

/** Keeps one's own badge and rating current, since other people change them. */
export function useAccountUpdates() {
    useSocketEvent('notification:new', ({ type }) => {
        if (type !== 'verification' && type !== 'review') return;
        refreshQueries(['profiles'], ['verification']);
        // If this fails, reconnecting fetches the account again.
        refreshUser().catch(() => {});
    });
}
