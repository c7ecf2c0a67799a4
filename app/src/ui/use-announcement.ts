import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks `message` on a phone whenever it changes. Browsers use the element's alert or status role. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
