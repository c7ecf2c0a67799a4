import type { Task } from '@volunteer/core/schemas/tasks';
import { useEffect, useRef } from 'react';
import type { ScrollView, View } from 'react-native';

/** Joining, pledging and cancelling happen at the bottom of the screen, and their result appears at the top. */
export function useStatusFocus(task: Task) {
  const status = task.mySignup?.status;
  const pledgedCount = task.items.reduce((sum, item) => sum + item.myQuantity, 0);
  const scrollRef = useRef<ScrollView>(null);
  const statusRef = useRef<View>(null);
  const pledgesRef = useRef<View>(null);
  const previousRef = useRef({ status, pledgedCount });

  useEffect(() => {
    const hasNewStatus = status !== previousRef.current.status;
    const hasNewPledge = pledgedCount > previousRef.current.pledgedCount;
    previousRef.current = { status, pledgedCount };
    if (!hasNewStatus && !hasNewPledge) return;
    scrollRef.current?.scrollTo({ y: 0, animated: false });
    (hasNewStatus ? statusRef : pledgesRef).current?.focus();
  }, [status, pledgedCount]);

  return { scrollRef, statusRef, pledgesRef };
}
