export { issueResetCode } from './resetCodes.js';
