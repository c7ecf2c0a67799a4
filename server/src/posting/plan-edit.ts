import { translateError, type Rejection } from '@volunteer/core/errors';
import type { Locale } from '@volunteer/core/locales';
import { getTranslator } from '@volunteer/core/messages/all-translators';
import type { TaskEdit, TaskFields } from '@volunteer/core/schemas/posting';
import { listEditIssues } from '@volunteer/core/tasks/edit-issues';
import { decideLaterFields } from '@volunteer/core/tasks/series-edit';
import { hasSameFields, mergeTaskFields } from '@volunteer/core/tasks/task-fields';
import { listPublishingIssues, type TaskIssue } from '@volunteer/core/tasks/task-issues';
import { formatDay } from '@volunteer/core/time/format';
import type { Instant } from '@volunteer/core/time/instant';
import { getLondonDay } from '@volunteer/core/time/london';
import type { ViewerContext } from '../context';
import { ApiError } from '../http/api-error';
import type { Area } from '../postcodes/geocoder';
import { assertNoIssues } from './assert-no-issues';
import { listEditableTasks, type StoredTask } from './editable-tasks';
import { locateTask } from './locate-task';

/** The change to one task. */
export interface EditPlan {
  stored: StoredTask;
  next: TaskFields;
  publishes: boolean;
  /** Set if the public area changes. */
  area?: Area;
}

function hasChanges({ stored, next, publishes }: EditPlan): boolean {
  return publishes || !hasSameFields(stored, next);
}

function listPlanIssues({ stored, next, publishes }: EditPlan, now: Instant): TaskIssue[] {
  return [...listEditIssues(stored, next, now), ...(publishes ? listPublishingIssues(next, now) : [])];
}

/** The later task is not on the organiser's screen, so the error names its day instead of a field. */
function createLaterTaskError(task: StoredTask, rejection: Rejection, locale: Locale): ApiError {
  const day = formatDay(getLondonDay(task.startsAt), locale);
  const reason = translateError(getTranslator(locale), rejection);
  return new ApiError('later_task_invalid', { params: { day, reason } });
}

/** Applies the change in `plan` to a `later` task of the same series. */
function planLaterEdit({ now, locale }: ViewerContext, later: StoredTask, plan: EditPlan): EditPlan {
  const decision = decideLaterFields(later, plan.stored, plan.next);
  if (!decision.ok) throw createLaterTaskError(later, decision, locale);

  const laterPlan = { stored: later, next: decision.fields, publishes: plan.publishes };
  const [issue] = listPlanIssues(laterPlan, now);
  if (issue) throw createLaterTaskError(later, issue, locale);
  return laterPlan;
}

/** Geocodes each distinct new location once. */
async function locatePlans(context: ViewerContext, plans: EditPlan[]): Promise<EditPlan[]> {
  const getLocationKey = (fields: TaskFields) => JSON.stringify([fields.areaPostcode, fields.atHome]);
  const areasByKey = new Map<string, Area>();
  for (const { stored, next } of plans) {
    const key = getLocationKey(next);
    if (key !== getLocationKey(stored) && !areasByKey.has(key)) {
      areasByKey.set(key, await locateTask(context, next));
    }
  }
  return plans.map((plan) => ({ ...plan, area: areasByKey.get(getLocationKey(plan.next)) }));
}

/**
 * Returns a valid plan for each of the locked tasks `taskIds` that changes, earliest first. The edit
 * describes the earliest. `context.db` must be the transaction that holds the lock.
 */
export async function planEdit(
  context: ViewerContext,
  taskIds: string[],
  { version, status, includeLater, ...changes }: TaskEdit,
): Promise<EditPlan[]> {
  const [stored, ...laterTasks] = await listEditableTasks(context, taskIds);
  if (!stored) throw new ApiError('not_found');
  if (stored.status === 'cancelled') throw new ApiError('task_cancelled');
  if (stored.status === 'done') throw new ApiError('task_ended');
  if (stored.version !== version) throw new ApiError('stale_version');
  if (status === 'draft' && stored.status !== 'draft') throw new ApiError('already_published');

  const publishes = stored.status === 'draft' && status === 'open';
  const plan = { stored, next: mergeTaskFields(stored, changes), publishes };
  assertNoIssues(listPlanIssues(plan, context.now));

  const laterPlans = laterTasks.map((later) => planLaterEdit(context, later, plan));
  return locatePlans(context, [plan, ...laterPlans].filter(hasChanges));
}
