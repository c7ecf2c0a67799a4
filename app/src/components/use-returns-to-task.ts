import { useLocalSearchParams } from 'expo-router';

/** True on sign-in and profile setup when a link to a task led there. */
export function useReturnsToTask(): boolean {
  const { next } = useLocalSearchParams();
  return typeof next === 'string' && next.startsWith('/tasks/');
}
