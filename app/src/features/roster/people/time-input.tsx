import type { Instant } from '@volunteer/core/time/instant';
import {
  fromLondonTime,
  getLondonDay,
  getLondonTime,
  type Day,
  type TimeOfDay,
} from '@volunteer/core/time/london';
import { useState } from 'react';
import { useI18n } from '../../../i18n/use-i18n';
import { Column, Stack } from '../../../ui/layout';
import { DAY_FIELD_MIN_WIDTH, DayField, TimeField } from '../../../ui/picker-fields';

/** The state of a London day and time. `instant` is null while they are incomplete or do not exist. */
export function useTimeInput(defaultInstant: Instant) {
  const [editedValue, setValue] = useState<{ day: Day | null; time: TimeOfDay | null }>();

  // An unedited value keeps its seconds, and its side of the hour that the autumn clock change repeats.
  if (!editedValue) {
    const value = { day: getLondonDay(defaultInstant), time: getLondonTime(defaultInstant) };
    return { value, setValue, instant: defaultInstant };
  }
  const { day, time } = editedValue;
  return { value: editedValue, setValue, instant: day && time ? fromLondonTime(day, time) : null };
}

interface TimeInputProps {
  label: string;
  input: ReturnType<typeof useTimeInput>;
  showsDay: boolean;
}

/** A column of a wrapping `Row`. */
export function TimeInput({ label, input: { value, setValue, instant }, showsDay }: TimeInputProps) {
  const { t } = useI18n();
  return (
    <Column minWidth={showsDay ? DAY_FIELD_MIN_WIDTH : 120}>
      <Stack>
        {showsDay && (
          <DayField
            label={t('roster.dayOf', { label })}
            value={value.day}
            onChange={(day) => setValue({ ...value, day })}
          />
        )}
        <TimeField
          label={label}
          error={instant === null ? t('errors.invalid_time') : undefined}
          value={value.time}
          onChange={(time) => setValue({ ...value, time })}
        />
      </Stack>
    </Column>
  );
}
