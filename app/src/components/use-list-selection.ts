import { useLocalSearchParams, useRouter } from 'expo-router';
import { useIsWideLayout } from '../ui/theme';

/**
 * For a `SplitView` that serves both `basePath` and `basePath/[id]`. A wide layout selects in place, so
 * the list keeps its filters and scroll position. A phone pushes the detail, so Back returns to the list.
 */
export function useListSelection(basePath: string) {
  const { id: selectedId } = useLocalSearchParams<{ id?: string }>();
  const router = useRouter();
  const isWide = useIsWideLayout();

  /** Returns the props for the `ListRow` of `id`. */
  function getRowProps(id: string) {
    if (!isWide) return { href: `${basePath}/${id}` };
    return { selected: id === selectedId, onPress: () => router.setParams({ id }) };
  }
  return { selectedId, getRowProps };
}
