// 200 a second, since each app then fetches all that it shows.
const SOCKETS_PER_STEP = 20;
const STEP_MS = 100;

/**
 * Gives the function to call when events may have been lost. It closes the link under every socket
 * of this server. Each app then reconnects and catches up, as after any gap in its network.
 */
export function createReconnections(io) {
    const behind = new Set();
    let timer;

    function step() {
        let closed = 0;
        for (const socket of behind) {
            behind.delete(socket);
            if (!socket.connected) continue;
            socket.conn.close();
            if (++closed === SOCKETS_PER_STEP) break;
        }
        timer = behind.size > 0 ? setTimeout(step, STEP_MS).unref() : undefined;
    }

    return () => {
        io.sockets.sockets.forEach((socket) => behind.add(socket));
        if (!timer) step();
    };
}
