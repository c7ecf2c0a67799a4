import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../i18n/error-message';
import { useI18n } from '../i18n/use-i18n';
import { Button } from './button';
import { Icon, type IconSource } from './icon';
import { Stack } from './layout';
import { Text } from './text';
import { radius, spacing, useColors } from './theme';
import { useAnnouncement } from './use-announcement';

export function LoadingState() {
  const { t } = useI18n();
  const colors = useColors();
  return (
    <Stack accessible role="progressbar" aria-label={t('common.loading')} align="center" style={styles.state}>
      <ActivityIndicator aria-hidden size="large" color={colors.primary} />
      <Text color="muted">{t('common.loading')}</Text>
    </Stack>
  );
}

interface EmptyStateProps {
  icon?: IconSource;
  /** Replaces `icon`. */
  illustration?: ReactNode;
  title?: string;
  /** Says what to do next. */
  message?: string;
  /** Buttons below the message. */
  children?: ReactNode;
}

export function EmptyState({ icon, illustration, title, message, children }: EmptyStateProps) {
  const colors = useColors();
  const picture = illustration ?? (icon && <Icon icon={icon} color="fruit" size={40} />);
  return (
    <Stack style={styles.state}>
      {picture && <View style={[styles.picture, { backgroundColor: colors.fruitSoft }]}>{picture}</View>}
      {title ? (
        <Text variant="heading" align="center">
          {title}
        </Text>
      ) : null}
      {message ? (
        <Text color="muted" align="center">
          {message}
        </Text>
      ) : null}
      {children}
    </Stack>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const { t } = useI18n();
  const message = getErrorMessage(t, error);
  useAnnouncement(message, 'assertive');
  return (
    <View role="alert">
      <EmptyState icon={CircleAlert} title={message}>
        <Button label={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    </View>
  );
}

/** The result of an action that leaves nothing else on the screen. */
export function SuccessState({ message, children }: { message: string; children: ReactNode }) {
  useAnnouncement(message);
  return (
    <EmptyState icon={CircleCheck} message={message}>
      {children}
    </EmptyState>
  );
}

interface QueryViewProps<Data> {
  /** The result of `useApiQuery`. */
  query: { data: Data | undefined; error: unknown; refresh: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Renders `children` once `query` has data, cached or fresh, and its loading or error state until then. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  return query.error ? <ErrorState error={query.error} onRetry={query.refresh} /> : <LoadingState />;
}

const styles = StyleSheet.create({
  state: { alignSelf: 'center', width: '100%', maxWidth: 420, paddingVertical: spacing.xl },
  picture: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 88,
    height: 88,
    borderRadius: radius.pill,
  },
});
