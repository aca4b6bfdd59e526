import { createHash, randomUUID } from 'node:crypto';
import { issueResetCode } from '../features/passwords/index.js';
import { beginAttempt, issueCode } from '../features/socialSignIn/attempts.js';
import { say, startChat } from '../testing/chat.js';
import { NAIROBI } from '../testing/client.js';
import { applyTo, postItem, postJob } from '../testing/listings.js';
import { uploadPhoto } from '../testing/media.js';
import { signUpModerator } from '../testing/people.js';
import { requestVerification } from '../testing/verificationRequests.js';

export const ROLES = ['owner', 'partner', 'moderator'];

export const SIGN_IN = { provider: 'local', appAddress: 'expertmarket://auth', verifier: 'proof' };
export const CHALLENGE = createHash('sha256').update(SIGN_IN.verifier).digest('base64url');

const EXPERT = { at: NAIROBI, profile: { globalVisible: true }, expertMode: true };

function beginSignIn({ ctx }) {
    const { provider, appAddress } = SIGN_IN;
    return beginAttempt(ctx.db, { provider, appAddress, appState: 'a', appChallenge: CHALLENGE });
}

/** How to make each thing, given `get(name)` for the others. They are the owner's unless named. */
const MAKERS = {
    owner: (_, server) => server.signUp(EXPERT),
    partner: (_, server) => server.signUp(EXPERT),
    moderator: (_, server) => signUpModerator(server),
    job: async (get) => postJob(await get('owner')),
    application: async (get) => applyTo(await get('partner'), await get('job')),
    item: async (get) => postItem(await get('owner')),
    photo: async (get) => uploadPhoto(await get('owner'), 'chat'),
    verification: async (get) => requestVerification(await get('owner')),
    conversation: async (get) => startChat(await get('owner'), await get('partner')),
    async message(get) {
        const socket = await (await get('partner')).connect();
        return say(socket, await get('conversation'), 'Hello').finally(() => socket.close());
    },
    async review(get) {
        const revieweeId = (await get('partner')).id;
        return (await get('owner')).post('/reviews', { revieweeId, stars: 4 });
    },
    async status(get) {
        const owner = await get('owner');
        return owner.post('/statuses', { mediaId: (await uploadPhoto(owner, 'status')).id });
    },
    async notification(get) {
        await get('application');
        return (await (await get('owner')).get('/notifications')).items[0];
    },
    async report(get) {
        const complaint = { targetType: 'job', targetId: (await get('job')).id, reason: 'spam' };
        return (await get('partner')).post('/reports', complaint);
    },
    resetCode: async (get, { ctx }) => issueResetCode(ctx, (await get('owner')).email),
    signInAttempt: (_, server) => beginSignIn(server),
    signInCode: async (_, server) =>
        issueCode(server.ctx.db, await beginSignIn(server), { subject: randomUUID() }),
};

/** A few people and their things on a server. Each is made when it is first asked for. */
export function createScene(server) {
    const made = new Map();
    function once(key, make) {
        if (!made.has(key)) made.set(key, make());
        return made.get(key);
    }
    const get = (name) => once(name, () => MAKERS[name](get, server));
    return {
        get,
        once,
        has: (name) => made.has(name),
        /** A photo of that person's, not yet attached to anything. */
        upload: (role, purpose) =>
            once(`${role} ${purpose}`, async () => uploadPhoto(await get(role), purpose)),
    };
}
