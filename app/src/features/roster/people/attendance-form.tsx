import type { RosterEntry } from '@volunteer/core/schemas/roster';
import { CLOSE_AFTER_MINUTES, getCheckInOpensAt } from '@volunteer/core/signups/attendance';
import { spansMidnight } from '@volunteer/core/time/format';
import { addMinutes, getEarlier, isAfter } from '@volunteer/core/time/instant';
import { useState } from 'react';
import { useRecordAttendance } from '../../../data/roster';
import { useNow } from '../../../data/use-now';
import { useI18n } from '../../../i18n/use-i18n';
import { ErrorBanner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { SingleSelectChips } from '../../../ui/chips';
import { Row } from '../../../ui/layout';
import { truncateToMinute } from '../check-in';
import { TimeInput, useTimeInput } from './time-input';

const ATTENDANCE_STATUSES = ['started', 'finished', 'no_show'] as const;
type AttendanceStatus = (typeof ATTENDANCE_STATUSES)[number];

export function AttendanceForm({ entry, onSaved }: { entry: RosterEntry; onSaved: () => void }) {
  const { t } = useI18n();
  const now = truncateToMinute(useNow());
  const recordAttendance = useRecordAttendance(entry.id);
  const isOver = entry.status === 'finished' || isAfter(now, entry.slotEnd);
  const [status, setStatus] = useState<AttendanceStatus>(isOver ? 'finished' : 'started');
  const arrival = useTimeInput(entry.startedAt ?? getEarlier(entry.slotStart, now));
  const departure = useTimeInput(entry.finishedAt ?? getEarlier(entry.slotEnd, now));

  const hasArrival = status !== 'no_show';
  const hasDeparture = status === 'finished';
  const isIncomplete = (hasArrival && !arrival.instant) || (hasDeparture && !departure.instant);
  const closesAt = addMinutes(entry.slotEnd, CLOSE_AFTER_MINUTES);
  const showsDay = spansMidnight(getCheckInOpensAt(entry), closesAt);
  // After `closesAt`, the sweep would at once finish a signup that is saved as started.
  const statuses = ATTENDANCE_STATUSES.filter((value) => value !== 'started' || !isAfter(now, closesAt));

  async function saveAttendance(): Promise<void> {
    const result = await recordAttendance.run({
      startedAt: hasArrival ? arrival.instant : null,
      finishedAt: hasDeparture ? departure.instant : null,
    });
    if (result.ok) onSaved();
  }

  return (
    <>
      <SingleSelectChips
        label={t('roster.attendance.label')}
        options={statuses.map((value) => ({
          value,
          label: t(`roster.attendance.statuses.${value}`),
        }))}
        value={status}
        onChange={setStatus}
      />
      {hasArrival && (
        <Row wrap align="flex-start">
          <TimeInput label={t('roster.attendance.arrival')} input={arrival} showsDay={showsDay} />
          {hasDeparture && (
            <TimeInput label={t('roster.attendance.departure')} input={departure} showsDay={showsDay} />
          )}
        </Row>
      )}
      <ErrorBanner error={recordAttendance.error} />
      <Button label={t('roster.attendance.save')} disabled={isIncomplete} onPress={saveAttendance} />
    </>
  );
}
