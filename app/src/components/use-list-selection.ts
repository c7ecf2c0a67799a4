import { useLocalSearchParams, useRouter } from 'expo-router';
import { requestLeave } from '../ui/leave-interceptors';
import { useIsWideLayout } from '../ui/theme';

/**
 * For a `SplitView` that serves both `basePath` and `basePath/[id]`. A wide layout selects in place, so
 * the list keeps its filters and scroll position. A phone pushes the detail, so Back returns to the list.
 * `keepsDrafts` means that selecting another entry loses no input.
 */
export function useListSelection(basePath: string, { keepsDrafts = false } = {}) {
  const { id: selectedId } = useLocalSearchParams<{ id?: string }>();
  const router = useRouter();
  const isWide = useIsWideLayout();

  /** Returns the props for the `ListRow` of `id`. */
  function getRowProps(id: string) {
    if (!isWide) return { href: `${basePath}/${id}` };
    const selectRow = () => router.setParams({ id });
    const selected = id === selectedId;
    return { selected, onPress: selected || keepsDrafts ? selectRow : () => requestLeave(selectRow) };
  }
  return { selectedId, getRowProps };
}
