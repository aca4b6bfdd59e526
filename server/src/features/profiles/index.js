export { ownProfileAnswer } from './answers.js';
export { readOwnProfile } from './queries.js';
