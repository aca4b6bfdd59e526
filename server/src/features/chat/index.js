export { selectPartnerIds } from './queries.js';
