// npm run check:phone: the generated native configuration and both bundles. Needs no platform SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { LANGUAGES } from '../domain/src/languages.js';
import { EXPO_ENV } from './build-web.js';
import { installDependencies } from './lib/install.js';
import { ROOT, run } from './lib/run.js';

const MOBILE = path.join(ROOT, 'mobile');
const SETTINGS = {
    APP_IDENTIFIER: 'org.example.check',
    APP_BUILD_NUMBER: '42',
    APP_SENTRY_DSN: 'https://key@sentry.example.org/1',
    GOOGLE_MAPS_ANDROID_KEY: 'example-maps-key',
    EXPO_PUBLIC_API_URL: 'https://market.example.org',
};
const IOS_PERMISSIONS = ['Camera', 'LocationWhenInUse', 'Microphone', 'PhotoLibrary'].map(
    (name) => `NS${name}UsageDescription`,
);
// The picker's own manifest adds CAMERA. It needs the storage pair up to Android 12 only.
const ANDROID_PERMISSIONS = [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'WRITE_EXTERNAL_STORAGE',
];

const scratch = mkdtempSync(path.join(tmpdir(), 'expert-market-phone-'));
process.on('exit', () => rmSync(scratch, { recursive: true, force: true }));
// Metro caches in TMPDIR, and these example settings must never reach a real build from there.
const env = { ...EXPO_ENV, ...SETTINGS, TMPDIR: scratch };

function checkIos({ ios, locales, scheme }, { infoPlist }) {
    assert.equal(ios.bundleIdentifier, SETTINGS.APP_IDENTIFIER);
    assert.equal(ios.buildNumber, SETTINGS.APP_BUILD_NUMBER);
    assert.ok(infoPlist.CFBundleURLTypes.some((type) => type.CFBundleURLSchemes.includes(scheme)));
    assert.deepEqual(infoPlist.CFBundleLocalizations, LANGUAGES);
    assert.equal(infoPlist.UIBackgroundModes, undefined);
    // The development launcher adds the local network, and removes it from a release build.
    const asked = Object.keys(infoPlist).filter((key) =>
        /(?<!LocalNetwork)UsageDescription$/.test(key),
    );
    assert.deepEqual(asked.sort(), IOS_PERMISSIONS);
    for (const key of IOS_PERMISSIONS) {
        assert.equal(infoPlist[key], locales.en.ios[key]);
        const texts = LANGUAGES.map((language) => locales[language].ios[key]).filter(Boolean);
        assert.equal(new Set(texts).size, LANGUAGES.length, `${key} needs a text in each language`);
    }
}

function checkAndroid({ android }, { manifest: { manifest } }) {
    assert.equal(android.package, SETTINGS.APP_IDENTIFIER);
    assert.equal(android.versionCode, Number(SETTINGS.APP_BUILD_NUMBER));
    const asked = manifest['uses-permission']
        .filter(({ $ }) => $['tools:node'] !== 'remove')
        .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
    assert.deepEqual(asked.sort(), ANDROID_PERMISSIONS);
    const [application] = manifest.application;
    const mapsKey = application['meta-data'].find(({ $ }) =>
        $['android:name'].endsWith('geo.API_KEY'),
    );
    assert.equal(mapsKey.$['android:value'], SETTINGS.GOOGLE_MAPS_ANDROID_KEY);
    assert.equal(application.$['android:allowBackup'], 'false');
}

function checkConfiguration() {
    const json = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
        cwd: MOBILE,
        env: { ...process.env, ...env },
    });
    const { _internal, ...config } = JSON.parse(json);
    assert.equal(config.extra.sentryDsn, SETTINGS.APP_SENTRY_DSN);
    assert.equal(config.extra.hasAndroidMapsKey, true);
    checkIos(config, _internal.modResults.ios);
    checkAndroid(config, _internal.modResults.android);
    for (const picture of JSON.stringify(config).match(/\.\/assets\/[^"]+/g)) {
        assert.ok(existsSync(path.join(MOBILE, picture)), `${picture} is missing`);
    }
}

function checkBundles() {
    const output = path.join(scratch, 'bundles');
    const platforms = ['ios', 'android'];
    const args = ['expo', 'export', '--output-dir', output];
    args.push(...platforms.flatMap((platform) => ['--platform', platform]));
    // On Linux the Hermes compiler comes for x64 only.
    if (process.platform === 'linux' && process.arch !== 'x64') args.push('--no-bytecode');
    run('npx', args, { folder: 'mobile', env });

    const { fileMetadata } = JSON.parse(readFileSync(path.join(output, 'metadata.json')));
    for (const platform of platforms) {
        const bundle = readFileSync(path.join(output, fileMetadata[platform].bundle));
        const address = SETTINGS.EXPO_PUBLIC_API_URL;
        assert.ok(bundle.includes(address), `The ${platform} bundle ignores EXPO_PUBLIC_API_URL`);
    }
}

installDependencies();
checkConfiguration();
checkBundles();
console.log('The phone configuration and the ios and android bundles are in order.');
