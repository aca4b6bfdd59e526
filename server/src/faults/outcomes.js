import assert from 'node:assert/strict';
import { STATUS_BY_CODE } from '@expert-market/domain/errors';
import { startServer } from '../testing/server.js';

const PROBLEM = /^[A-Z_]+(:-?[\d.e+]+)?$/;

export const isTaken = ({ status, answer, isDropped }) =>
    status ? status < 400 : !isDropped && !answer.code;

/** What is wrong with an outcome, if anything. A refusal must have a known code that blames the input. */
export function faultOf(outcome) {
    if (outcome.fault || isTaken(outcome) || outcome.isDropped) return outcome.fault;
    const { answer, status = STATUS_BY_CODE[answer.code] } = outcome;
    const isClear =
        status < 500 &&
        STATUS_BY_CODE[answer?.code] === status &&
        Object.values(answer.fields ?? {}).every((problem) => PROBLEM.test(problem));
    return isClear ? undefined : `${status} ${JSON.stringify(answer).slice(0, 200)}`;
}

/** A server whose `assertUnharmed()` also catches faults that no answer shows, as after a commit. */
export async function startWatchedServer(settings) {
    const logged = [];
    const logDestination = { write: (line) => logged.push(line) };
    const server = await startServer({ RATE_LIMIT_FACTOR: '1e6', ...settings }, { logDestination });
    await server.app.ready();
    return {
        ...server,
        async assertUnharmed(faults = []) {
            await server.ctx.changes.catchUp();
            const found = [...faults, ...logged.splice(0)];
            assert.ok(found.length === 0, found.join('\n'));
            assert.equal({}.isSpoilt, undefined);
        },
    };
}
