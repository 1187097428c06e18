import { defineConfig } from 'vitest/config';

// Screen tests (*.test.tsx) need React Native's Jest preset. Browser tests are *.spec.ts.
export default defineConfig({
  test: { include: ['**/*.test.ts'], testTimeout: 60_000, hookTimeout: 60_000 },
});
