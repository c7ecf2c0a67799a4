import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/bundles/*.test.ts'],
    // Each Metro process uses every core.
    fileParallelism: false,
    testTimeout: 120_000,
    // Exporting three platforms with an empty Metro cache takes minutes.
    hookTimeout: 900_000,
  },
});
