export const LANGUAGES = ['en', 'fr', 'sw'];
export const FALLBACK_LANGUAGE = 'en';
