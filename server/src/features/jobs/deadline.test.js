import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { endOfDay } from './deadline.js';

test('a deadline day ends at the midnight of its zone', () => {
    assert.equal(endOfDay('2030-05-01', 'Africa/Nairobi'), '2030-05-01T21:00:00.000Z');
    assert.equal(endOfDay('2030-05-01', 'Asia/Kathmandu'), '2030-05-01T18:15:00.000Z');
    assert.equal(endOfDay('2030-05-01', 'Pacific/Kiritimati'), '2030-05-01T10:00:00.000Z');
    assert.equal(endOfDay('2030-05-01', 'Pacific/Pago_Pago'), '2030-05-02T11:00:00.000Z');
    // Santiago's clocks jumped from midnight to one o'clock that night.
    assert.equal(endOfDay('2024-09-07', 'America/Santiago'), '2024-09-08T04:00:00.000Z');
});

test('in every zone, the last instant of the day is still that day, and the next is not', () => {
    const days = fc
        .date({ min: new Date('2024-01-01'), max: new Date('2040-01-01'), noInvalidDate: true })
        .map((date) => date.toISOString().slice(0, 10));
    const zones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
    fc.assert(
        fc.property(days, zones, (day, timeZone) => {
            const dayAt = (time) => new Date(time).toLocaleDateString('en-CA', { timeZone });
            const end = Date.parse(endOfDay(day, timeZone));
            assert.equal(dayAt(end - 1), day);
            assert.ok(dayAt(end) > day);
        }),
        { seed: 1, numRuns: 500 },
    );
});
