import type { EditableTask, TaskEdit, TaskFields } from '@volunteer/core/schemas/posting';
import { listEditIssues } from '@volunteer/core/tasks/edit-issues';
import { decideLaterFields } from '@volunteer/core/tasks/series-edit';
import { mergeTaskFields } from '@volunteer/core/tasks/task-fields';
import { listPublishingIssues } from '@volunteer/core/tasks/task-issues';
import type { ViewerContext } from '../context';
import { ApiError } from '../http/api-error';
import type { Area } from '../postcodes/geocoder';
import { assertNoIssues, createLaterTaskError } from './assertions';
import { listEditableTasks } from './editable-tasks';
import { locateTask } from './locate-task';
import type { TaskSelection } from './series';

/** The change to one task. It is computed before the transaction, which must not call the geocoder. */
export interface EditPlan {
  stored: EditableTask;
  next: TaskFields;
  publishes: boolean;
  /** Whether `includeLater` selected this task. */
  isLater: boolean;
  /** Set if the public area changes. */
  area?: Area;
}

export function assertEditable(
  task: Pick<EditableTask, 'status' | 'version'>,
  expectedVersion: number,
): void {
  if (task.status === 'cancelled') throw new ApiError('task_cancelled');
  if (task.status === 'done') throw new ApiError('task_ended');
  if (task.version !== expectedVersion) throw new ApiError('stale_version');
}

export function assertValidPlan({ now, locale }: ViewerContext, plan: EditPlan): void {
  const { stored, next, publishes, isLater } = plan;
  const issues = [
    ...listEditIssues(stored, next, now),
    ...(publishes ? listPublishingIssues(next, now) : []),
  ];
  if (isLater && issues[0]) throw createLaterTaskError(stored, issues[0], locale);
  assertNoIssues(issues);
}

/** Geocodes each distinct new location once. */
async function locatePlans({ geocoder }: ViewerContext, plans: EditPlan[]): Promise<EditPlan[]> {
  const getLocationKey = (fields: TaskFields) => JSON.stringify([fields.areaPostcode, fields.atHome]);
  const areasByKey = new Map<string, Area>();
  for (const { stored, next } of plans) {
    const key = getLocationKey(next);
    if (key !== getLocationKey(stored) && !areasByKey.has(key)) {
      areasByKey.set(key, await locateTask(geocoder, next));
    }
  }
  return plans.map((plan) => ({ ...plan, area: areasByKey.get(getLocationKey(plan.next)) }));
}

/** Returns a valid plan for each task of `selection`, earliest first. */
export async function planEdit(
  context: ViewerContext,
  selection: TaskSelection,
  { version, status, includeLater, ...changes }: TaskEdit,
): Promise<EditPlan[]> {
  const [stored, ...laterTasks] = await listEditableTasks(context, [selection.taskId, ...selection.laterIds]);
  if (stored?.id !== selection.taskId.toLowerCase()) throw new ApiError('conflict');
  assertEditable(stored, version);
  if (status === 'draft' && stored.status !== 'draft') throw new ApiError('already_published');

  const next = mergeTaskFields(stored, changes);
  const publishes = stored.status === 'draft' && status === 'open';
  const laterPlans = laterTasks.map((later) => {
    const decision = decideLaterFields(later, stored, next);
    if (!decision.ok) throw createLaterTaskError(later, decision, context.locale);
    return { stored: later, next: decision.fields, publishes, isLater: true };
  });

  const plans = [{ stored, next, publishes, isLater: false }, ...laterPlans];
  for (const plan of plans) assertValidPlan(context, plan);
  return locatePlans(context, plans);
}
