module.exports = (api) => {
  api.cache(true);
  // zustand's ES modules read import.meta, which neither Hermes nor a classic script has.
  return { presets: [['babel-preset-expo', { unstable_transformImportMeta: true }]] };
};
