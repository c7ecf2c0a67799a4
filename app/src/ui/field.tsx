import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FactRow } from './fact-row';
import { Stack } from './layout';
import { Text } from './text';
import { radius, sizes, useColors } from './theme';
import { useAnnouncement } from './use-announcement';

export interface FieldProps {
  label: string;
  hint?: string;
  /** A message in the reader's language. */
  error?: string;
}

export function FieldError({ message }: { message: string | undefined }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View role="alert">
      <FactRow icon={CircleAlert} text={message} color="danger" />
    </View>
  );
}

/** The label, hint and error around a control. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  return (
    <Stack gap="sm">
      <View>
        <Text bold>{label}</Text>
        {hint ? (
          <Text variant="small" color="muted">
            {hint}
          </Text>
        ) : null}
      </View>
      {children}
      <FieldError message={error} />
    </Stack>
  );
}

/** The box that text, day and time inputs share. */
export function useInputBoxStyle(hasError: boolean) {
  const colors = useColors();
  return {
    minHeight: sizes.mainButton,
    borderWidth: sizes.controlBorder,
    borderRadius: radius.control,
    borderColor: hasError ? colors.danger : colors.outline,
    backgroundColor: colors.card,
  };
}
