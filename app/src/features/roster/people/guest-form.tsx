import type { RosterTask } from '@volunteer/core/schemas/roster';
import { decideAttendanceRecord } from '@volunteer/core/signups/attendance';
import { MAX_GUEST_NAME_LENGTH } from '@volunteer/core/signups/guests';
import { SLOT_STEP_MINUTES } from '@volunteer/core/signups/slot';
import { isolateText } from '@volunteer/core/text/bidi';
import { spansMidnight } from '@volunteer/core/time/format';
import { addMinutes, getEarlier, getLater, isAfter, type Instant } from '@volunteer/core/time/instant';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useAddGuest } from '../../../data/roster';
import { useNow } from '../../../data/use-now';
import { useI18n } from '../../../i18n/use-i18n';
import { Banner, ErrorBanner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Checkbox } from '../../../ui/checkbox';
import { DiscardGuard } from '../../../ui/discard-guard';
import { Row } from '../../../ui/layout';
import { TextField } from '../../../ui/text-field';
import { truncateToMinute } from '../check-in';
import { TimeInput, useTimeInput } from './time-input';

/** Each name gets its own id, so that sending the same name again is a retry and never a second guest. */
function createGuest(name: string) {
  return { id: randomUUID(), name };
}

function getDefaultSlotStart(task: RosterTask, now: Instant): Instant {
  if (!task.flexible || isAfter(now, task.endsAt)) return task.startsAt;
  const latestStart = addMinutes(task.endsAt, -SLOT_STEP_MINUTES);
  return getLater(task.startsAt, getEarlier(truncateToMinute(now), latestStart));
}

function canCheckIn(slotStart: Instant, slotEnd: Instant, now: Instant): boolean {
  const signup = { slotStart, slotEnd, status: 'confirmed' } as const;
  return decideAttendanceRecord(signup, { startedAt: now, finishedAt: null }, now).ok;
}

interface GuestFormProps {
  task: RosterTask;
  initialName: string;
  onClose: () => void;
}

/** Stays open after each guest, because walk-ins often come as a group. */
export function GuestForm({ task, initialName, onClose }: GuestFormProps) {
  const { t } = useI18n();
  const now = useNow();
  const addGuest = useAddGuest(task.id);
  const [guest, setGuest] = useState(() => createGuest(initialName));
  const [hasArrived, setHasArrived] = useState(true);
  const [addedName, setAddedName] = useState<string | null>(null);
  const start = useTimeInput(getDefaultSlotStart(task, now));
  const end = useTimeInput(task.endsAt);

  const offersCheckIn =
    start.instant !== null && end.instant !== null && canCheckIn(start.instant, end.instant, now);
  const showsDay = spansMidnight(task.startsAt, task.endsAt);
  const isFull = task.placesLeft === 0;
  const isNameError = addGuest.error?.field === 'name';

  async function submitGuest(): Promise<void> {
    if (!start.instant || !end.instant) return;
    setAddedName(null);
    const slot = { slotStart: start.instant, slotEnd: end.instant };
    const result = await addGuest.run({ ...guest, ...slot, arrived: offersCheckIn && hasArrived });
    if (!result.ok) return;
    setAddedName(guest.name.trim());
    setGuest(createGuest(''));
  }

  return (
    <Card accessibilityLabel={t('roster.guests.open')}>
      <DiscardGuard hasChanges={guest.name !== ''} />
      <TextField
        autoFocus
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        submitBehavior="submit"
        label={t('roster.guests.name')}
        hint={t('roster.guests.hint')}
        error={isNameError ? addGuest.errorMessage : undefined}
        maxLength={MAX_GUEST_NAME_LENGTH}
        value={guest.name}
        onChange={(name) => setGuest(createGuest(name))}
        onSubmitEditing={() => void submitGuest()}
      />
      {task.flexible && (
        <Row wrap align="flex-start">
          <TimeInput label={t('roster.columns.from')} input={start} showsDay={showsDay} />
          <TimeInput label={t('roster.columns.until')} input={end} showsDay={showsDay} />
        </Row>
      )}
      {offersCheckIn && (
        <Checkbox label={t('roster.guests.arrived')} value={hasArrived} onChange={setHasArrived} />
      )}
      {addedName !== null && (
        <Banner tone="success" message={t('roster.guests.added', { name: isolateText(addedName) })} />
      )}
      {isFull && (
        <Banner message={t('roster.guests.full')}>
          <Button label={t('roster.manage.edit')} href={`/organise/${task.id}/edit`} />
        </Banner>
      )}
      {!isNameError && <ErrorBanner error={addGuest.error} />}
      <Button variant="filled" label={t('roster.guests.add')} disabled={isFull} onPress={submitGuest} />
      <Button
        label={t(addedName !== null && guest.name === '' ? 'common.done' : 'common.cancel')}
        onPress={onClose}
      />
    </Card>
  );
}
