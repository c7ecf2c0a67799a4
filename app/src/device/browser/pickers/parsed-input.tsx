import type { Decision } from '@volunteer/core/errors';
import { useState } from 'react';
import { StyleSheet, type TextInputProps } from 'react-native';
import { FieldInput } from '../../../ui/text-field';
import { radius, sizes, spacing, useColors } from '../../../ui/theme';
import type { PickerProps } from '../../device';

interface ParsedInputProps extends PickerProps<string> {
  /** `value` as it is shown while the user is not typing. */
  valueText: string;
  parseText: (text: string) => Decision<{ value: string }>;
  inputProps: TextInputProps;
}

/**
 * A text input whose value is null until `parseText` accepts its text. The value changes on each
 * keystroke, because Safari does not always blur an input when a button is tapped.
 */
export function ParsedInput(props: ParsedInputProps) {
  const { label, value, valueText, parseText, onChange, onTextStatusChange, inputProps } = props;
  const colors = useColors();
  const [draft, setDraft] = useState<{ text: string; value: string | null } | null>(null);
  // A value from elsewhere, such as the calendar, replaces what was typed.
  const text = draft?.value === value ? draft.text : valueText;

  function changeText(nextText: string) {
    const result = parseText(nextText);
    const nextValue = result.ok ? result.value : null;
    setDraft({ text: nextText, value: nextValue });
    onTextStatusChange({ isTyping: true });
    onChange(nextValue);
  }

  function finishTyping() {
    const result = parseText(text);
    const rejection = result.ok || text.trim() === '' ? undefined : result;
    if (!rejection) setDraft(null);
    onTextStatusChange({ isTyping: false, rejection });
  }

  return (
    <FieldInput
      aria-label={label}
      aria-invalid={props.isInvalid}
      autoComplete="off"
      autoCorrect={false}
      placeholderTextColor={colors.muted}
      value={text}
      onChangeText={changeText}
      onBlur={finishTyping}
      onSubmitEditing={finishTyping}
      {...inputProps}
      style={[styles.input, props.textStyle, inputProps.style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flexGrow: 1,
    flexShrink: 1,
    width: '100%',
    minWidth: 0,
    minHeight: sizes.target,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
});
