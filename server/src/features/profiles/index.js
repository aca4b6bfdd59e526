export { ownProfileAnswer } from './answers.js';
export { lockProfile, readOwnProfile } from './queries.js';
