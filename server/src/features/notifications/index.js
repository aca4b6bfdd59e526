export { markNotificationsRead, notify } from './rules.js';
