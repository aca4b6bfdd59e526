module.exports = (api) => {
    const isWeb = api.caller((caller) => caller?.platform === 'web');
    return {
        // zustand's middleware uses import.meta, which a classic script cannot run.
        presets: [
            ['babel-preset-expo', { unstable_transformImportMeta: true, reanimated: !isWeb }],
        ],
        // A phone sends each worklet's source text to its UI thread. A browser has no use for it.
        plugins: isWeb ? [['react-native-worklets/plugin', { omitNativeOnlyData: true }]] : [],
    };
};
