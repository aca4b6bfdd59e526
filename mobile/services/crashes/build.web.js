// One web build serves every operator, and its page may reach only the host that the server names.
export const BUILT_IN_DSN = undefined;

export const loadSentry = () => import('./sentry');
