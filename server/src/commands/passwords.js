import { RESET_CODE_MINUTES } from '@expert-market/domain/signIn';
import { issueResetCode } from '../features/passwords/index.js';
import { OperatorError } from '../platform/config.js';
import { withData } from './withData.js';

export const resetCode = (typed) =>
    withData(async (data) => {
        const email = typed.trim().toLowerCase();
        const issued = await issueResetCode(data, email);
        if (!issued) throw new OperatorError(`No account signs in with ${email} and a password.`);
        return `Code for ${email}: ${issued.code}\nIt works once, for ${RESET_CODE_MINUTES} minutes, under "Forgot your password?".`;
    });
