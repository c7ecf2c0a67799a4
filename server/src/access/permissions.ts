import { hasRole, type Role } from '@volunteer/core/roles';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import { ApiError } from '../http/api-error';
import type { Viewer } from './viewer';

interface Requirement {
  role: Role;
  allowsSuspended?: true;
  needsProfile?: true;
  /** Tests the viewer's relation to the resource that the route's `:id` names. */
  isRelated?: (db: Database, viewer: Viewer, id: string) => Promise<boolean>;
}

const REQUIREMENTS = {
  signedIn: { role: 'volunteer', allowsSuspended: true },
  volunteer: { role: 'volunteer' },
  participate: { role: 'volunteer', needsProfile: true },
  organiser: { role: 'organiser', needsProfile: true },
  coordinator: { role: 'coordinator' },
  ownSignup: { role: 'volunteer', isRelated: ownsSignup },
  // The operation rejects a suspended volunteer, but first raises or clears their home-visit alert.
  reportAttendance: { role: 'volunteer', isRelated: ownsSignup, allowsSuspended: true },
  manageSignup: { role: 'organiser', isRelated: managesSignup },
  manageTask: { role: 'organiser', isRelated: managesTask },
} satisfies Record<string, Requirement>;

type ViewerPermission = keyof typeof REQUIREMENTS;
export type Permission = ViewerPermission | 'public';

export function canManageTask(viewer: Viewer, task: { organiserId: string | null }): boolean {
  return viewer.role === 'coordinator' || (viewer.role === 'organiser' && task.organiserId === viewer.id);
}

/** `canManageTask` as an SQL condition on `table`, for a `viewer` who is at least an organiser. */
export function isTaskManagedBy(viewer: Viewer, table = 'tasks') {
  if (viewer.role === 'coordinator') return sql<boolean>`true`;
  return sql<boolean>`${sql.table(table)}.organiser_id = ${viewer.id}`;
}

export function assertRole(viewer: Viewer, permission: ViewerPermission): void {
  const requirement: Requirement = REQUIREMENTS[permission];
  if (viewer.suspended && !requirement.allowsSuspended) throw new ApiError('account_suspended');
  if (!hasRole(viewer, requirement.role)) throw new ApiError('forbidden');
  if (requirement.needsProfile && !viewer.profileComplete) throw new ApiError('profile_incomplete');
}

export async function assertRelation(
  db: Database,
  viewer: Viewer,
  permission: ViewerPermission,
  params: { id: string },
) {
  const { isRelated }: Requirement = REQUIREMENTS[permission];
  if (isRelated && !(await isRelated(db, viewer, params.id))) throw new ApiError('forbidden');
}

async function managesTask(db: Database, viewer: Viewer, taskId: string): Promise<boolean> {
  const task = await db
    .selectFrom('tasks')
    .select('organiserId')
    .where('id', '=', taskId)
    .executeTakeFirstOrThrow(() => new ApiError('not_found'));
  return canManageTask(viewer, task);
}

async function managesSignup(db: Database, viewer: Viewer, signupId: string): Promise<boolean> {
  return canManageTask(viewer, await getSignupOwners(db, signupId));
}

async function ownsSignup(db: Database, viewer: Viewer, signupId: string): Promise<boolean> {
  return (await getSignupOwners(db, signupId)).userId === viewer.id;
}

function getSignupOwners(db: Database, signupId: string) {
  return db
    .selectFrom('signups')
    .innerJoin('tasks', 'tasks.id', 'signups.taskId')
    .select(['signups.userId', 'tasks.organiserId'])
    .where('signups.id', '=', signupId)
    .executeTakeFirstOrThrow(() => new ApiError('not_found'));
}
