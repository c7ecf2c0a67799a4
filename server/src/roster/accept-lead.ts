import type { Roster } from '@volunteer/core/schemas/roster';
import type { ViewerContext } from '../context';
import { ApiError } from '../http/api-error';
import { withSelectionLock } from '../posting/series';
import { warnOfUncheckedLeads } from '../safeguarding/warn-unchecked-lead';
import { setLead } from '../tasks/lead';
import { assertActiveOrganiser } from './active-organisers';
import { getRoster } from './get-roster';

/** Makes the viewer the lead of those of the selected children's tasks that have none. */
export async function acceptLead(
  context: ViewerContext,
  taskId: string,
  includeLater?: boolean,
): Promise<Roster> {
  const leadId = context.viewer.id;

  await withSelectionLock(context, { taskId, includeLater }, async (tx, selectedTasks) => {
    const tasks = selectedTasks.filter((task) => task.needsLead);
    if (tasks.length === 0) {
      const isRetry = selectedTasks.some((task) => task.leadId === leadId);
      if (isRetry) return;
      throw new ApiError('lead_not_needed');
    }
    await assertActiveOrganiser(tx, leadId);

    await warnOfUncheckedLeads(tx, await setLead(tx, tasks, leadId));
  });
  return getRoster(context, taskId);
}
