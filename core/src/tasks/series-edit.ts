import type { Decision } from '../errors';
import type { ItemFields, TaskFields } from '../schemas/posting';
import { decideShiftedRange } from './hours';
import { mergeTaskFields, normalizeTaskFields, pickChanges } from './task-fields';
import { hasRecipientDetails } from './task-issues';

/** Items correspond across a series by name. An item that only `laterItems` has is kept. */
function applyItemChanges(laterItems: ItemFields[], previousItems: ItemFields[], nextItems: ItemFields[]) {
  const keptItems = laterItems.flatMap((item) => {
    const previous = previousItems.find(({ name }) => name === item.name);
    if (!previous) return [item];
    const next = nextItems.find(({ id }) => id === previous.id);
    return next ? [{ ...item, ...pickChanges(previous, next) }] : [];
  });
  const addedItems = nextItems.filter(
    (item) => !item.id && !keptItems.some(({ name }) => name === item.name),
  );
  return [...keptItems, ...addedItems];
}

/**
 * Applies the edit from `previous` to `next` to a `later` task of the same series. A field that the edit
 * did not change keeps the later task's own value.
 */
export function decideLaterFields(
  later: TaskFields,
  previous: TaskFields,
  next: TaskFields,
): Decision<{ fields: TaskFields }> {
  const shifted = decideShiftedRange(later, previous, next);
  if (!shifted.ok) return shifted;

  const previousFields = normalizeTaskFields(previous);
  const changes = pickChanges(previousFields, next);
  const hasNewLocation = 'areaPostcode' in changes || 'addressPrivate' in changes || changes.atHome === false;
  const fields = mergeTaskFields(later, {
    ...changes,
    ...shifted.range,
    // A text is copied with its translations, and a postcode with its address.
    ...('title' in changes && { titleTranslations: next.titleTranslations }),
    ...('description' in changes && { descriptionTranslations: next.descriptionTranslations }),
    ...('dropOff' in changes && { dropOffTranslations: next.dropOffTranslations }),
    ...(hasNewLocation && { areaPostcode: next.areaPostcode, addressPrivate: next.addressPrivate }),
    // A task that receives a home's details becomes a home task, which keeps them private.
    ...(next.atHome &&
      (hasNewLocation || hasRecipientDetails(changes)) && {
        atHome: true,
        recipientAgreed: next.recipientAgreed,
      }),
    items: applyItemChanges(later.items, previousFields.items, next.items),
  });
  return { ok: true, fields };
}
