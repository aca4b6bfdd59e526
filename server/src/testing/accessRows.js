// Who may call what. A row is `[allowed, request?]`, where `request(scene, actor)` gives the `id`,
// `query` and `body` of a valid call on something of the owner's. Everyone else must be refused.
import { randomUUID } from 'node:crypto';
import { NAIROBI, PASSWORD } from './client.js';
import { ITEM, JOB } from './listings.js';
import { makePhoto, uploadPhoto } from './media.js';

// In calling order: the owner is last, since their call may remove what the others try.
export const ACTORS = ['visitor', 'deleted', 'blocked', 'stranger', 'moderator', 'owner'];
const SIGNED_IN = ['blocked', 'stranger', 'moderator', 'owner'];
const NOT_BLOCKED = ['stranger', 'moderator', 'owner'];
const OTHERS = ['stranger', 'moderator'];
const OWNER = ['owner'];
const MODERATOR = ['moderator'];

const VIEW = { bbox: '36,-2,37,-1' };
const inView = () => ({ query: VIEW });
const sending = (body) => () => ({ body });
const on = (name, body) => (scene) => ({ id: scene[name].id, body });
const photoOf = async (actor, purpose) =>
    actor.isSignedIn ? (await uploadPhoto(actor, purpose)).id : randomUUID();
const chatFile = ({ photoMessage }) => ({ id: photoMessage.mediaUrl.split('/').pop() });
const ownerAs =
    (field, body) =>
    ({ owner }) => ({ body: { [field]: owner.id, ...body } });

/** Open to all, and a token changes nothing: the status of a call with no input. */
export const PUBLIC_ROUTES = {
    'GET /health': 200,
    'GET /openapi.json': 200,
    'GET /catalog': 200,
    'POST /auth/register': 400,
    'POST /auth/login': 400,
    'POST /auth/refresh': 401,
    'POST /auth/logout': 204,
    'POST /auth/reset-code': 400,
    'POST /auth/reset-password': 400,
    'POST /auth/social': 400,
    'GET /auth/social/start': 400,
    'GET /auth/social/callback': 400,
    'POST /auth/social/callback': 400,
};

/** Only the sample world has these; a real server answers nobody. */
export const SAMPLE_ROUTES = ['GET /auth/samples', 'POST /auth/samples'];

export const ROUTES = {
    'GET /me': [SIGNED_IN],
    'PATCH /me': [SIGNED_IN, sending({ displayName: 'Renamed' })],
    'DELETE /me': [SIGNED_IN],
    'PUT /me/password': [SIGNED_IN, sending({ currentPassword: PASSWORD, newPassword: PASSWORD })],
    'PUT /me/location': [SIGNED_IN, sending({ mode: 'gps', ...NAIROBI })],
    'PATCH /me/profile': [SIGNED_IN, sending({ bio: 'Changed' })],
    'PUT /me/expert-mode': [SIGNED_IN, sending({ on: true })],
    'GET /profiles/{id}': [NOT_BLOCKED, on('owner')],
    'PUT /me/services': [SIGNED_IN, sending({ items: [] })],
    'PUT /me/portfolio': [SIGNED_IN, sending({ items: [] })],
    'PUT /me/credentials': [SIGNED_IN, sending({ items: [] })],
    'GET /profiles/{id}/reviews': [NOT_BLOCKED, on('owner')],
    'POST /reviews': [OTHERS, ownerAs('revieweeId', { stars: 4 })],
    'PATCH /reviews/{id}': [OWNER, on('review', { stars: 1 })],
    'DELETE /reviews/{id}': [OWNER, on('review')],
    'GET /me/verification-requests': [SIGNED_IN],
    // The owner already has one under review.
    'POST /verification-requests': [
        [...OTHERS, 'blocked'],
        async (_, actor) => ({ body: { documentId: await photoOf(actor, 'verification') } }),
    ],
    'GET /places': [SIGNED_IN, () => ({ query: { q: 'Nairobi' } })],
    'GET /places/labels': [SIGNED_IN, inView],

    'GET /experts': [SIGNED_IN, inView],
    'GET /experts/list': [SIGNED_IN, inView],
    'GET /experts/facets': [SIGNED_IN, inView],
    'GET /experts/ways-out': [SIGNED_IN, inView],
    'GET /experts/{id}': [NOT_BLOCKED, on('owner')],
    'GET /boards/expertsGlobal': [SIGNED_IN],
    'GET /boards/expertsGlobal/facets': [SIGNED_IN],
    'GET /boards/expertsGlobal/ways-out': [SIGNED_IN],
    'GET /boards/jobsLocal': [SIGNED_IN],
    'GET /boards/jobsGlobal': [SIGNED_IN],
    'GET /boards/showcase': [SIGNED_IN],

    'POST /jobs': [SIGNED_IN, sending(JOB)],
    'GET /me/jobs': [SIGNED_IN],
    'GET /jobs/{id}': [NOT_BLOCKED, on('job')],
    'PATCH /jobs/{id}': [OWNER, on('job', { state: 'closed' })],
    'DELETE /jobs/{id}': [OWNER, on('job')],
    'POST /jobs/{id}/applications': [OTHERS, on('job', { note: 'Hire me.' })],
    'GET /jobs/{id}/applications': [OWNER, on('job')],
    'GET /me/applications': [SIGNED_IN],
    'GET /applications/{id}': [OWNER, on('application')],
    'PATCH /applications/{id}': [OWNER, on('application', { state: 'hired' })],

    'POST /showcase': [
        SIGNED_IN,
        async (_, actor) => ({ body: { ...ITEM, photoIds: [await photoOf(actor, 'showcase')] } }),
    ],
    'GET /me/showcase': [SIGNED_IN],
    'GET /showcase/{id}': [NOT_BLOCKED, on('item')],
    'PATCH /showcase/{id}': [OWNER, on('item', { title: 'Changed' })],
    'DELETE /showcase/{id}': [OWNER, on('item')],

    'POST /media': [
        SIGNED_IN,
        async () => {
            const body = new FormData();
            body.append('file', new Blob([await makePhoto()]), 'photo.jpg');
            return { query: { purpose: 'chat' }, body };
        },
    ],
    'GET /media/{id}': [OWNER, chatFile],
    'GET /media/{id}/details': [OWNER, chatFile],
    'GET /media/{id}/thumbnail': [OWNER, chatFile],

    'POST /statuses': [
        SIGNED_IN,
        async (_, actor) => ({ body: { mediaId: await photoOf(actor, 'status') } }),
    ],
    'GET /statuses': [NOT_BLOCKED, ({ owner }) => ({ query: { ownerId: owner.id } })],
    'GET /statuses/rings': [SIGNED_IN],
    'DELETE /statuses/{id}': [OWNER, on('status')],
    'POST /statuses/{id}/view': [NOT_BLOCKED, on('status')],
    'GET /statuses/{id}/views': [OWNER, on('status')],

    'POST /conversations': [OTHERS, ownerAs('userId')],
    'GET /conversations': [SIGNED_IN],
    'GET /conversations/{id}/messages': [OWNER, on('conversation')],

    'GET /notifications': [SIGNED_IN],
    'GET /notifications/unread': [SIGNED_IN],
    'PUT /notifications/read': [SIGNED_IN],
    'PUT /notifications/{id}/read': [OWNER, on('notification')],
    'PUT /me/notification-settings': [SIGNED_IN, sending({ muted: [] })],
    'POST /devices': [SIGNED_IN, sending({ token: 'token', platform: 'web' })],

    'GET /blocks': [SIGNED_IN],
    'PUT /blocks/{id}': [[...OTHERS, 'blocked'], on('owner')],
    'DELETE /blocks/{id}': [SIGNED_IN, on('owner')],
    'POST /reports': [
        [...OTHERS, 'blocked'],
        ownerAs('targetId', { targetType: 'profile', reason: 'spam' }),
    ],
    'GET /moderation/verification-requests': [MODERATOR],
    'PATCH /moderation/verification-requests/{id}': [
        MODERATOR,
        on('verification', { state: 'rejected', reason: 'Blurred' }),
    ],
    'GET /moderation/reports': [MODERATOR],
    'POST /moderation/reports/{id}/decisions': [MODERATOR, on('report', { action: 'dismiss' })],
};

const inChat =
    (fields) =>
    ({ conversation }) => ({ conversationId: conversation.id, ...fields });

export const EVENTS = {
    'map:watch': [SIGNED_IN, () => VIEW],
    'map:unwatch': [SIGNED_IN, () => ({})],
    'message:send': [OWNER, inChat({ clientId: randomUUID(), kind: 'text', body: 'Hello' })],
    'message:received': [OWNER, inChat({ seq: 1 })],
    'conversation:read': [OWNER, inChat({ seq: 1 })],
    'typing:start': [OWNER, inChat()],
    'typing:stop': [OWNER, inChat()],
};
