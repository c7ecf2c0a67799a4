import type { Translator } from '@volunteer/core/messages/translator';
import type { MyTask } from '@volunteer/core/schemas/tasks';
import type { Tone } from '../ui/theme';

/** Returns the banner for a volunteer whose task cannot safely go ahead as it stands, or null if it can. */
export function getSafetyWarning(
  t: Translator,
  task: MyTask,
): { tone: Tone; title?: string; message: string } | null {
  const { status } = task.mySignup;
  const isAlone = task.needsPair && !task.goingAhead;
  if (status === 'started' && isAlone) {
    return { tone: 'danger', title: t('tasks.status.partnerGone'), message: t('tasks.status.leaveNow') };
  }
  if (status !== 'confirmed') return null;
  if (isAlone) {
    return {
      tone: 'info',
      title: t('tasks.status.waitingForPartner'),
      message: t('tasks.status.doNotGoAlone'),
    };
  }
  return task.needsLead ? { tone: 'info', message: t('errors.lead_missing') } : null;
}
