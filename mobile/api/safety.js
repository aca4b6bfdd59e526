import { client } from './client';

export const fileReport = (report, options) => client.post('/reports', report, options);
export const blockPerson = (id) => client.put(`/blocks/${id}`);
export const unblockPerson = (id) => client.delete(`/blocks/${id}`);
export const fetchBlocked = (page, options) => client.get('/blocks', { page }, options);

export const fetchReports = (query, options) => client.get('/moderation/reports', query, options);
export const decideReport = (id, action) =>
    client.post(`/moderation/reports/${id}/decisions`, { action });
export const fetchVerificationQueue = (page, options) =>
    client.get('/moderation/verification-requests', { page }, options);
export const decideVerification = (id, decision) =>
    client.patch(`/moderation/verification-requests/${id}`, decision);
