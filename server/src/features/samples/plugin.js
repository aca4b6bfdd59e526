import { createHash, timingSafeEqual } from 'node:crypto';
import { Refusal } from '@expert-market/domain/errors';
import * as z from 'zod';
import { findBySubject, sessionAnswer, signIn } from '../accounts/index.js';
import { scheduleLiveliness } from './liveliness.js';
import { SAMPLE_SUBJECT } from './people.js';
import { ROLES, populateTownOf } from './population.js';
import { selectSamplePeople } from './queries.js';

const role = z.enum(ROLES);
const sampleAccountsAnswer = z.object({
    accounts: z.array(z.object({ role, displayName: z.string() })),
    key: z.string().nullable(),
});

const digest = (text) => createHash('sha256').update(text).digest();

// The host name matters too: another site can point a name of its own at 127.0.0.1.
const isFromThisMachine = ({ socket, hostname, headers }) =>
    /^(::1|(::ffff:)?127\.0\.0\.1)$/.test(socket.remoteAddress) &&
    ['localhost', '127.0.0.1', '[::1]'].includes(hostname) &&
    !headers.forwarded &&
    !headers['x-forwarded-for'];

/** Only the sample world has `config.sampleKey`. No setting can give one to a real server. */
export default function samplesPlugin(api, ctx) {
    const { sampleKey } = ctx.config;
    if (!sampleKey) return;
    const config = { access: 'public' };

    ctx.catalog.announcements.isSample = true;
    ctx.events.on('person:moved', (trx, { userId }) => populateTownOf(ctx, trx, userId));
    scheduleLiveliness(ctx);

    api.get(
        '/auth/samples',
        { config, schema: { response: { 200: sampleAccountsAnswer } } },
        async (request, reply) => {
            const subjects = ROLES.map((each) => SAMPLE_SUBJECT + each);
            const people = await selectSamplePeople(ctx.db)
                .where('authSubject', 'in', subjects)
                .execute();
            reply.header('cache-control', 'no-store');
            return {
                accounts: ROLES.flatMap((each, index) =>
                    people
                        .filter(({ authSubject }) => authSubject === subjects[index])
                        .map(({ displayName }) => ({ role: each, displayName })),
                ),
                key: isFromThisMachine(request) ? sampleKey : null,
            };
        },
    );

    api.post(
        '/auth/samples',
        {
            config,
            schema: {
                body: z.object({ role, key: z.string().max(200) }),
                response: { 200: sessionAnswer },
            },
        },
        async ({ body }, reply) => {
            if (!timingSafeEqual(digest(body.key), digest(sampleKey)))
                throw new Refusal('FORBIDDEN');
            const user = await findBySubject(ctx.db, SAMPLE_SUBJECT + body.role);
            if (!user) throw new Refusal('NOT_FOUND');
            return signIn(ctx, reply, user);
        },
    );
}
