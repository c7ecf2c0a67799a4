import { translateError } from '@volunteer/core/errors';
import type { Day, TimeOfDay } from '@volunteer/core/time/london';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { DayPickerProps, PickerProps, PickerTextStatus } from '../device/device';
import { useDevice } from '../device/use-device';
import { useI18n } from '../i18n/use-i18n';
import { Field, useInputBoxStyle, type FieldProps } from './field';
import { useTextStyle } from './text';
import { useColors } from './theme';

/** Fits "30 September 2027" beside the calendar button. */
export const DAY_FIELD_MIN_WIDTH = 240;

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
  const { t, locale } = useI18n();
  const colors = useColors();
  const { fontFamily, fontSize } = useTextStyle('body', false);
  const [textStatus, setTextStatus] = useState<PickerTextStatus>({ isTyping: false });

  /** Text that does not parse has no value, which the form would report as a missing one. */
  function getError(): string | undefined {
    if (value) return fieldProps.error;
    if (textStatus.rejection) return translateError(t, textStatus.rejection);
    return textStatus.isTyping ? undefined : fieldProps.error;
  }

  const error = getError();
  const isInvalid = Boolean(error);
  const boxStyle = useInputBoxStyle(isInvalid);
  const textStyle = { color: colors.text, fontFamily, fontSize };
  return (
    <Field {...fieldProps} error={error}>
      <View style={boxStyle}>
        {renderPicker({
          label: fieldProps.label,
          value: value || null,
          onChange,
          onTextStatusChange: setTextStatus,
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

export type TimeFieldProps = PickerFieldProps<TimeOfDay>;

export function TimeField(props: TimeFieldProps) {
  const { TimePicker } = useDevice();
  return <PickerField {...props} renderPicker={(picker) => <TimePicker {...picker} />} />;
}
