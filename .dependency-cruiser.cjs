/** Packages with native code that only app/src/platform may import. */
const NATIVE_SERVICE_PACKAGES = [
  '@react-native-community/datetimepicker',
  '@sayem314/react-native-keep-awake',
  '@wuba/react-native-echarts',
  'react-native-haptic-feedback',
  'react-native-nitro-sqlite',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  'react-native-contacts',
  'react-native-file-access',
  'react-native-html-to-pdf',
  'react-native-keychain',
  'react-native-localize',
  'react-native-mail',
  'react-native-permissions',
  'react-native-share',
  'react-native-webview',
];

function forbidImport(name, from, to) {
  return { name, severity: 'error', from, to };
}

module.exports = {
  forbidden: [
    forbidImport('no-cycles', {}, { circular: true }),
    forbidImport(
      'core-is-pure',
      { path: '^core/src' },
      { pathNot: ['^core/src', '^node_modules/(@types/)?(dayjs|i18next|papaparse|uuid|zod)/'] },
    ),
    forbidImport(
      'source-imports-no-dev-or-test',
      { path: '^[^/]+/src' },
      { path: '^(app|core|server)/(dev|test)/' },
    ),
    forbidImport(
      'data-imports-only-core',
      { path: '^app/src/data' },
      { path: '^app/src', pathNot: '^app/src/(data/|services/SqlConnection)' },
    ),
    forbidImport('server-imports-only-core', { path: '^server/src' }, { path: '^app/(src|dev)' }),
    forbidImport(
      'sync-imports-no-react',
      { path: '^app/src/(api|sync)/' },
      { path: ['^app/src/(?!api/|data/|sync/)', '^node_modules/react(-native)?/'] },
    ),
    forbidImport(
      'ui-imports-no-feature-or-data',
      { path: '^app/src/ui' },
      { path: '^app/src', pathNot: '^app/src/(ui|services)/' },
    ),
    forbidImport(
      'only-screens-import-features',
      { path: '^app/src', pathNot: '^app/src/(features/|navigation/|App)' },
      { path: '^app/src/features' },
    ),
    forbidImport(
      'only-the-phone-entry-imports-platform',
      { pathNot: '^app/(index.js|src/platform/|test/)' },
      { path: '^app/src/platform' },
    ),
    forbidImport(
      'only-platform-imports-native-services',
      { pathNot: '^app/src/platform' },
      { path: `(^|node_modules/)(${NATIVE_SERVICE_PACKAGES.join('|')})(/|$)` },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^app/(android|ios|dev/dist)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
