import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text';
import { radius, spacing, useColors } from '../../ui/theme';

interface MapFrameProps {
  height: number;
  credits?: string;
  children?: ReactNode;
}

/** Shows a spinner, which the map covers once it has drawn. */
export function MapFrame({ height, credits, children }: MapFrameProps) {
  const colors = useColors();
  return (
    <View style={[styles.frame, { backgroundColor: colors.card, borderColor: colors.line }]}>
      <View style={{ height, justifyContent: 'center' }}>
        <ActivityIndicator aria-hidden color={colors.primary} />
        {children}
      </View>
      {credits ? (
        <Text variant="small" color="muted" align="center" direction="ltr" style={styles.credits}>
          {credits}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderWidth: 1, borderRadius: radius.card },
  credits: { padding: spacing.xs },
});
