import { BaseSequencer, type TestSpecification } from 'vitest/node';

/**
 * Runs test files in the order of their paths. Without cached timings, Vitest starts the smallest files
 * last, and those include the slowest, which then run alone.
 */
export class PathSequencer extends BaseSequencer {
  override sort(files: TestSpecification[]): Promise<TestSpecification[]> {
    return Promise.resolve(files.toSorted((first, second) => first.moduleId.localeCompare(second.moduleId)));
  }
}
