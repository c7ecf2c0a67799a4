import type { Href } from 'expo-router';
import { useRef, useState, type Ref } from 'react';
import { ActivityIndicator, StyleSheet, type View } from 'react-native';
import { Icon, type IconSource } from './icon';
import { Text } from './text';
import { radius, sizes, spacing, useColors, type ColorName } from './theme';
import { Touchable } from './touchable';

export type ButtonVariant = 'filled' | 'outline' | 'quiet' | 'danger';

interface ButtonColors {
  foreground: ColorName;
  background?: ColorName;
  border?: ColorName;
}

const VARIANT_COLORS: Record<ButtonVariant | 'disabled', ButtonColors> = {
  filled: { foreground: 'onPrimary', background: 'primary' },
  outline: { foreground: 'primary', background: 'card', border: 'outline' },
  quiet: { foreground: 'primary' },
  danger: { foreground: 'danger', background: 'card', border: 'danger' },
  disabled: { foreground: 'muted', background: 'sunken' },
};

interface ButtonProps {
  label: string;
  /** Replaces `label` for screen readers. Start it with `label`: "Approve Ayşe". */
  accessibilityLabel?: string;
  /** A screen has one filled button. */
  variant?: ButtonVariant;
  icon?: IconSource;
  /** While a returned promise is pending, the button is busy and ignores presses. */
  onPress?: () => unknown;
  href?: Href;
  replace?: boolean;
  dismissTo?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** For a button that shows and hides a panel. */
  expanded?: boolean;
  ref?: Ref<View>;
}

export function Button({
  label,
  accessibilityLabel,
  variant = 'outline',
  icon,
  onPress,
  busy = false,
  disabled = false,
  expanded,
  ...props
}: ButtonProps) {
  const colors = useColors();
  const [isPending, setIsPending] = useState(false);
  // The second press of a double tap can arrive before `isPending` has rendered.
  const isPendingRef = useRef(false);
  const isBusy = busy || isPending;
  const { foreground, background, border } = VARIANT_COLORS[disabled ? 'disabled' : variant];

  function handlePress() {
    if (busy || isPendingRef.current) return;
    const result = onPress?.();
    if (!(result instanceof Promise)) return;
    isPendingRef.current = true;
    setIsPending(true);
    void result.finally(() => {
      isPendingRef.current = false;
      setIsPending(false);
    });
  }

  return (
    <Touchable
      {...props}
      aria-label={accessibilityLabel}
      aria-expanded={expanded}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={handlePress}
      style={[
        styles.button,
        variant === 'filled' && styles.filled,
        variant === 'quiet' && !disabled && styles.quiet,
        background && { backgroundColor: colors[background] },
        border && { borderWidth: sizes.controlBorder, borderColor: colors[border] },
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isBusy && icon && <Icon icon={icon} color={foreground} />}
      <Text
        bold
        variant={variant === 'filled' ? 'heading' : 'body'}
        color={foreground}
        align={variant === 'quiet' ? 'start' : 'center'}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    outlineOffset: 2,
  },
  filled: { minHeight: sizes.mainButton },
  quiet: { justifyContent: 'flex-start', paddingHorizontal: 0 },
});
