import type { Translator } from '@volunteer/core/messages/translator';
import type { MyTask } from '@volunteer/core/schemas/tasks';
import { getCheckInOpensAt } from '@volunteer/core/signups/attendance';
import { isAfter, type Instant } from '@volunteer/core/time/instant';
import { getLondonDay } from '@volunteer/core/time/london';
import type { Ref } from 'react';
import { View } from 'react-native';
import { AttendanceStep } from '../../../components/attendance-step';
import { getSafetyWarning } from '../../../components/safety-warning';
import { SIGNUP_STATUS_STYLES } from '../../../components/signup-status';
import { useCheckInQueue } from '../../../data/use-check-in-queue';
import { useNow } from '../../../data/use-now';
import { useI18n } from '../../../i18n/use-i18n';
import { Banner } from '../../../ui/banner';
import { spacing } from '../../../ui/theme';

/** Returns null for the statuses that `AttendanceStep` describes. */
function getStatusBanner(t: Translator, { status, cancelReason, slotEnd }: MyTask['mySignup'], now: Instant) {
  const banner = { ...SIGNUP_STATUS_STYLES[status], title: t(`common.signupStatuses.${status}`) };
  switch (status) {
    case 'confirmed':
      if (isAfter(now, slotEnd)) return null;
      return { ...banner, title: t('tasks.status.confirmed'), message: t('tasks.status.confirmedMessage') };
    case 'pending':
    case 'declined':
      return { ...banner, message: t(`tasks.status.${status}Message`) };
    case 'cancelled':
      return { ...banner, message: t(`tasks.cancelReasons.${cancelReason ?? 'withdrawn'}`) };
    default:
      return null;
  }
}

export function MyStatus({ task, ref }: { task: MyTask; ref: Ref<View> }) {
  const { t } = useI18n();
  const now = useNow();
  const mySignup = useCheckInQueue().applyQueue(task.mySignup);
  const banner = getSafetyWarning(t, { ...task, mySignup }) ?? getStatusBanner(t, mySignup, now);
  const hasAttendance =
    !['pending', 'declined', 'cancelled'].includes(mySignup.status) &&
    getLondonDay(now) >= getLondonDay(getCheckInOpensAt(mySignup));
  if (!banner && !hasAttendance) return null;
  return (
    <View ref={ref} tabIndex={-1} style={{ gap: spacing.lg, outlineWidth: 0 }}>
      {banner && <Banner {...banner} />}
      {hasAttendance && <AttendanceStep task={task} />}
    </View>
  );
}
