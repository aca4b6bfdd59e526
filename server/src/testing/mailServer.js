import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** An SMTP server on this machine that keeps what it is sent. */
export async function startMailServer() {
    const messages = [];
    const server = new SMTPServer({
        disabledCommands: ['AUTH', 'STARTTLS'],
        disableReverseLookup: true,
        async onData(stream, { envelope }, done) {
            messages.push({ to: envelope.rcptTo[0].address, source: await text(stream) });
            done();
        },
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    const sentTo = (email) => messages.filter(({ to }) => to === email);
    return {
        settings: {
            SMTP_URL: `smtp://127.0.0.1:${server.server.address().port}`,
            MAIL_FROM: 'Expert Market <codes@example.com>',
        },
        sentTo,
        codeFor: (email) =>
            sentTo(email)
                .at(-1)
                .source.replaceAll('=\r\n', '')
                .match(/ (\d{4} \d{4})\r/)[1],
        stop: () => new Promise((resolve) => server.close(resolve)),
    };
}
