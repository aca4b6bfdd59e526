import fc from 'fast-check';
import { EMPTY_THREAD, rowsOf, withMessage, withNewest, withOlder } from './thread';

const PAGE = 3;

const down = (top, bottom) => Array.from({ length: top - bottom + 1 }, (_, at) => top - at);

function pageFrom(top) {
    const bottom = Math.max(1, top - PAGE + 1);
    return {
        items: down(top, bottom).map((seq) => ({ seq })),
        nextPage: bottom > 1 ? 'more' : null,
        conversation: { lastSeq: top, partner: {} },
    };
}

test('whatever is missed, late or repeated, nothing is acknowledged past a gap', () => {
    const step = fc.tuple(fc.constantFrom('miss', 'hear', 'sync', 'older'), fc.nat(4));
    const property = fc.property(fc.array(step, { maxLength: 60, size: 'max' }), (steps) => {
        let thread = EMPTY_THREAD;
        let last = 0;
        for (const [action, lag] of steps) {
            const oldest = thread.messages.at(-1)?.seq;
            if (action === 'miss') last += lag;
            if (action === 'hear')
                thread = withMessage(thread, { seq: Math.max(oldest ?? 1, ++last - lag) });
            if (action === 'sync') thread = withNewest(thread, pageFrom(Math.max(0, last - lag)));
            if (action === 'older' && thread.hasOlder)
                thread = withOlder(thread, pageFrom(oldest - 1), oldest);

            if (thread.syncedSeq === null) continue;
            const run = thread.messages
                .map(({ seq }) => seq)
                .filter((seq) => seq <= thread.syncedSeq);
            expect(run).toEqual(down(thread.syncedSeq, thread.hasOlder ? run.at(-1) : 1));
        }
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
});

test('time and ticks show where the sender, the minute or the state changes', () => {
    const sent = [
        ['me', '10:00:00'],
        ['me', '10:00:10'],
        ['me', '10:00:20'],
        ['you', '10:00:30'],
        ['you', '10:00:40'],
        ['you', '10:01:00'],
    ];
    const messages = sent
        .map(([senderId, time], at) => ({
            senderId,
            seq: at + 1,
            createdAt: `2030-01-01T${time}Z`,
        }))
        .reverse();
    const conversation = { partner: { deliveredSeq: 2, readSeq: 2 } };
    const rows = rowsOf({ ...EMPTY_THREAD, conversation, messages }, [], 'me');
    expect(rows.filter(({ endsRun }) => endsRun).map(({ seq }) => seq)).toEqual([6, 5, 3, 2]);
});
