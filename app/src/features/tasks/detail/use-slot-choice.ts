import type { Task } from '@volunteer/core/schemas/tasks';
import { SLOT_STEP_MINUTES, type Slot } from '@volunteer/core/signups/slot';
import { addMinutes, getMinutesBetween, HOUR, type Instant } from '@volunteer/core/time/instant';
import { useState } from 'react';

/** Offsets are minutes after the task's start. */
export interface SlotChoice {
  slot: Slot;
  startOffset: number;
  endOffset: number;
  minOffset: number;
  maxOffset: number;
  setStartOffset: (offset: number) => void;
  setEndOffset: (offset: number) => void;
}

/** Moving the start keeps the duration. A slot under the minimum is allowed here, for `decideJoin` to explain. */
export function useSlotChoice(task: Task, now: Instant): SlotChoice {
  const [requestedOffset, setStartOffset] = useState(0);
  const [duration, setDuration] = useState(Math.max(task.minMinutes ?? 0, HOUR));

  const maxOffset = getMinutesBetween(task.startsAt, task.endsAt);
  const currentStep = Math.floor(getMinutesBetween(task.startsAt, now) / SLOT_STEP_MINUTES);
  const firstStep = task.needsApproval ? currentStep + 1 : currentStep;
  const minOffset = Math.max(0, firstStep * SLOT_STEP_MINUTES);
  const startOffset = Math.min(maxOffset, Math.max(minOffset, requestedOffset));
  const endOffset = Math.min(maxOffset, startOffset + duration);

  return {
    slot: {
      slotStart: addMinutes(task.startsAt, startOffset),
      slotEnd: addMinutes(task.startsAt, endOffset),
    },
    startOffset,
    endOffset,
    minOffset,
    maxOffset,
    setStartOffset,
    setEndOffset: (offset) => setDuration(offset - startOffset),
  };
}
