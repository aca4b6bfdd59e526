import { Refusal } from '@expert-market/domain/errors';
import axios from 'axios';
import { API_ORIGIN } from './origin';
import { reachability } from './reachability';

/** Sends a request and gives its body. A failure is a Refusal, coded OFFLINE if nothing answered. */
export async function exchange(request) {
    try {
        const { data } = await axios.request({
            baseURL: `${API_ORIGIN}/api`,
            timeout: 30_000,
            ...request,
        });
        reachability.setState({ serverAnswers: true });
        return data;
    } catch (error) {
        if (axios.isCancel(error) || !axios.isAxiosError(error)) throw error;
        reachability.setState({ serverAnswers: error.response !== undefined });
        if (!error.response) throw new Refusal('OFFLINE');
        // A proxy's error page has no code of ours.
        const { code = 'SERVER_UNAVAILABLE', fields } = error.response.data ?? {};
        throw new Refusal(code, fields);
    }
}

const PASSING_FAILURES = [
    'OFFLINE',
    'RATE_LIMITED',
    'SERVER_ERROR',
    'SERVER_UNAVAILABLE',
    'STORAGE_FULL',
];

/** Whether the same request may well succeed later. */
export const isPassing = (error) => PASSING_FAILURES.includes(error.code);
