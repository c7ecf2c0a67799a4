import type { TaskInput } from '@volunteer/core/schemas/posting';
import type { Task } from '@volunteer/core/schemas/tasks';
import { getJoinDeadline } from '@volunteer/core/signups/decide-join';
import { getTaskMasks } from '@volunteer/core/tasks/availability';
import { applyForcedFlags } from '@volunteer/core/tasks/flags';
import type { ViewerContext } from '../context';
import { withTransaction } from '../db/transactions';
import { ApiError } from '../http/api-error';
import { getTask } from '../tasks/get-task';

export async function createTask(context: ViewerContext, input: TaskInput): Promise<Task> {
  const { geocoder, viewer, now } = context;
  const flags = applyForcedFlags(input);
  const area = await (flags.atHome
    ? geocoder.locateSector(input.areaPostcode)
    : geocoder.locatePostcode(input.areaPostcode));
  if (!area) throw new ApiError('postcode_not_found', { field: 'areaPostcode' });

  const {
    title,
    titleTranslations,
    description,
    descriptionTranslations,
    category,
    startsAt,
    endsAt,
    capacity,
    dropOff,
  } = input;
  const flexible = input.flexible ?? false;
  const schedule = {
    ...flags,
    startsAt,
    endsAt,
    capacity,
    flexible,
    minMinutes: flexible ? (input.minMinutes ?? 60) : null,
  };

  const taskId = await withTransaction(context, async (tx) => {
    const { id } = await tx.db
      .insertInto('tasks')
      .values({
        ...area,
        ...schedule,
        ...getTaskMasks(schedule),
        title,
        titleTranslations,
        description,
        descriptionTranslations,
        category,
        dropOff,
        languages: input.languages ?? [],
        status: input.status ?? 'open',
        joinDeadlineAt: getJoinDeadline(schedule),
        organiserId: viewer.id,
        leadId: flags.children ? viewer.id : null,
        createdAt: now,
        updatedAt: now,
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    await tx.db
      .insertInto('taskPrivate')
      .values({
        taskId: id,
        postcode: input.areaPostcode,
        address: input.addressPrivate,
        recipientName: input.recipientNamePrivate,
        recipientPhone: input.recipientPhonePrivate,
        visitNotes: input.visitNotesPrivate,
        organiserContact: input.organiserContactPrivate,
      })
      .execute();
    if (input.items?.length) {
      await tx.db
        .insertInto('itemNeeds')
        .values(input.items.map((item, position) => ({ ...item, position, taskId: id })))
        .execute();
    }
    tx.changedTaskIds.add(id);
    return id;
  });
  return getTask(context, taskId);
}
