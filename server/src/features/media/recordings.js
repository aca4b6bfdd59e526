import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { Refusal, STATUS_BY_CODE } from '@expert-market/domain/errors';

const WORKER = new URL('./recordingWorker.js', import.meta.url);
const TIME_LIMIT_MS = 60_000;
const OPTIONS = {
    resourceLimits: { maxOldGenerationSizeMb: 256 },
    execArgv: [],
    // The parser's remarks on a damaged file are kept out of the server's log.
    stdout: true,
    stderr: true,
};

// Each holds a file in memory, so only two run at once.
const queues = [Promise.resolve(), Promise.resolve()];

async function repackInWorker(workerData) {
    const worker = new Worker(WORKER, { ...OPTIONS, workerData });
    try {
        const signal = AbortSignal.timeout(TIME_LIMIT_MS);
        const [description] = await once(worker, 'message', { signal });
        return description;
    } catch (error) {
        if (error.syscall) throw error;
        throw new Refusal(error.code in STATUS_BY_CODE ? error.code : 'DAMAGED_FILE');
    } finally {
        await worker.terminate();
    }
}

/** Video and audio. A worker parses them, so that no malformed file can stall the server. */
export async function prepareRecording(upload, bytes) {
    const file = `${upload}.repacked`;
    const turn = queues.shift().then(() => repackInWorker({ upload, bytes, file }));
    queues.push(turn.catch(() => {}));
    return { file, ...(await turn) };
}
