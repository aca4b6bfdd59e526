import { defineConfig } from '@playwright/test';
import which from 'which';

const BROWSERS = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const onPath = BROWSERS.map((name) => which.sync(name, { nothrow: true })).find(Boolean);

export default defineConfig({
    testDir: 'tests',
    fullyParallel: true,
    forbidOnly: true,
    workers: '50%',
    timeout: 180_000,
    expect: { timeout: 20_000 },
    reporter: 'list',
    use: {
        actionTimeout: 30_000,
        launchOptions: {
            executablePath: process.env.CHROME_PATH ?? onPath,
            args: [
                '--disable-quic',
                // The map needs WebGL and voice messages a microphone, also where there is neither.
                '--enable-unsafe-swiftshader',
                '--use-fake-device-for-media-stream',
            ],
        },
    },
});
