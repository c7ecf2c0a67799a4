import { StyleSheet } from 'react-native';
import type { IconSource } from './icon';
import { Stack } from './layout';
import { Text } from './text';
import { sizes, spacing } from './theme';

/** One choice of a radio group, a chip group or a segmented control. */
export interface Option<Value> {
  value: Value;
  label: string;
  hint?: string;
  icon?: IconSource;
  /** The language of `label`, when it differs from the interface's. */
  lang?: string;
}

/** The text beside a checkbox or a radio button. */
export function OptionLabel({ label, hint, lang }: Omit<Option<never>, 'value'>) {
  return (
    <Stack gap="none" grow>
      <Text lang={lang}>{label}</Text>
      {hint ? (
        <Text variant="small" color="muted">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

export const optionStyles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xs },
  indicator: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 28,
    height: 28,
    borderWidth: sizes.controlBorder,
  },
});
