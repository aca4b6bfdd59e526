import { Refusal } from '@expert-market/domain/errors';
import { io } from 'socket.io-client';
import { accessToken } from './auth';
import { API_ORIGIN } from './origin';
import { reachability } from './reachability';

const ACKNOWLEDGEMENT_MS = 15_000;
const RETRY_MS = 3000;

let isWanted = false;
let retry;
let presentedToken = null;
let refusedToken = null;

export const socket = io(API_ORIGIN, {
    autoConnect: false,
    transports: ['websocket', 'polling'],
    tryAllTransports: true,
    async auth(present) {
        presentedToken = await accessToken(refusedToken).catch(() => null);
        present({ token: presentedToken });
    },
});

// Socket.IO retries a lost link by itself, but not a refusal or a drop by the server.
function retryAfter(delay) {
    clearTimeout(retry);
    if (isWanted && !socket.active) retry = setTimeout(() => socket.connect(), delay);
}

socket.on('connect', () => reachability.setState({ isLive: true, serverAnswers: true }));

socket.on('disconnect', () => {
    reachability.setState({ isLive: false });
    retryAfter(0);
});

socket.on('connect_error', (error) => {
    if (socket.active) reachability.setState({ serverAnswers: false });
    const needsNewToken = error.data?.code === 'UNAUTHORIZED' && presentedToken !== null;
    const isFirstRefusal = needsNewToken && refusedToken !== presentedToken;
    if (needsNewToken) refusedToken = presentedToken;
    retryAfter(isFirstRefusal ? 0 : RETRY_MS);
});

export function openSocket() {
    isWanted = true;
    socket.connect();
}

export function closeSocket() {
    isWanted = false;
    clearTimeout(retry);
    socket.disconnect();
}

/** Skips the wait between attempts, for when the network or the app has just come back. */
export function reconnectNow() {
    if (!isWanted || socket.connected) return;
    closeSocket();
    openSocket();
}

/** Drops a link that is known to be dead, rather than waiting for its heartbeat to fail. */
export const dropLink = () => socket.io.engine?.close();

/** Sends an event and gives its acknowledgement. Fails like an HTTP call, and never buffers. */
export async function ask(name, payload) {
    if (!socket.connected) throw new Refusal('OFFLINE');
    const answer = await socket
        .timeout(ACKNOWLEDGEMENT_MS)
        .emitWithAck(name, payload)
        .catch(() => ({ code: 'OFFLINE' }));
    if (answer.code) throw new Refusal(answer.code, answer.fields);
    return answer;
}

/** Gives the function that stops listening. */
export function listen(name, listener) {
    socket.on(name, listener);
    return () => socket.off(name, listener);
}
