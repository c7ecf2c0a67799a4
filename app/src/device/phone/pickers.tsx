import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { formatDayWithYear } from '@volunteer/core/time/format';
import type { Day, TimeOfDay } from '@volunteer/core/time/london';
import { useState } from 'react';
import { Keyboard, Platform, Pressable, StyleSheet, Text, View } from 'react-native';
import type { DayPickerProps, PickerProps, TimePickerProps } from '../device';
import { PickerSheet } from './picker-sheet';

// The values are wall-clock text, so the native pickers run in UTC, which has no clock changes.
const toUtcDate = (day: Day, time: TimeOfDay = '12:00') => new Date(`${day}T${time}:00Z`);
const getUtcDay = (date: Date): Day => date.toISOString().slice(0, 10);
const getUtcTime = (date: Date): TimeOfDay => date.toISOString().slice(11, 16);

interface NativePickerProps extends Omit<PickerProps<string>, 'value' | 'onChange'> {
  valueText: string | null;
  onSelect: (date: Date) => void;
  options: {
    mode: 'date' | 'time';
    value: Date;
    minimumDate?: Date;
    maximumDate?: Date;
  };
}

/** Opens a dialog on Android, and a sheet on iOS. */
function NativePicker({ label, locale, textStyle, valueText, onSelect, options }: NativePickerProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const nativeProps = {
    ...options,
    timeZoneName: 'UTC',
    onValueChange: (_event: unknown, date: Date) => onSelect(date),
  };

  function handlePress() {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({ ...nativeProps, is24Hour: true });
      return;
    }
    // The iOS picker reports only changes, so its initial value could otherwise never be selected.
    if (valueText === null) onSelect(options.value);
    setIsSheetOpen(true);
  }

  return (
    <View style={styles.container}>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={valueText ?? undefined}
        onPress={handlePress}
        style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      >
        <Text style={[styles.text, textStyle]}>{valueText ?? '…'}</Text>
      </Pressable>
      {isSheetOpen && (
        <PickerSheet title={label} onClose={() => setIsSheetOpen(false)}>
          <DateTimePicker
            {...nativeProps}
            display={options.mode === 'date' ? 'inline' : 'spinner'}
            // en-GB selects the 24-hour clock that the rest of the app shows.
            locale={options.mode === 'date' ? `${locale}-GB` : 'en-GB'}
          />
        </PickerSheet>
      )}
    </View>
  );
}

export function DayPicker({ value, onChange, minDay, maxDay, ...props }: DayPickerProps) {
  return (
    <NativePicker
      {...props}
      valueText={value ? formatDayWithYear(value, props.locale) : null}
      onSelect={(date) => onChange(getUtcDay(date))}
      options={{
        mode: 'date',
        value: toUtcDate(value || minDay || getUtcDay(new Date())),
        minimumDate: minDay ? toUtcDate(minDay) : undefined,
        maximumDate: maxDay ? toUtcDate(maxDay) : undefined,
      }}
    />
  );
}

export function TimePicker({ value, onChange, ...props }: TimePickerProps) {
  return (
    <NativePicker
      {...props}
      valueText={value || null}
      onSelect={(date) => onChange(getUtcTime(date))}
      options={{ mode: 'time', value: toUtcDate('2000-01-01', value || '12:00') }}
    />
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  button: { minHeight: 48, justifyContent: 'center', paddingHorizontal: 12 },
  pressed: { opacity: 0.6 },
  text: { textAlign: 'left' },
});
