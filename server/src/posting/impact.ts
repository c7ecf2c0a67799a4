import type { Impact } from '@volunteer/core/schemas/posting';
import { UNFINISHED_STATUSES } from '@volunteer/core/signups/status';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import { isOneOf, isOneOfUnindexed } from '../db/is-one-of';

/** An unfinished signup, or one person's pledges, on a task. */
export interface Participant {
  taskId: string;
  /** Null for pledges. */
  signupId: string | null;
  /** Null for a guest. */
  userId: string | null;
  name: string;
}

export interface Effect {
  participant: Participant;
  outcome: Impact['people'][number]['outcome'];
}

export async function listParticipants(db: Database, taskIds: string[]): Promise<Participant[]> {
  const { rows } = await sql<Participant>`
    select task_id, signup_id, user_id, coalesce(users.display_name, guest_name, '') as name
    from (
      select task_id, id as signup_id, user_id, guest_name from signups
      where ${isOneOf('task_id', taskIds)} and ${isOneOfUnindexed('status', UNFINISHED_STATUSES)}
      union
      select task_id, null, user_id, null from pledges where ${isOneOf('task_id', taskIds)}
    ) as participant
    left join users on users.id = participant.user_id
  `.execute(db);
  return rows;
}

/** Someone who loses their place on a task is not listed a second time for their pledges on it. */
function omitRedundantEffects(effects: Effect[]): Effect[] {
  const getKey = ({ participant }: Effect) =>
    `${participant.taskId} ${participant.userId ?? participant.signupId}`;
  const cancelledKeys = new Set(effects.filter(({ outcome }) => outcome === 'cancelled').map(getKey));
  return effects.filter((effect) => effect.outcome === 'cancelled' || !cancelledKeys.has(getKey(effect)));
}

/** Groups `effects` by person and outcome, in order of name. */
export function summarizeImpact(taskCount: number, effects: Effect[]): Impact {
  const groups = new Map<string, Effect & { taskIds: Set<string> }>();
  for (const { participant, outcome } of omitRedundantEffects(effects)) {
    const key = JSON.stringify([participant.userId ?? participant.signupId, outcome]);
    const group = groups.get(key) ?? { participant, outcome, taskIds: new Set() };
    group.taskIds.add(participant.taskId);
    groups.set(key, group);
  }
  const people = [...groups.values()]
    .map(({ participant, outcome, taskIds }) => ({
      name: participant.name,
      isGuest: participant.userId === null,
      outcome,
      taskCount: taskIds.size,
    }))
    .sort((left, right) => left.name.localeCompare(right.name));
  return { taskCount, people };
}
