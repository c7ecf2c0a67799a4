import { useDeferredValue } from 'react';

/** False in a component's first render. Lets a screen respond to a tap before it renders its costly parts. */
export function useHasPainted(): boolean {
  return useDeferredValue(true, false);
}
