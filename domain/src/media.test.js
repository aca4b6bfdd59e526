import assert from 'node:assert/strict';
import { test } from 'node:test';
import { KINDS_BY_PURPOSE, MEGABYTE, checkMediaLimits, maxBytes } from './media.js';

const EDGES = [
    ['photo', 'bytes', 10 * MEGABYTE, 'PHOTO_TOO_LARGE'],
    ['document', 'bytes', 10 * MEGABYTE, 'DOCUMENT_TOO_LARGE'],
    ['video', 'bytes', 50 * MEGABYTE, 'VIDEO_TOO_LARGE'],
    ['audio', 'bytes', 20 * MEGABYTE, 'AUDIO_TOO_LARGE'],
    ['video', 'durationMs', 60_499, 'VIDEO_TOO_LONG'],
    ['audio', 'durationMs', 180_499, 'AUDIO_TOO_LONG'],
];

for (const [kind, measure, most, code] of EDGES) {
    test(`${code} starts just past ${most} ${measure}`, () => {
        checkMediaLimits({ kind, [measure]: most });
        assert.throws(() => checkMediaLimits({ kind, [measure]: most + 1 }), { code });
    });
}

test('each purpose lists its roomiest kind first, since that caps the upload stream', () => {
    for (const kinds of Object.values(KINDS_BY_PURPOSE)) {
        assert.equal(maxBytes(kinds[0]), Math.max(...kinds.map(maxBytes)));
    }
});
