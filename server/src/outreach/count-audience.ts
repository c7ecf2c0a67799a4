import { randomUUID } from 'node:crypto';
import type { AudienceInput } from '@volunteer/core/schemas/outreach';
import { normalizeTaskFields } from '@volunteer/core/tasks/task-fields';
import type { ViewerContext } from '../context';
import { locateTask } from '../posting/locate-task';
import { toTaskValues } from '../posting/task-values';
import { listAudienceIds } from './audience';

/** Counts who could help with an unsaved task. It ignores the daily limit, which says nothing about the time. */
export async function countAudience(context: ViewerContext, input: AudienceInput) {
  const fields = normalizeTaskFields({ ...input, title: '' });
  const audienceIds = await listAudienceIds(context, {
    ...toTaskValues(fields),
    ...(await locateTask(context, fields)),
    id: randomUUID(),
    organiserId: context.viewer.id,
    status: 'open',
    needsLead: false,
    placesLeft: fields.capacity,
    itemsRemaining: fields.capacity === 0 ? 1 : 0,
  });
  return { audienceCount: audienceIds.length };
}
