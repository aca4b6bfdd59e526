export { credentialAnswer, ownProfileAnswer } from './answers.js';
export { lockProfile, readOwnProfile, setBadge } from './queries.js';
