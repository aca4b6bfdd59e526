import { useStore } from 'zustand';
import { credentials } from '../api/auth';
import { mediaSource } from '../api/mediaSource';

export function useMediaSource(url) {
    const accessToken = useStore(credentials, (state) => state.accessToken);
    return url ? mediaSource(url, accessToken) : null;
}
