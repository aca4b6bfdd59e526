module.exports = (api) => {
    api.cache(true);
    // zustand's middleware uses import.meta, which a classic script cannot run.
    return { presets: [['babel-preset-expo', { unstable_transformImportMeta: true }]] };
};
