import { Refusal, invalidField } from '@expert-market/domain/errors';
import { passwordChange, passwordReset, resetRequest } from '@expert-market/domain/signIn';
import { transaction } from '../../platform/transaction.js';
import {
    emailSubject,
    endSessions,
    findBySubject,
    hashPassword,
    isRightPassword,
    readAccount,
    sessionAnswer,
    signIn,
} from '../accounts/index.js';
import { dropResetCode, issueResetCode, tryResetCode } from './resetCodes.js';
import { openResetMail } from './resetMail.js';

const HOUR = 60 * 60;

async function setPassword(trx, userId, passwordHash, keptSessionId) {
    await trx.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
    await dropResetCode(trx, { userId });
    await endSessions(trx, userId, { except: keptSessionId });
}

export default function passwordsPlugin(api, ctx) {
    const sendCode = openResetMail(ctx);
    const changesPerAccount = ctx.rateLimit('password-changes', 10, HOUR);
    const codesPerEmail = ctx.rateLimit('reset-codes', 5, HOUR);
    const resetsPerAddress = ctx.rateLimit('resets', 300, HOUR);
    ctx.catalog.announcements.mailsResetCodes = sendCode !== null;

    api.put('/me/password', { schema: { body: passwordChange } }, async (request, reply) => {
        const { viewer, body, sessionId } = request;
        await changesPerAccount.spend(viewer.id);
        const { passwordHash } = await ctx.db
            .selectFrom('users')
            .select('passwordHash')
            .where('id', '=', viewer.id)
            .executeTakeFirstOrThrow();
        if (!(await isRightPassword(passwordHash, body.currentPassword))) {
            throw invalidField('currentPassword', 'WRONG_PASSWORD');
        }
        const newHash = await hashPassword(body.newPassword);
        await transaction(ctx, (trx) => setPassword(trx, viewer.id, newHash, sessionId));
        return reply.code(204).send();
    });

    api.post(
        '/auth/reset-code',
        { config: { access: 'public' }, schema: { body: resetRequest } },
        async ({ body, ip }, reply) => {
            if (!sendCode) throw new Refusal('NO_MAIL_SERVER');
            await resetsPerAddress.spend(ip);
            await codesPerEmail.spend(body.email);
            const issued = await issueResetCode(ctx, body.email);
            if (issued) await sendCode(await readAccount(ctx.db, issued.userId), issued.code);
            return reply.code(204).send();
        },
    );

    api.post(
        '/auth/reset-password',
        {
            config: { access: 'public' },
            schema: { body: passwordReset, response: { 200: sessionAnswer } },
        },
        async ({ body, ip }, reply) => {
            await resetsPerAddress.spend(ip);
            const newHash = await hashPassword(body.newPassword);
            // A wrong try must be counted, so the refusal waits until the transaction has ended.
            const user = await transaction(ctx, async (trx) => {
                const found = await findBySubject(trx, emailSubject(body.email));
                if (!found || !(await tryResetCode(trx, ctx.secrets, found.id, body.code))) {
                    return null;
                }
                await setPassword(trx, found.id, newHash);
                return found;
            });
            if (!user) throw invalidField('code', 'WRONG_CODE');
            return signIn(ctx, reply, user);
        },
    );

    ctx.events.on('account:deleted', dropResetCode);
}
