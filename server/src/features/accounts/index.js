export { accountAnswer, sessionAnswer } from './answers.js';
export { hashPassword, isRightPassword } from './passwords.js';
export { createAccount, emailSubject, findBySubject, hasPeople, readAccount } from './queries.js';
export { changeAccount } from './rules.js';
export { clearCookies, signIn } from './sessionReplies.js';
export { endSessions } from './sessions.js';
