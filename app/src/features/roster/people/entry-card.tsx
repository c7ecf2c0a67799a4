import { getEntryName } from '@volunteer/core/reports/register-table';
import type { RosterEntry, RosterTask } from '@volunteer/core/schemas/roster';
import type { AttendanceRecord } from '@volunteer/core/schemas/signups';
import { decideAttendanceRecord, getCheckInOpensAt } from '@volunteer/core/signups/attendance';
import { UNFINISHED_STATUSES } from '@volunteer/core/signups/status';
import { isolateText } from '@volunteer/core/text/bidi';
import { formatDayAndTime } from '@volunteer/core/time/format';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import DoorOpen from 'lucide-react-native/icons/door-open';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useRecordAttendance, useSignupAction } from '../../../data/roster';
import { useNow } from '../../../data/use-now';
import { useI18n } from '../../../i18n/use-i18n';
import { Banner, ErrorBanner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { ConfirmButton } from '../../../ui/confirmation';
import { useEffectiveWidth } from '../../../ui/font-scale';
import { Icon } from '../../../ui/icon';
import { Divider, Row, Stack } from '../../../ui/layout';
import { spacing } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { useAnnouncement } from '../../../ui/use-announcement';
import { getQuickAction, hasCheckInOpened } from '../check-in';
import { AttendanceForm } from './attendance-form';
import { describeStatus, EntrySummary } from './entry-summary';
import { PersonLink } from './person-link';

// From this window width a long name wraps beside Check in or Check out, so a tap does not move the rows below.
const MIN_WIDTH_FOR_INLINE_ACTION = 380;

function RemoveButton({ entry }: { entry: RosterEntry }) {
  const { t } = useI18n();
  const remove = useSignupAction(entry.id, 'remove');
  return (
    <ConfirmButton
      danger
      label={t('roster.remove.label')}
      question={t('roster.remove.question', { name: isolateText(getEntryName(t, entry)) })}
      message={t(entry.isGuest ? 'roster.remove.guestMessage' : 'roster.remove.message')}
      confirmLabel={t('roster.remove.confirm')}
      onConfirm={remove.run}
    />
  );
}

/** A person on the roster, with a one-tap attendance button. Pressing the name opens the other actions. */
export function EntryCard({ task, entry }: { task: RosterTask; entry: RosterEntry }) {
  const { t, locale } = useI18n();
  const now = useNow();
  const recordAttendance = useRecordAttendance(entry.id);
  const [panel, setPanel] = useState<'closed' | 'open' | 'saved'>('closed');
  // Only a change made on this card is announced, or every arrival at a large event would be read out.
  const [announcesStatus, setAnnouncesStatus] = useState(false);
  useAnnouncement(announcesStatus && !recordAttendance.isBusy ? describeStatus(t, entry) : undefined);

  const name = getEntryName(t, entry);
  const quickAction = getQuickAction(entry, now);
  const isActionInline =
    useEffectiveWidth() >= MIN_WIDTH_FOR_INLINE_ACTION && quickAction?.name !== 'attended';
  const canCorrect = decideAttendanceRecord(entry, { startedAt: null, finishedAt: null }, now).ok;
  const canRemove = UNFINISHED_STATUSES.includes(entry.status);
  const isOpen = panel === 'open';

  function saveRecord(record: AttendanceRecord) {
    setAnnouncesStatus(true);
    return recordAttendance.run(record);
  }

  if (!canCorrect && !canRemove) {
    return (
      <Card accessibilityLabel={name}>
        <EntrySummary task={task} entry={entry} />
        <PersonLink entry={entry} />
      </Card>
    );
  }
  return (
    <Card accessibilityLabel={name}>
      <Row wrap>
        <Stack style={[styles.name, isActionInline && { flexBasis: 0 }]}>
          <Touchable
            aria-expanded={isOpen}
            onPress={() => setPanel(isOpen ? 'closed' : 'open')}
            style={styles.toggle}
          >
            <Icon icon={isOpen ? ChevronUp : ChevronDown} color="muted" />
            <Stack grow>
              <EntrySummary task={task} entry={entry} />
            </Stack>
          </Touchable>
        </Stack>
        {quickAction && !isOpen && (
          <Stack style={styles.action}>
            <Button
              variant={quickAction.name === 'leave' ? 'quiet' : 'outline'}
              icon={quickAction.name === 'leave' && !isActionInline ? DoorOpen : undefined}
              label={t(`roster.attendance.${quickAction.name}`)}
              accessibilityLabel={t('roster.attendance.actionNamed', {
                action: t(`roster.attendance.${quickAction.name}`),
                name,
              })}
              onPress={() => saveRecord(quickAction.record)}
            />
          </Stack>
        )}
      </Row>
      <ErrorBanner error={recordAttendance.error} />
      {panel === 'saved' && <Banner tone="success" message={t('roster.attendance.saved')} />}
      {isOpen && (
        <>
          <Divider />
          {!canCorrect && hasCheckInOpened(task, now) && (
            <Banner
              announced={false}
              message={t('roster.attendance.opensAt', {
                when: formatDayAndTime(getCheckInOpensAt(entry), locale),
              })}
            />
          )}
          {canCorrect && <AttendanceForm entry={entry} onSaved={() => setPanel('saved')} />}
          {canRemove && <RemoveButton entry={entry} />}
          <PersonLink entry={entry} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The action stands beside a name that leaves room for it, and otherwise fills a line of its own.
  name: { flexGrow: 1000, flexShrink: 1 },
  action: { flexGrow: 1 },
  toggle: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
