import { defineConfig } from 'vitest/config';
import { BaseSequencer, type TestSpecification } from 'vitest/node';

/**
 * Runs test files in the order of their paths. Without cached timings, Vitest starts the smallest files
 * last, and those include the slowest, which then run alone.
 */
class PathSequencer extends BaseSequencer {
  override sort(files: TestSpecification[]): Promise<TestSpecification[]> {
    return Promise.resolve(files.toSorted((first, second) => first.moduleId.localeCompare(second.moduleId)));
  }
}

export default defineConfig({
  test: {
    // A zone far from London exposes any dependence on the host's time zone.
    env: { TZ: 'Pacific/Auckland' },
    // Each worker holds a connection pool, and PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
    isolate: false,
    sequence: { sequencer: PathSequencer },
    // These only bound a failure. They are generous so that a loaded machine causes none.
    expect: { poll: { timeout: 30_000 } },
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      { extends: true, test: { name: 'unit', include: ['{core,app}/src/**/*.test.ts'] } },
      {
        extends: true,
        test: {
          name: 'api',
          include: ['test/api/**/*.test.ts'],
          globalSetup: 'test/support/global-setup.ts',
        },
      },
    ],
  },
});
