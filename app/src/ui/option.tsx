import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { FirstLineSlot } from './first-line-slot';
import { useIconScale } from './font-scale';
import type { IconSource } from './icon';
import { Stack } from './layout';
import { Text } from './text';
import { sizes, spacing } from './theme';

const INDICATOR_SIZE = 28;

/** One choice of a radio group, a chip group or a segmented control. */
export interface Option<Value> {
  value: Value;
  label: string;
  hint?: string;
  icon?: IconSource;
  /** The language of `label`, when it differs from the interface's. */
  lang?: string;
}

/** The box of a checkbox or the ring of a radio button. */
export function OptionIndicator({ style, children }: { style: StyleProp<ViewStyle>; children: ReactNode }) {
  const size = Math.round(INDICATOR_SIZE * useIconScale());
  return (
    <FirstLineSlot>
      <View style={[optionStyles.indicator, { width: size, height: size }, style]}>{children}</View>
    </FirstLineSlot>
  );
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
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md, paddingVertical: spacing.md },
  indicator: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: sizes.controlBorder,
  },
});
