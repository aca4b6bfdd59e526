import { once } from 'node:events';
import { connect, createServer } from 'node:net';

const LOOPBACK = '127.0.0.1';

/**
 * A network path on loopback that a test can break. Each connection goes to the first port of
 * `ports()` that accepts it, so with several it is also a load balancer.
 */
export async function openLink(ports) {
    const sockets = new Set();
    let state = 'whole';
    let fatalText;

    function track(socket) {
        sockets.add(socket.setNoDelay());
        return socket.on('error', () => {}).on('close', () => sockets.delete(socket));
    }

    async function reach([port, ...others]) {
        if (!port) return undefined;
        const far = track(connect(port, LOOPBACK));
        return once(far, 'connect').then(
            () => far,
            () => reach(others),
        );
    }

    const server = createServer(async (near) => {
        track(near);
        const far = state !== 'cut' && (await reach(ports()));
        if (!far || near.destroyed) return [near, far].forEach((end) => end && end.destroy());
        let isDoomed = false;
        let losesAnswer = false;
        near.on('data', (bytes) => {
            if (state === 'silent') return;
            if (fatalText && bytes.includes(fatalText)) [isDoomed, fatalText] = [true, null];
            losesAnswer = isDoomed && bytes.includes('commit');
            far.write(bytes);
        });
        far.on('data', (bytes) => {
            if (losesAnswer) near.destroy();
            else if (state !== 'silent') near.write(bytes);
        });
        near.on('close', () => state !== 'silent' && far.end());
        far.on('close', () => state !== 'silent' && near.end());
    });
    await once(server.listen(0, LOOPBACK), 'listening');

    function dropAll(nextState) {
        state = nextState;
        sockets.forEach((socket) => socket.destroy());
    }

    return {
        port: server.address().port,
        /** Closes every connection, and each new one. */
        cut: () => dropAll('cut'),
        /** Nothing passes and nothing closes, as when a machine loses power. */
        silence: () => void (state = 'silent'),
        mend: () => dropAll('whole'),
        /** The next transaction that holds `text` commits, but its connection breaks before the answer. */
        loseCommitOf: (text) => void (fatalText = text),
        close() {
            dropAll('cut');
            server.close();
        },
    };
}
