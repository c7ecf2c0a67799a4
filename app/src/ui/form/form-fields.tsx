import { useRef } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import type { TextInput } from 'react-native';
import { Checkbox, type CheckboxProps } from '../checkbox';
import { MultiSelectChips, SingleSelectChips, type MultiSelectChipsProps } from '../chips';
import { FocusTarget } from '../focus-target';
import { DayField, TimeField, type DayFieldProps, type TimeFieldProps } from '../picker-fields';
import { RadioGroup, type RadioGroupProps } from '../radio-group';
import { Stepper, type StepperProps } from '../stepper';
import { TextField, type TextFieldProps } from '../text-field';

interface Binding<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
}

type BoundProps<Props, Input extends FieldValues, Output> = Binding<Input, Output> &
  Omit<Props, 'value' | 'onChange' | 'error'>;

/** Returns the `value`, `onChange` and `error` props that every input takes, and the ref to focus. */
function useBinding<Input extends FieldValues, Output>({ control, name }: Binding<Input, Output>) {
  const { field, fieldState } = useController({ control, name });
  return [
    { value: field.value, onChange: field.onChange, error: fieldState.error?.message },
    field.ref,
  ] as const;
}

/** A caller that passes `onChange` stores the value itself. */
export function FormTextField<Input extends FieldValues, Output>(
  props: BoundProps<TextFieldProps, Input, Output> & Partial<Pick<TextFieldProps, 'onChange'>>,
) {
  const { control, name, ...fieldProps } = props;
  const [binding, ref] = useBinding({ control, name });
  const inputRef = useRef<TextInput>(null);
  return (
    <FocusTarget ref={ref} inputRef={inputRef}>
      <TextField {...binding} {...fieldProps} value={binding.value ?? ''} ref={inputRef} />
    </FocusTarget>
  );
}

export function FormCheckbox<Input extends FieldValues, Output>(
  props: BoundProps<CheckboxProps, Input, Output>,
) {
  const [binding, ref] = useBinding(props);
  return (
    <FocusTarget ref={ref}>
      <Checkbox {...props} {...binding} value={binding.value ?? false} />
    </FocusTarget>
  );
}

export function FormRadioGroup<Input extends FieldValues, Output>(
  props: BoundProps<RadioGroupProps<string | number>, Input, Output>,
) {
  const [binding, ref] = useBinding(props);
  return (
    <FocusTarget ref={ref}>
      <RadioGroup {...props} {...binding} />
    </FocusTarget>
  );
}

export function FormSingleSelectChips<Input extends FieldValues, Output>(
  props: BoundProps<RadioGroupProps<string | number>, Input, Output>,
) {
  const [binding, ref] = useBinding(props);
  return (
    <FocusTarget ref={ref}>
      <SingleSelectChips {...props} {...binding} />
    </FocusTarget>
  );
}

export function FormMultiSelectChips<Input extends FieldValues, Output>(
  props: BoundProps<MultiSelectChipsProps<string | number>, Input, Output>,
) {
  const [binding, ref] = useBinding(props);
  return (
    <FocusTarget ref={ref}>
      <MultiSelectChips {...props} {...binding} value={binding.value ?? []} />
    </FocusTarget>
  );
}

export function FormStepper<Input extends FieldValues, Output>(
  props: BoundProps<StepperProps, Input, Output>,
) {
  const [binding, ref] = useBinding(props);
  return (
    <FocusTarget ref={ref}>
      <Stepper {...props} {...binding} value={binding.value ?? props.min ?? 0} />
    </FocusTarget>
  );
}

// A day or a time affects other fields, so the next two leave storing it to the caller's `onChange`.

export function FormDayField<Input extends FieldValues, Output>(
  props: BoundProps<DayFieldProps, Input, Output> & Pick<DayFieldProps, 'onChange'>,
) {
  const [binding, ref] = useBinding(props);
  return (
    <FocusTarget ref={ref}>
      <DayField {...binding} {...props} />
    </FocusTarget>
  );
}

export function FormTimeField<Input extends FieldValues, Output>(
  props: BoundProps<TimeFieldProps, Input, Output> & Pick<TimeFieldProps, 'onChange'>,
) {
  const [binding, ref] = useBinding(props);
  return (
    <FocusTarget ref={ref}>
      <TimeField {...binding} {...props} />
    </FocusTarget>
  );
}
