import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

/**
 * Calls `refresh` each time the user returns to the screen. A tab stays mounted, so SWR would not refetch.
 * It is a component, because `useFocusEffect` renders its caller again on every navigation.
 */
export function RefreshOnRefocus({ refresh }: { refresh: () => Promise<void> }): null {
  const hasBeenFocused = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (hasBeenFocused.current) void refresh();
      hasBeenFocused.current = true;
    }, [refresh]),
  );
  return null;
}
