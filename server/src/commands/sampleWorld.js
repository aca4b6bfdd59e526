import { randomBytes } from 'node:crypto';
import path from 'node:path';
import { fillSampleWorld } from '../features/samples/index.js';
import { readConfig } from '../platform/config.js';
import { serve } from './serve.js';

const DEFAULT_FOLDER = path.resolve(import.meta.dirname, '../../../.sample-world');
const PLAIN_SETTINGS = ['HOST', 'PORT', 'WEB_DIR', 'MAP_STYLE_URL', 'RATE_LIMIT_FACTOR'];

/** Serves the sample world from a folder of its own. `sampleKey` opens its one-tap accounts. */
export async function serveSampleWorld(env) {
    // Nothing that names a real database, Redis or bucket is passed on.
    const config = readConfig({
        ...Object.fromEntries(PLAIN_SETTINGS.map((name) => [name, env[name]])),
        DATA_DIR: env.SAMPLE_DIR || DEFAULT_FOLDER,
        LOG_LEVEL: env.LOG_LEVEL || 'warn',
    });
    const sampleKey = randomBytes(24).toString('base64url');
    const served = await serve({ ...config, sampleKey }, (ctx) =>
        fillSampleWorld(ctx, (part) => console.log(`Adding sample ${part}…`)),
    );
    return { ...served, sampleKey };
}
