/** These packages ship ES modules or JSX. */
const TRANSFORMED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  '@wuba',
  'echarts',
  'zrender',
  'lucide-react-native',
  'uuid',
];

function createProject(platform) {
  return {
    displayName: platform,
    rootDir: __dirname,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    resolver: 'react-native-reanimated/jest/resolver',
    testMatch: ['<rootDir>/test/**/*.test.tsx'],
    transform: {
      '\\.(js|mjs|ts|tsx)$': ['babel-jest', { configFile: require.resolve('./babel.config.js') }],
    },
    transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpJest.ts'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The default reserves one core for the main process, which leaves one worker on two cores.
  maxWorkers: '100%',
  // With a cold cache, the first test of a project also transforms the modules that it loads.
  testTimeout: 300_000,
};
