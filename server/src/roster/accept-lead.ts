import type { Roster } from '@volunteer/core/schemas/roster';
import type { ViewerContext } from '../context';
import { withTaskLock } from '../db/transactions';
import { ApiError } from '../http/api-error';
import { warnOfUncheckedLeads } from '../safeguarding/warn-unchecked-lead';
import { setLead } from '../tasks/lead';
import { assertActiveOrganiser } from './active-organisers';
import { getRoster } from './get-roster';

/** Makes the viewer the lead of a children's task that has none. */
export async function acceptLead(context: ViewerContext, taskId: string): Promise<Roster> {
  const leadId = context.viewer.id;

  await withTaskLock(context, taskId, async (tx, task) => {
    if (task.leadId === leadId) return;
    if (!task.needsLead) throw new ApiError('lead_not_needed');
    await assertActiveOrganiser(tx, leadId);

    await warnOfUncheckedLeads(tx, await setLead(tx, [task], leadId));
  });
  return getRoster(context, taskId);
}
