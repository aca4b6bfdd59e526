import { API_ORIGIN } from './origin';

/** What an image, video or audio view needs to load a file of ours, or one on the device. */
export function mediaSource(url, accessToken) {
    if (!url.startsWith('/api/')) return { uri: url };
    return { uri: API_ORIGIN + url, headers: { Authorization: `Bearer ${accessToken}` } };
}
