const onPlatform = (platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.js'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/testing/setup.js'],
    transformIgnorePatterns: [
        '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|@sentry|@gorhom))',
        '/node_modules/react-native-reanimated/plugin/',
    ],
});

module.exports = { projects: ['ios', 'android'].map(onPlatform), testTimeout: 60_000 };
