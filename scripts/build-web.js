import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';

const ROOT = path.resolve(import.meta.dirname, '..');
const MOBILE = path.join(ROOT, 'mobile');
const DIST = path.join(MOBILE, 'dist');
const STAMP = path.join(DIST, '.sources');
const NOT_SOURCE = /^(\.|node_modules$|dist$|android$|ios$|testing$)|\.test\.js$/;
const MAP_AND_FONTS = /\/webMap-\w+\.js$|\.ttf$/;

/** Keeps the Expo command from calling out or opening a debugger. */
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

const filesUnder = (folder) =>
    readdirSync(folder, { withFileTypes: true })
        .filter(({ name }) => !NOT_SOURCE.test(name))
        .flatMap((entry) => {
            const file = path.join(folder, entry.name);
            return entry.isDirectory() ? filesUnder(file) : [file];
        });

function hashSources() {
    const hash = createHash('sha256');
    const files = [MOBILE, path.join(ROOT, 'domain')].flatMap(filesUnder);
    for (const file of [...files, path.join(ROOT, 'package-lock.json')]) {
        hash.update(path.relative(ROOT, file)).update(readFileSync(file));
    }
    return hash.digest('hex');
}

function compress(file) {
    const bytes = readFileSync(file);
    const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
    writeFileSync(`${file}.br`, brotliCompressSync(bytes, { params }));
    writeFileSync(`${file}.gz`, gzipSync(bytes, { level: constants.Z_BEST_COMPRESSION }));
}

/** Tells the service worker which release it belongs to, and which files the page cannot open without. */
function describeRelease(id) {
    const page = readFileSync(path.join(DIST, 'index.html'));
    const files = readdirSync(DIST, { recursive: true }).map(
        (file) => `/${file.replaceAll(path.sep, '/')}`,
    );
    const release = {
        id,
        pageIntegrity: `sha256-${createHash('sha256').update(page).digest('base64')}`,
        essentials: files.filter((file) => page.includes(`"${file}"`) || MAP_AND_FONTS.test(file)),
    };
    const worker = path.join(DIST, 'service-worker.js');
    writeFileSync(worker, `const RELEASE = ${JSON.stringify(release)};\n${readFileSync(worker)}`);
}

export function buildWebIfStale() {
    const sources = hashSources();
    if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === sources) return;
    console.log('Building the web app. The first build takes a few minutes.');
    execFileSync('npx', ['expo', 'export', '--platform', 'web'], {
        cwd: MOBILE,
        env: { ...process.env, ...EXPO_ENV },
        stdio: 'inherit',
    });
    describeRelease(sources);
    filesUnder(DIST)
        .filter((file) => /\.(js|css|html|ttf|\w*json)$/.test(file))
        .forEach(compress);
    writeFileSync(STAMP, sources);
}

if (process.argv[1] === import.meta.filename) buildWebIfStale();
