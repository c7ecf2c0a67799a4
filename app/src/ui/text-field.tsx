import type { ReactNode, Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps, type TextStyle } from 'react-native';
import { useDevice } from '../device/use-device';
import { useI18n } from '../i18n/use-i18n';
import { Field, useDescriptionIds, useInputBoxStyle, type FieldProps } from './field';
import { Row, Stack } from './layout';
import { useTextStyle } from './text';
import { spacing, useColors } from './theme';

// Phones ignore `dir`. Without this, a right-to-left layout reverses the groups of a phone number.
const LEFT_TO_RIGHT_STYLE = Platform.select<TextStyle>({
  native: { direction: 'ltr', writingDirection: 'ltr' },
});

/** An unstyled input inside a `Field`, whose hint and error a screen reader reads with it. */
export function FieldInput(props: TextInputProps & { ref?: Ref<TextInput> }) {
  // Enter closes an on-screen keyboard by blurring the input. Without one, that would only lose the focus.
  const submitProps = useDevice().hasOnScreenKeyboard ? {} : { blurOnSubmit: false };
  return <TextInput aria-describedby={useDescriptionIds()} {...submitProps} {...props} />;
}

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'onChange' | 'onChangeText'> {
  value: string;
  onChange: (value: string) => void;
  /** 'ltr' for phone numbers, e-mail addresses, postcodes and codes. */
  direction?: 'auto' | 'ltr';
  /** A button beside the input. Pass null while it is hidden, so that the input stays mounted. */
  action?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  onChange,
  direction = 'auto',
  action,
  style,
  ...props
}: TextFieldProps) {
  const { direction: layoutDirection } = useI18n();
  const colors = useColors();
  const textStyle = useTextStyle('body', false);
  const boxStyle = useInputBoxStyle(Boolean(error));
  const input = (
    <FieldInput
      aria-label={label}
      aria-invalid={Boolean(error)}
      accessibilityHint={error ?? hint}
      // An empty value or a number has no direction of its own, so it follows the interface.
      dir={direction === 'auto' && /^\p{Number}*$/u.test(props.value) ? layoutDirection : direction}
      placeholderTextColor={colors.muted}
      cursorColor={colors.primary}
      onChangeText={onChange}
      {...props}
      style={[
        textStyle,
        boxStyle,
        { padding: spacing.md, color: colors.text },
        direction === 'ltr' && LEFT_TO_RIGHT_STYLE,
        props.multiline && styles.multiline,
        props.readOnly && { backgroundColor: colors.sunken },
        style,
      ]}
    />
  );
  return (
    <Field label={label} hint={hint} error={error}>
      {action === undefined ? (
        input
      ) : (
        <Row gap="md">
          <Stack grow>{input}</Stack>
          {action}
        </Row>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ multiline: { minHeight: 132, textAlignVertical: 'top' } });
