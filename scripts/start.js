// npm start: installs and builds whatever is missing, then serves.
import { buildWebIfStale } from './build-web.js';
import { installDependencies } from './lib/install.js';

installDependencies();
buildWebIfStale();

if (process.env.DATA_DIR || process.env.DATABASE_URL) {
    const { runCommand } = await import('../server/src/commands/failures.js');
    const { serveFromSettings } = await import('../server/src/commands/serve.js');
    await runCommand(async () => console.log(await serveFromSettings()));
} else {
    await import('./serve-samples.js');
}
