import { openAuthSessionAsync } from 'expo-web-browser';

export const RETURN_ADDRESS = 'expertmarket://auth';

/** Gives the address that the page returned to, or nothing if the person closed it. */
export const openProviderPage = async (url) =>
    (await openAuthSessionAsync(url, RETURN_ADDRESS)).url;
