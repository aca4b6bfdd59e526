import { Platform } from 'react-native';
import { registerDevice } from '../api/notifications';
import { listen } from '../api/socket';

/**
 * The PushService interface, which a push vendor's version would also fill:
 * - `register(token)` tells the server where this device can be reached.
 * - `onNotification(handler)` calls back with each push, and gives the function that stops it.
 *
 * This local version listens to the socket, so its pushes arrive only while the app is open.
 */
export const pushService = {
    register: (token) => registerDevice({ token, platform: Platform.OS }),
    onNotification: (handler) =>
        listen('notification:new', (notification) => {
            if (!notification.muted) handler(notification);
        }),
};
