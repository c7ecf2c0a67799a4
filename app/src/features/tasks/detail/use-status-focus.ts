import type { SignupStatus } from '@volunteer/core/signups/status';
import { useEffect, useRef } from 'react';
import type { ScrollView, View } from 'react-native';

/** Joining and cancelling happen at the bottom of the screen, and their result appears at the top. */
export function useStatusFocus(status: SignupStatus | undefined) {
  const scrollRef = useRef<ScrollView>(null);
  const statusRef = useRef<View>(null);
  const previousStatusRef = useRef(status);

  useEffect(() => {
    if (status === previousStatusRef.current) return;
    previousStatusRef.current = status;
    scrollRef.current?.scrollTo({ y: 0, animated: false });
    statusRef.current?.focus();
  }, [status]);

  return { scrollRef, statusRef };
}
