export const RETURN_ADDRESS = `${window.location.origin}/auth`;

/** Leaves the page, since Cross-Origin-Opener-Policy would cut a popup off from its opener. */
export const openProviderPage = async (url) => window.location.assign(url);
