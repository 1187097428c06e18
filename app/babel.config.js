const PRESET = 'module:@react-native/babel-preset';

module.exports = {
  presets: [PRESET],
  // zod needs the first plugin. The worklets plugin must be last.
  plugins: ['@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin'],
  env: {
    // As with Metro's inline requires, a module is loaded, and so transformed, at its first use.
    test: { presets: [[PRESET, { lazyImportExportTransform: () => true }]] },
  },
};
