import type { Translator } from '@volunteer/core/messages/translator';
import type { TaskCard } from '@volunteer/core/schemas/tasks';
import type { SignupStatus } from '@volunteer/core/signups/status';
import { SIGNUP_STATUS_STYLES } from './signup-status';
import type { StatusLine } from './task-card';

export function describePlaces(t: Translator, task: TaskCard): string {
  if (task.placesLeft === 0) return t('tasks.full');
  const hasOneVolunteer = task.capacity - task.placesLeft === 1;
  return task.needsPair && hasOneVolunteer
    ? t('tasks.oneMoreNeeded')
    : t('tasks.placesLeft', { count: task.placesLeft });
}

export function getSignupStatusLine(t: Translator, task: TaskCard, status: SignupStatus): StatusLine {
  if (status === 'confirmed' && task.needsPair && !task.goingAhead) {
    return { ...SIGNUP_STATUS_STYLES.pending, text: t('tasks.status.waitingForPartner') };
  }
  return { ...SIGNUP_STATUS_STYLES[status], text: t(`common.signupStatuses.${status}`) };
}

/** The viewer's own status if they have one, otherwise what `task` still needs. */
export function getTaskStatusLine(t: Translator, task: TaskCard): StatusLine {
  if (task.myStatus) return getSignupStatusLine(t, task, task.myStatus);
  const needs = [
    task.placesLeft > 0 && describePlaces(t, task),
    task.itemsRemaining > 0 && t('tasks.itemsWanted', { count: task.itemsRemaining }),
  ].filter(Boolean);
  if (needs.length > 0) return { tone: 'success', text: needs.join(' · ') };
  return { tone: 'neutral', text: t(task.capacity === 0 ? 'common.allPledged' : 'tasks.full') };
}
