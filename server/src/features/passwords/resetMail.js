import { Refusal } from '@expert-market/domain/errors';
import { RESET_CODE_MINUTES } from '@expert-market/domain/signIn';
import { createTransport } from 'nodemailer';
import * as z from 'zod';
import { isLoopback, readSettings } from '../../platform/config.js';

const TIMEOUTS = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 15_000 };

const mailSettings = z
    .object({
        SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
        MAIL_FROM: z.string().optional(),
    })
    .refine(({ SMTP_URL, MAIL_FROM }) => !SMTP_URL || MAIL_FROM, {
        path: ['MAIL_FROM'],
        message: 'needed with SMTP_URL',
    });

const MESSAGES = {
    en: (code) => ({
        subject: 'Your Expert Market code',
        text: `Your code to choose a new password is ${code}\n\nIt works once, for ${RESET_CODE_MINUTES} minutes. Give it to nobody. If you did not ask for it, ignore this message.`,
    }),
    fr: (code) => ({
        subject: 'Votre code Expert Market',
        text: `Votre code pour choisir un nouveau mot de passe est ${code}\n\nIl sert une seule fois, pendant ${RESET_CODE_MINUTES} minutes. Ne le donnez à personne. Si vous ne l’avez pas demandé, ignorez ce message.`,
    }),
    sw: (code) => ({
        subject: 'Msimbo wako wa Expert Market',
        text: `Msimbo wako wa kuchagua nenosiri jipya ni ${code}\n\nUnatumika mara moja, ndani ya dakika ${RESET_CODE_MINUTES}. Usimpe mtu yeyote. Ikiwa hukuuomba, puuza ujumbe huu.`,
    }),
};

/** Gives `send(account, code)`, or null if the operator has named no SMTP server. */
export function openResetMail({ config, log }) {
    const { SMTP_URL, MAIL_FROM } = readSettings(mailSettings, config.env);
    if (!SMTP_URL) return null;
    const requireTLS = !isLoopback(SMTP_URL);
    const transport = createTransport({ url: SMTP_URL, requireTLS, ...TIMEOUTS });
    return ({ email, language }, code) =>
        transport
            .sendMail({ from: MAIL_FROM, to: email, ...MESSAGES[language](code) })
            .catch((error) => {
                // The error's text may quote the address.
                log.error({ code: error.code, reply: error.responseCode }, 'mail not sent');
                throw new Refusal('SERVER_UNAVAILABLE');
            });
}
