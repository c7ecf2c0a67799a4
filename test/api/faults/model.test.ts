// For a long run: MODEL_RUNS=1000 MODEL_SEED=$RANDOM npx vitest run test/api/faults/model
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { useTestServer } from '../../support/use-test-server';
import { REQUEST_COMMANDS, stepsArbitrary } from './model-commands';
import { runSteps } from './model-run';

const RUN_COUNT = Number(process.env.MODEL_RUNS ?? 12);
const SEED = Number(process.env.MODEL_SEED ?? 1);
const TIMEOUT_MS = RUN_COUNT * 20_000;

const app = useTestServer();

test('random concurrent commands never violate an invariant', { timeout: TIMEOUT_MS }, async () => {
  const acceptedNames = new Set();
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    for (const name of await runSteps(app, steps)) acceptedNames.add(name);
  });

  // A race does not repeat reliably, so shrinking a failure would take minutes and gain little.
  await fc.assert(property, { numRuns: RUN_COUNT, seed: SEED, unbiased: true, endOnFailure: true });

  // A command that the server always rejects would test nothing.
  expect(acceptedNames).toEqual(new Set([...Object.keys(REQUEST_COMMANDS), 'advanceClock']));
});
