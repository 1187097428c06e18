const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// Kysely's ES module build does not bundle, and tslib's makes ECharts crash at start-up.
const COMMONJS_MODULE_NAMES = ['kysely', 'tslib'];

function resolveRequest(context, moduleName, platform) {
  const isESMImport = context.isESMImport && !COMMONJS_MODULE_NAMES.includes(moduleName);
  return context.resolveRequest({ ...context, isESMImport }, moduleName, platform);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [path.resolve(__dirname, '..')],
  resolver: { resolveRequest },
});
