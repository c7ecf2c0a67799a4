import MousePointerClick from 'lucide-react-native/icons/mouse-pointer-click';
import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScreenContext, ScreenRoleContext, type ScreenSlots } from './screen-context';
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
  const slots = use(ScreenContext);
  // One tree for both layouts, so that zooming or rotating does not remount a screen and lose its input.
  return (
    <View role="main" style={[styles.container, { backgroundColor: colors.page }]}>
      <ScreenRoleContext value="region">
        {(isWide || !detail) && (
          <View style={isWide ? [styles.list, { borderColor: colors.line }] : { flex: 1 }}>{list}</View>
        )}
        <ScreenContext value={isWide ? PANE_SLOTS : slots}>{detail}</ScreenContext>
        {isWide && !detail && (
          <View role="region" aria-label={placeholder} style={styles.placeholder}>
            <EmptyState icon={MousePointerClick} title={placeholder} />
          </View>
        )}
      </ScreenRoleContext>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, flexDirection: 'row' },
  list: { width: '42%', maxWidth: 460, borderEndWidth: 1 },
  placeholder: { flex: 1, justifyContent: 'center', padding: spacing.xxl },
});
