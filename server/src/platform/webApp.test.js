import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { assertRefused, startServer } from '../testing/server.js';

const PAGE_TEMPLATE = path.resolve(import.meta.dirname, '../../../mobile/public');
const withWebApp = await startServer({ WEB_DIR: PAGE_TEMPLATE });
const withoutWebApp = await startServer({ WEB_DIR: import.meta.dirname });

test('answers and refusals alike tell a browser not to run, frame or guess at them', async () => {
    for (const { visitor } of [withWebApp, withoutWebApp]) {
        for (const route of ['/health', '/me', '/nothing', '/']) {
            const { headers } = await visitor.send('GET', route);
            assert.equal(
                headers.get('content-security-policy'),
                "default-src 'none';frame-ancestors 'none'",
            );
            assert.equal(headers.get('x-content-type-options'), 'nosniff');
            assert.equal(headers.get('cross-origin-resource-policy'), 'same-origin');
        }
    }
});

test('an unknown address is a screen, unless it is under the API or the assets', async () => {
    const screen = await fetch(`${withWebApp.address}/people/someone`);
    assert.match(await screen.text(), /<!doctype html>/i);
    assert.equal((await fetch(`${withWebApp.address}/assets/nothing.png`)).status, 404);
    await assertRefused(withWebApp.visitor.get('/nothing'), 'NOT_FOUND');
    await assertRefused(withWebApp.visitor.post('/nothing'), 'NOT_FOUND');
});
