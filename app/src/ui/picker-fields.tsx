import type { Day, TimeOfDay } from '@volunteer/core/time/london';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { DayPickerProps, PickerProps, TimePickerProps } from '../device/device';
import { useDevice } from '../device/use-device';
import { useI18n } from '../i18n/use-i18n';
import { Field, useInputBoxStyle, type FieldProps } from './field';
import { useTextStyle } from './text';
import { useColors } from './theme';

interface PickerFieldProps<Value> extends FieldProps {
  value: Value | null | undefined;
  onChange: (value: Value | null) => void;
}

function PickerField<Value>({
  value,
  onChange,
  renderPicker,
  ...fieldProps
}: PickerFieldProps<Value> & { renderPicker: (props: PickerProps<Value>) => ReactNode }) {
  const { locale } = useI18n();
  const colors = useColors();
  const { fontFamily, fontSize } = useTextStyle('body', false);
  const isInvalid = Boolean(fieldProps.error);
  const boxStyle = useInputBoxStyle(isInvalid);
  const textStyle = { color: colors.text, fontFamily, fontSize };
  return (
    <Field {...fieldProps}>
      <View style={boxStyle}>
        {renderPicker({
          label: fieldProps.label,
          value: value ?? null,
          onChange,
          locale,
          textStyle,
          isInvalid,
        })}
      </View>
    </Field>
  );
}

export type DayFieldProps = PickerFieldProps<Day> & Pick<DayPickerProps, 'minDay' | 'maxDay'>;

export function DayField({ minDay, maxDay, ...props }: DayFieldProps) {
  const { DayPicker } = useDevice();
  return (
    <PickerField
      {...props}
      renderPicker={(picker) => <DayPicker {...picker} minDay={minDay} maxDay={maxDay} />}
    />
  );
}

type TimeFieldProps = PickerFieldProps<TimeOfDay> & Pick<TimePickerProps, 'minuteInterval'>;

export function TimeField({ minuteInterval, ...props }: TimeFieldProps) {
  const { TimePicker } = useDevice();
  return (
    <PickerField
      {...props}
      renderPicker={(picker) => <TimePicker {...picker} minuteInterval={minuteInterval} />}
    />
  );
}
