export const API_ORIGIN = window.location.origin;
