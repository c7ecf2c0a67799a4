import type { Services } from '@volunteer/server/context';
import { createJobContext } from '@volunteer/server/services';
import { runSweep } from '@volunteer/server/sweep';

/** Runs the sweep, and resolves once every pending notice has been delivered. */
export async function runDueWork(services: Services): Promise<void> {
  await runSweep(createJobContext(services));
}
