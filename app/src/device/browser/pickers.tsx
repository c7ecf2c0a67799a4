import type { ComponentProps } from 'react';
import type { DayPickerProps, PickerProps, TimePickerProps } from '../device';

type PickerInputProps = PickerProps<string> & Pick<ComponentProps<'input'>, 'type' | 'min' | 'max' | 'step'>;

const inputStyle = {
  flexGrow: 1,
  alignSelf: 'stretch',
  minWidth: 0,
  minHeight: 48,
  paddingInline: 12,
  border: 0,
  borderRadius: 'inherit',
  background: 'transparent',
  colorScheme: 'light dark',
};

function PickerInput({
  label,
  value,
  onChange,
  locale,
  textStyle,
  isInvalid,
  ...attributes
}: PickerInputProps) {
  return (
    <input
      {...attributes}
      aria-label={label}
      aria-invalid={isInvalid}
      lang={locale}
      value={value ?? ''}
      onChange={(event) => onChange(event.target.value || null)}
      style={{ ...inputStyle, ...textStyle }}
    />
  );
}

// Without a `max`, Chromium accepts six digits for the year.
export function DayPicker({ minDay, maxDay = '9999-12-31', ...props }: DayPickerProps) {
  return <PickerInput {...props} type="date" min={minDay} max={maxDay} />;
}

export function TimePicker({ minuteInterval = 1, ...props }: TimePickerProps) {
  return <PickerInput {...props} type="time" step={minuteInterval * 60} />;
}
