import { client } from './client';

export const fetchProfile = (id) => client.get(`/profiles/${encodeURIComponent(id)}`);
export const saveSection = (section, list) => client.put(`/me/${section}`, list);
export const fetchVerificationRequests = () => client.get('/me/verification-requests');
export const requestVerification = (body, options) =>
    client.post('/verification-requests', body, options);

export const fetchReviews = (id, page) =>
    client.get(`/profiles/${encodeURIComponent(id)}/reviews`, { page });
export const addReview = (review, options) => client.post('/reviews', review, options);
export const changeReview = (id, changes) => client.patch(`/reviews/${id}`, changes);
export const removeReview = (id) => client.delete(`/reviews/${id}`);
