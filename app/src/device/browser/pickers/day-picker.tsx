import { formatDayWithYear } from '@volunteer/core/time/format';
import type { Day } from '@volunteer/core/time/london';
import { parseDay } from '@volunteer/core/time/parse-day';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useI18n } from '../../../i18n/use-i18n';
import { Icon } from '../../../ui/icon';
import { radius } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import type { DayPickerProps } from '../../device';
import { CalendarDialog } from './calendar-dialog';
import { ParsedInput } from './parsed-input';

/** Replaces `<input type="date">`, which follows the browser's locale instead of the app's. */
export function DayPicker({ minDay, maxDay, ...props }: DayPickerProps) {
  const { label, value, locale, onChange } = props;
  const { t, direction } = useI18n();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const openCalendar = () => setIsCalendarOpen(true);
  const isTouchScreen = matchMedia('(pointer: coarse)').matches;

  function parseText(text: string) {
    const result = parseDay(text, minDay);
    return result.ok ? { ...result, value: result.day } : result;
  }

  function selectDay(day: Day) {
    setIsCalendarOpen(false);
    onChange(day);
  }

  return (
    <View style={styles.row}>
      <ParsedInput
        {...props}
        valueText={value ? formatDayWithYear(value, locale) : ''}
        parseText={parseText}
        inputProps={{
          dir: direction,
          // On a touch screen, a tap opens the calendar instead of the on-screen keyboard.
          ...(isTouchScreen
            ? { placeholder: t('common.calendar.choose'), inputMode: 'none', onClick: openCalendar }
            : { placeholder: t('common.calendar.format'), selectTextOnFocus: true }),
        }}
      />
      <Touchable aria-label={t('common.calendar.open')} onPress={openCalendar} style={styles.button}>
        <Icon icon={CalendarDays} color="primary" />
      </Touchable>
      {isCalendarOpen && (
        <CalendarDialog
          label={label}
          value={value}
          minDay={minDay}
          maxDay={maxDay}
          onSelect={selectDay}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row' },
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
});
