import { createStore } from 'zustand/vanilla';

/** What the last contact showed. The HTTP client and the socket both report here. */
export const reachability = createStore(() => ({
    hasNetwork: true,
    serverAnswers: true,
    isLive: false,
}));
