import type { Context } from './context';
import { recordSweep } from './health/sweep-status';
import { outreachSweepSteps } from './outreach/sweep';
import { reminderSweepSteps } from './reminders/sweep';
import { retentionSweepSteps } from './retention/sweep';
import { runEach } from './run-each';
import { safeguardingSweepSteps } from './safeguarding/sweep';
import { signupSweepSteps } from './signups/sweep';
import { callOffUnsafeTasks, completeTasks, warnIncompletePairs } from './tasks/sweep';

// Order matters after an outage: a task is called off before its signups could raise alerts or become
// no-shows, and alerts are raised before their signups are closed.
const STEPS = [
  callOffUnsafeTasks,
  ...safeguardingSweepSteps,
  ...signupSweepSteps,
  completeTasks,
  warnIncompletePairs,
  ...reminderSweepSteps,
  ...outreachSweepSteps,
  ...retentionSweepSteps,
];

/**
 * Applies everything that is due at `context.now`. Each step is idempotent and safe to run on several
 * servers at once. A failing step does not stop the later ones, but the sweep is then not recorded.
 */
export async function runSweep(context: Context): Promise<void> {
  await runEach(STEPS, (runStep) => runStep(context));
  await recordSweep(context);
}
