import { RefreshControl, type ScrollViewProps } from 'react-native';
import { getColumnStyle } from './screen-frame';
import { spacing, useColors } from './theme';
import { useAction } from './use-action';

/** The props of a screen's scrolling area. `onRefresh` enables pull to refresh. */
export function useScrollProps({ wide, onRefresh }: { wide?: boolean; onRefresh?: () => unknown }) {
  const colors = useColors();
  const refresh = useAction(() => onRefresh?.());
  return {
    // Lets a keyboard scroll a screen that contains no control.
    tabIndex: 0,
    // The area reaches the window's edges, so its focus ring is drawn inside it.
    style: { outlineOffset: -3 },
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: [getColumnStyle(wide), { paddingTop: spacing.sm, paddingBottom: spacing.xl }],
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={refresh.isPending}
        onRefresh={() => void refresh.run()}
        tintColor={colors.primary}
        colors={[colors.primary]}
        progressBackgroundColor={colors.card}
      />
    ),
  } satisfies ScrollViewProps;
}
