import { openSession } from './auth';
import { exchange } from './http';
import { API_ORIGIN } from './origin';

export const SOCIAL_START_URL = `${API_ORIGIN}/api/auth/social/start`;

export const logInSocially = (body) => openSession('/auth/social', body);
export const requestResetCode = (data) =>
    exchange({ method: 'post', url: '/auth/reset-code', data });
export const resetPassword = (body) => openSession('/auth/reset-password', body);
