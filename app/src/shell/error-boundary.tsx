import { reloadAppAsync } from 'expo';
import type { ErrorBoundaryProps } from 'expo-router';
import { View } from 'react-native';
import { ErrorState } from '../ui/states';
import { spacing, useColors } from '../ui/theme';

/** Retrying reloads the app, because React caches the failed download of a screen's code. */
export function ErrorBoundary({ error }: ErrorBoundaryProps) {
  const colors = useColors();
  return (
    <View style={{ flex: 1, justifyContent: 'center', padding: spacing.lg, backgroundColor: colors.page }}>
      <ErrorState error={error} onRetry={() => reloadAppAsync()} />
    </View>
  );
}
