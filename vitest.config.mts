import { defaultExclude, defineConfig } from 'vitest/config';

const SERVER_TESTS = ['server/**/*.test.ts', 'e2e/**/*.test.ts'];

// Screen tests (*.test.tsx) need React Native's Jest preset. Browser tests are *.spec.ts.
export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // Files share a worker's loaded modules, so a test must restore every global that it replaces.
    isolate: false,
    // The default leaves one core unused.
    maxWorkers: '100%',
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['**/*.test.ts'],
          exclude: [...defaultExclude, ...SERVER_TESTS],
        },
      },
      {
        extends: true,
        test: {
          name: 'server',
          include: SERVER_TESTS,
          globalSetup: 'server/test/support/checkPostgres.ts',
        },
      },
    ],
  },
});
