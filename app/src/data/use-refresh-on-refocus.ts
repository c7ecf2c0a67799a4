import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

/** Calls `refresh` each time the user returns to the screen. A tab stays mounted, so SWR would not refetch. */
export function useRefreshOnRefocus(refresh: () => Promise<void>): void {
  const hasBeenFocused = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (hasBeenFocused.current) void refresh();
      hasBeenFocused.current = true;
    }, [refresh]),
  );
}
