const IDENTIFIER = process.env.APP_IDENTIFIER ?? 'org.expertmarket.app';
const mapsKey = process.env.GOOGLE_MAPS_ANDROID_KEY;

module.exports = {
    name: 'Expert Market',
    slug: 'expert-market',
    scheme: 'expertmarket',
    version: require('./package.json').version,
    orientation: 'portrait',
    userInterfaceStyle: 'light',
    icon: './assets/icon.png',
    ios: { bundleIdentifier: IDENTIFIER, supportsTablet: true },
    android: {
        package: IDENTIFIER,
        adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#0069EC' },
    },
    web: { output: 'single', favicon: './assets/favicon.png', themeColor: '#0C1424' },
    plugins: [
        'expo-router',
        'expo-secure-store',
        'expo-localization',
        'expo-location',
        [
            'expo-splash-screen',
            { image: './assets/logo.png', imageWidth: 120, backgroundColor: '#0C1424' },
        ],
        ['react-native-maps', { androidGoogleMapsApiKey: mapsKey }],
    ],
    experiments: { reactCompiler: true },
    extra: { hasAndroidMapsKey: Boolean(mapsKey) },
};
