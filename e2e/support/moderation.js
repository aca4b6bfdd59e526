import { operate } from '../../server/src/testing/serverProcess.js';

export async function addModerator(server) {
    const moderator = await server.signUp({ name: 'Zawadi' });
    await operate(server.env, 'moderator', 'add', moderator.email);
    return moderator;
}

export const openModeration = async (server, open) =>
    open(await addModerator(server), { path: '/moderation' });
