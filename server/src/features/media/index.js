export { allowMediaAccess, ownerIsVisible } from './access.js';
export { mediaAnswer, mediaUrl, readMedia, thumbnailUrl } from './answers.js';
export { attachMedia, releaseMedia, replaceMedia } from './attachments.js';
export { storageKeysOf } from './keys.js';
export { storeMedia } from './store.js';
