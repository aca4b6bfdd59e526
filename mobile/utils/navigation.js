import { router } from 'expo-router';

/** A screen opened from a link has nothing behind it, so the map stands in. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));
