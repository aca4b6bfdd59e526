import { canInstallSystemPackages, findOrInstall } from './install.js';
import { findProgram, run } from './run.js';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

/** Undefined where there is none, and Playwright then uses a browser of its own. */
export const findBrowser = () => process.env.CHROME_PATH || findProgram(NAMES);

export function installBrowser() {
    if (findBrowser()) return;
    if (canInstallSystemPackages()) findOrInstall('chromium', findBrowser);
    else run('npx', ['playwright', 'install', 'chromium'], { folder: 'e2e' });
}
