import { client } from './client';

export const fetchAccount = () => client.get('/me');
export const changeAccount = (changes) => client.patch('/me', changes);
export const changeProfile = (changes) => client.patch('/me/profile', changes);
export const switchExpertMode = (on) => client.put('/me/expert-mode', { on });
export const changePassword = (passwords) => client.put('/me/password', passwords);
export const muteNotifications = (muted) => client.put('/me/notification-settings', { muted });
export const deleteAccount = () => client.delete('/me');
