import { client } from './client';

export const fetchNotifications = (page, options) =>
    client.get('/notifications', { page }, options);
export const fetchUnreadCount = () => client.get('/notifications/unread');
export const markNotificationRead = (id) => client.put(`/notifications/${id}/read`);
export const markAllNotificationsRead = () => client.put('/notifications/read');
export const registerDevice = (device) => client.post('/devices', device);
