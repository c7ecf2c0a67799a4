import type { Translator } from '@volunteer/core/messages/translator';
import { getEntryName } from '@volunteer/core/reports/register-table';
import type { RosterEntry, RosterTask } from '@volunteer/core/schemas/roster';
import { formatDayAndTimeRange, formatTimeRange, spansMidnight } from '@volunteer/core/time/format';
import { getLondonTime } from '@volunteer/core/time/london';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { SIGNUP_STATUS_STYLES } from '../../../components/signup-status';
import { useI18n } from '../../../i18n/use-i18n';
import { Row, Stack } from '../../../ui/layout';
import { Tag } from '../../../ui/tag';
import { Text } from '../../../ui/text';
import { spacing } from '../../../ui/theme';

export function describeStatus(t: Translator, { status, startedAt, finishedAt }: RosterEntry): string {
  if (startedAt && finishedAt) {
    return t('roster.attendance.arrivedAndLeft', {
      arrival: getLondonTime(startedAt),
      departure: getLondonTime(finishedAt),
    });
  }
  if (startedAt && status === 'started')
    return t('roster.attendance.arrivedAt', { time: getLondonTime(startedAt) });
  return t(`common.signupStatuses.${status}`);
}

function getNote(t: Translator, entry: RosterEntry): string | null {
  if (entry.ineligibleReason) return t(`roster.ineligibleReasons.${entry.ineligibleReason}`);
  if (entry.cancelReason) return t(`roster.cancelReasons.${entry.cancelReason}`);
  return entry.finishEstimated ? t('roster.finishEstimated') : null;
}

/** A person's name, hours, status and eligibility. */
export function EntrySummary({ task, entry }: { task: RosterTask; entry: RosterEntry }) {
  const { t, locale } = useI18n();
  const formatSlot = spansMidnight(task.startsAt, task.endsAt) ? formatDayAndTimeRange : formatTimeRange;
  const { icon, tone } = SIGNUP_STATUS_STYLES[entry.status];
  const showsEligible = entry.status === 'pending' && entry.eligible && (task.children || task.needsDbs);
  // Most people on a register are confirmed, so only the other statuses are tagged.
  const showsStatus = entry.status !== 'confirmed';
  const note = getNote(t, entry);
  return (
    <Stack gap="xs">
      <Text bold direction="auto">
        {getEntryName(t, entry)}
      </Text>
      <Row wrap gap="xs" style={{ columnGap: spacing.sm }}>
        {task.flexible && (
          <Text variant="small" color="muted">
            {formatSlot(entry.slotStart, entry.slotEnd, locale)}
          </Text>
        )}
        {showsStatus && <Tag icon={icon} tone={tone} label={describeStatus(t, entry)} />}
        {entry.isGuest && <Tag tone="fruit" label={t('roster.guest')} />}
        {showsEligible && <Tag icon={ShieldCheck} tone="success" label={t('roster.eligible')} />}
        {entry.eligible === false && <Tag icon={ShieldAlert} tone="danger" label={t('roster.notEligible')} />}
      </Row>
      {note !== null && (
        <Text variant="small" color="muted">
          {note}
        </Text>
      )}
    </Stack>
  );
}
