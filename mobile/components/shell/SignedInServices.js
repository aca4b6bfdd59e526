import { useEffect } from 'react';
import { useGpsFollowing } from '../../hooks/useGpsFollowing';
import { useFreshListings } from '../../hooks/useListings';
import { stayConnected } from '../../stores/connection';
import { useAccountUpdates } from '../me/useAccountUpdates';
import { useChatService } from '../chat/hooks/useChatService';
import { useNotificationService } from '../notifications/useNotificationService';

/** What runs behind every signed-in screen, for as long as one account is open. */
export function SignedInServices() {
    useEffect(() => stayConnected(), []);
    useChatService();
    useNotificationService();
    useGpsFollowing();
    useFreshListings();
    useAccountUpdates();
    return null;
}
