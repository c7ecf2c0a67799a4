import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { createContext, use, useId, type ReactNode } from 'react';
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

const DescriptionIdsContext = createContext<string | undefined>(undefined);

/** Returns the `aria-describedby` of a control inside a `Field`: the ids of its error and its hint. */
export function useDescriptionIds(): string | undefined {
  return use(DescriptionIdsContext);
}

export function FieldError({ id, message }: { id?: string; message: string | undefined }) {
  useAnnouncement(message, 'assertive');
  if (!message) return null;
  return (
    <View id={id} role="alert">
      <FactRow icon={CircleAlert} text={message} color="danger" />
    </View>
  );
}

/** The label, hint and error around a control. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  const hintId = useId();
  const errorId = useId();
  const descriptionIds = [error && errorId, hint && hintId].filter(Boolean).join(' ');
  return (
    <Stack gap="sm">
      <View>
        <Text bold>{label}</Text>
        {hint ? (
          <Text id={hintId} variant="small" color="muted">
            {hint}
          </Text>
        ) : null}
      </View>
      <DescriptionIdsContext value={descriptionIds || undefined}>{children}</DescriptionIdsContext>
      <FieldError id={errorId} message={error} />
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
