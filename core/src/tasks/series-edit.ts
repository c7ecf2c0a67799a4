import type { Decision } from '../errors';
import type { ItemFields, TaskFields } from '../schemas/posting';
import { decideShiftedRange } from './hours';
import { mergeTaskFields, normalizeTaskFields, pickChanges, type Translations } from './task-fields';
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

/** A text is copied with its translations. Translations alone are copied only onto the same text. */
function pickTranslations(
  field: 'title' | 'description' | 'dropOff',
  later: TaskFields,
  next: TaskFields,
  changes: Partial<TaskFields>,
): Translations {
  const translationsField = `${field}Translations` as const;
  const isCopied = field in changes || (translationsField in changes && later[field] === next[field]);
  return isCopied ? next[translationsField] : later[translationsField];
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
    titleTranslations: pickTranslations('title', later, next, changes),
    descriptionTranslations: pickTranslations('description', later, next, changes),
    dropOffTranslations: pickTranslations('dropOff', later, next, changes),
    // A postcode is copied with its address.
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
