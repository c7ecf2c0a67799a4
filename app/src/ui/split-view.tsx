import MousePointerClick from 'lucide-react-native/icons/mouse-pointer-click';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScreenContext, type ScreenSlots } from './screen-context';
import { EmptyState } from './states';
import { spacing, useColors, useIsWideLayout } from './theme';

const PANE_SLOTS: ScreenSlots = { placement: 'pane' };

interface SplitViewProps {
  /** A `Screen` or a `ListScreen`. */
  list: ReactNode;
  /** The `Screen` of the selected entry, or null when there is none. */
  detail: ReactNode;
  /** Fills the detail pane of a wide layout while nothing is selected. */
  placeholder: string;
}

/** A wide layout shows `list` beside `detail`. A phone shows `detail` if there is one, otherwise `list`. */
export function SplitView({ list, detail, placeholder }: SplitViewProps) {
  const colors = useColors();
  const isWide = useIsWideLayout();
  if (!isWide) return detail ? detail : list;
  return (
    <View style={[styles.container, { backgroundColor: colors.page }]}>
      <View style={[styles.list, { borderColor: colors.line }]}>{list}</View>
      {detail ? (
        <ScreenContext value={PANE_SLOTS}>{detail}</ScreenContext>
      ) : (
        <View role="region" aria-label={placeholder} style={styles.placeholder}>
          <EmptyState icon={MousePointerClick} title={placeholder} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, flexDirection: 'row' },
  list: { width: '42%', maxWidth: 460, borderEndWidth: 1 },
  placeholder: { flex: 1, justifyContent: 'center', padding: spacing.xxl },
});
