// Settings are read when the app is built: see docs/phone-builds.md.
const permissionTexts = require('./locales/permissions.json');

const IDENTIFIER = process.env.APP_IDENTIFIER || 'org.expertmarket.app';
const BUILD_NUMBER = process.env.APP_BUILD_NUMBER || '1';
const mapsKey = process.env.GOOGLE_MAPS_ANDROID_KEY;
const sentryDsn = process.env.APP_SENTRY_DSN || undefined;

const inEachLanguage = Object.entries(permissionTexts).map(([language, ios]) => [
    language,
    { ios },
]);

// This plugin only uploads source maps, and fails a build that has no Sentry project to take them.
const sourceMapUpload = process.env.SENTRY_PROJECT ? ['@sentry/react-native/expo'] : [];

module.exports = {
    name: 'Expert Market',
    slug: 'expert-market',
    scheme: 'expertmarket',
    version: require('./package.json').version,
    orientation: 'portrait',
    userInterfaceStyle: 'light',
    icon: './assets/icon.png',
    locales: Object.fromEntries(inEachLanguage),
    ios: {
        bundleIdentifier: IDENTIFIER,
        buildNumber: BUILD_NUMBER,
        supportsTablet: true,
        infoPlist: { ...permissionTexts.en },
    },
    android: {
        package: IDENTIFIER,
        versionCode: Number(BUILD_NUMBER),
        adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#0069EC' },
        // The cache and the outbox hold private messages, which must not reach a cloud backup.
        allowBackup: false,
        // Expo's project template asks for these, and the app uses neither.
        blockedPermissions: [
            'android.permission.SYSTEM_ALERT_WINDOW',
            'android.permission.VIBRATE',
        ],
    },
    web: { output: 'single', favicon: './assets/favicon.png', themeColor: '#0C1424' },
    plugins: [
        'expo-router',
        'expo-image-picker',
        'expo-video',
        'expo-web-browser',
        '@react-native-community/datetimepicker',
        ['expo-audio', { enableBackgroundPlayback: false, enableBackgroundRecording: false }],
        ['expo-secure-store', { faceIDPermission: false }],
        ['expo-localization', { supportedLocales: Object.keys(permissionTexts) }],
        [
            'expo-location',
            { locationAlwaysPermission: false, locationAlwaysAndWhenInUsePermission: false },
        ],
        [
            'expo-splash-screen',
            { image: './assets/logo.png', imageWidth: 120, backgroundColor: '#0C1424' },
        ],
        ['react-native-maps', { androidGoogleMapsApiKey: mapsKey }],
        ...sourceMapUpload,
    ],
    experiments: { reactCompiler: true },
    extra: { hasAndroidMapsKey: Boolean(mapsKey), sentryDsn },
};
