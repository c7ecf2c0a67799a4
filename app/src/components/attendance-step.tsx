import type { MyTask } from '@volunteer/core/schemas/tasks';
import { decideStart, getCheckInOpensAt } from '@volunteer/core/signups/attendance';
import { getLondonTime } from '@volunteer/core/time/london';
import { useRouter } from 'expo-router';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Heart from 'lucide-react-native/icons/heart';
import { useCheckInQueue } from '../data/use-check-in-queue';
import { useNow } from '../data/use-now';
import { useI18n } from '../i18n/use-i18n';
import { Banner, ErrorBanner } from '../ui/banner';
import { Button } from '../ui/button';
import { ConfirmButton } from '../ui/confirmation';
import { FactRow } from '../ui/fact-row';
import { Stack } from '../ui/layout';
import { useAction } from '../ui/use-action';
import { useAnnouncement } from '../ui/use-announcement';
import { DatesCard } from './dates-card';
import { getSafetyWarning } from './safety-warning';

function MissedStep() {
  const { t } = useI18n();
  return (
    <FactRow
      icon={CircleDashed}
      text={t('myTasks.attendance.missed')}
      hint={t('myTasks.attendance.missedHint')}
    />
  );
}

function StartStep({ task, onStart }: { task: MyTask; onStart: () => unknown }) {
  const { t } = useI18n();
  const now = useNow();
  const decision = decideStart(task, { signup: task.mySignup, at: now, now });
  if (decision.ok) return <Button variant="filled" label={t('myTasks.attendance.start')} onPress={onStart} />;
  if (decision.code === 'check_in_too_late') return <MissedStep />;
  // The safety warning explains an incomplete pair or a missing lead, and a start time would contradict it.
  if (decision.code !== 'check_in_too_early' || getSafetyWarning(t, task)) return null;
  const time = getLondonTime(getCheckInOpensAt(task.mySignup));
  return <FactRow icon={Clock} text={t('myTasks.attendance.opensAt', { time })} />;
}

function FinishStep({ startedAt, onFinish }: { startedAt: string; onFinish: () => unknown }) {
  const { t } = useI18n();
  const startedText = t('myTasks.attendance.startedAt', { time: getLondonTime(startedAt) });
  useAnnouncement(startedText);
  return (
    <>
      <FactRow bold icon={CirclePlay} text={startedText} />
      <ConfirmButton
        variant="filled"
        label={t('myTasks.attendance.finish')}
        question={t('myTasks.attendance.finishQuestion')}
        confirmLabel={t('myTasks.attendance.finishConfirm')}
        cancelLabel={t('myTasks.attendance.finishCancel')}
        onConfirm={onFinish}
      />
    </>
  );
}

function FeedbackStep({ task, isQueued }: { task: MyTask; isQueued: boolean }) {
  const { t } = useI18n();
  const estimateHint = task.mySignup.finishEstimated ? t('myTasks.attendance.estimated') : undefined;
  const hint = isQueued ? t('myTasks.attendance.feedbackWaits') : estimateHint;
  return (
    <>
      <FactRow bold icon={Heart} text={t('myTasks.attendance.thanks')} hint={hint} />
      {!isQueued && (
        <Button
          variant="filled"
          label={t('myTasks.attendance.giveFeedback')}
          href={`/tasks/${task.id}/feedback`}
        />
      )}
    </>
  );
}

/** The volunteer's next step on the day: start, finish, give feedback, or see the dates earned. */
export function AttendanceStep({ task }: { task: MyTask }) {
  const { t } = useI18n();
  const router = useRouter();
  const { enqueue, applyQueue } = useCheckInQueue();
  const { id: signupId, status, startedAt, datesAwarded, isQueued } = applyQueue(task.mySignup);

  const record = useAction(async (action: 'start' | 'finish') => {
    const result = await enqueue({ action, signupId, taskId: task.id });
    if (action === 'finish' && result.ok && !result.isQueued) router.navigate(`/tasks/${task.id}/feedback`);
    return result;
  });

  return (
    <Stack>
      <ErrorBanner error={record.error} />
      {status === 'confirmed' && <StartStep task={task} onStart={() => record.run('start')} />}
      {status === 'started' && startedAt && (
        <FinishStep startedAt={startedAt} onFinish={() => record.run('finish')} />
      )}
      {status === 'finished' &&
        (datesAwarded === null ? (
          <FeedbackStep task={task} isQueued={isQueued} />
        ) : (
          <DatesCard count={datesAwarded} />
        ))}
      {status === 'no_show' && <MissedStep />}
      {isQueued && (
        <Banner icon={CloudOff} title={t('offline.savedOnPhone')} message={t('offline.savedOnPhoneHint')} />
      )}
    </Stack>
  );
}
