import type { Rejection } from '@volunteer/core/errors';
import { decidePledge } from '@volunteer/core/pledges/decide-pledge';
import type { ItemNeed, Task } from '@volunteer/core/schemas/tasks';
import type { Instant } from '@volunteer/core/time/instant';
import { useState } from 'react';
import { useSetPledge } from '../../../data/tasks';

/** The items that the volunteer has chosen to bring and not yet pledged. */
export function usePledgeChoice(task: Task, now: Instant) {
  // Totals are stored instead of increments, so a retry after a lost response cannot pledge twice.
  const [totals, setTotals] = useState<Record<string, number>>({});
  const setPledge = useSetPledge(task.id);

  const getExtraQuantity = (item: ItemNeed) => Math.max(0, (totals[item.id] ?? 0) - item.myQuantity);

  function getRejection(item: ItemNeed): Rejection | undefined {
    const decision = decidePledge({ task, item, quantity: item.myQuantity + getExtraQuantity(item), now });
    return decision.ok ? undefined : decision;
  }

  const chosenItems = task.items.filter((item) => getExtraQuantity(item) > 0);
  const pledges = chosenItems.map((item) => ({
    itemId: item.id,
    quantity: item.myQuantity + getExtraQuantity(item),
  }));

  async function submit(): Promise<void> {
    for (const pledge of pledges) {
      const result = await setPledge.run(pledge);
      if (!result.ok) return;
    }
    setTotals({});
  }

  return {
    pledges,
    extraCount: chosenItems.reduce((sum, item) => sum + getExtraQuantity(item), 0),
    rejection: chosenItems.map(getRejection).find(Boolean),
    getExtraQuantity,
    getRejection,
    setExtraQuantity: (item: ItemNeed, quantity: number) =>
      setTotals({ ...totals, [item.id]: quantity === 0 ? 0 : item.myQuantity + quantity }),
    clear: () => setTotals({}),
    submit,
    submitError: setPledge.error,
  };
}

export type PledgeChoice = ReturnType<typeof usePledgeChoice>;
