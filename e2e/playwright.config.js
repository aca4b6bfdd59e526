import { defineConfig } from '@playwright/test';
import { findBrowser } from '../scripts/lib/browser.js';

export default defineConfig({
    testDir: 'tests',
    fullyParallel: true,
    forbidOnly: true,
    // A shared runner can stall a browser. A test that needed its retry is listed as flaky.
    retries: process.env.CI ? 1 : 0,
    workers: '50%',
    timeout: 180_000,
    expect: { timeout: 20_000 },
    reporter: 'list',
    use: {
        actionTimeout: 30_000,
        launchOptions: {
            executablePath: findBrowser(),
            args: [
                '--disable-quic',
                // The map needs WebGL and voice messages a microphone, also where there is neither.
                '--enable-unsafe-swiftshader',
                '--use-fake-device-for-media-stream',
            ],
        },
    },
});
