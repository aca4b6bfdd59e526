import { client } from './client';

const statusPath = (id) => `/statuses/${encodeURIComponent(id)}`;

export const fetchStatuses = (ownerId) => client.get('/statuses', { ownerId });
export const fetchStatusRings = () => client.get('/statuses/rings');
export const postStatus = (status, options) => client.post('/statuses', status, options);
export const deleteStatus = (id) => client.delete(statusPath(id));
export const recordStatusView = (id) => client.post(`${statusPath(id)}/view`);
export const fetchStatusViews = (id, page, options) =>
    client.get(`${statusPath(id)}/views`, { page }, options);
