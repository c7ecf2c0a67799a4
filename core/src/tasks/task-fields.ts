import { LANGUAGES, LOCALES, type Locale } from '../locales';
import type { ItemFields, TaskFields, TaskInput } from '../schemas/posting';
import { SLOT_STEP_MINUTES } from '../signups/slot';
import { applyForcedFlags } from './flags';

export type Translations = Partial<Record<Locale, string>>;

/** Compares JSON values whose keys are in the same order, as those of normalized fields are. */
export function isSameValue(left: unknown, right: unknown): boolean {
  return JSON.stringify(left) === JSON.stringify(right);
}

/** Returns the entries of `next` that differ from those of `previous`. */
export function pickChanges<Values extends object>(previous: Values, next: Values): Partial<Values> {
  const changedEntries = Object.entries(next).filter(
    ([key, value]) => !isSameValue(previous[key as keyof Values], value),
  );
  return Object.fromEntries(changedEntries) as Partial<Values>;
}

function normalizeTranslations(translations: Translations = {}): Translations {
  return Object.fromEntries(
    LOCALES.filter((locale) => translations[locale]).map((locale) => [locale, translations[locale]]),
  );
}

/** Applies the defaults and forced flags, and drops every key of `input` that is not a task field. */
export function normalizeTaskFields(input: Omit<TaskInput, 'status'>): TaskFields {
  const flexible = input.capacity > 0 && input.flexible === true;
  return {
    title: input.title,
    titleTranslations: normalizeTranslations(input.titleTranslations),
    description: input.description ?? '',
    descriptionTranslations: normalizeTranslations(input.descriptionTranslations),
    category: input.category,
    startsAt: input.startsAt,
    endsAt: input.endsAt,
    capacity: input.capacity,
    areaPostcode: input.areaPostcode,
    flexible,
    minMinutes: flexible ? (input.minMinutes ?? SLOT_STEP_MINUTES) : null,
    ...applyForcedFlags(input),
    languages: LANGUAGES.filter((language) => input.languages?.includes(language)),
    addressPrivate: input.addressPrivate || null,
    recipientNamePrivate: input.recipientNamePrivate || null,
    recipientPhonePrivate: input.recipientPhonePrivate || null,
    visitNotesPrivate: input.visitNotesPrivate || null,
    organiserContactPrivate: input.organiserContactPrivate || null,
    recipientAgreed: input.recipientAgreed ?? false,
    dropOff: input.dropOff || null,
    dropOffTranslations: input.dropOff ? normalizeTranslations(input.dropOffTranslations) : {},
    items: (input.items ?? []).map(({ id, name, nameTranslations, quantityNeeded }) => ({
      id,
      name,
      nameTranslations: normalizeTranslations(nameTranslations),
      quantityNeeded,
    })),
  };
}

/** Replaces the location when a task stops being a home task, so that the edit cannot publish the home. */
export const CLEARED_HOME_FIELDS = {
  areaPostcode: '',
  addressPrivate: null,
  recipientNamePrivate: null,
  recipientPhonePrivate: null,
  visitNotesPrivate: null,
  recipientAgreed: false,
};

function mergeItems(storedItems: ItemFields[], items: ItemFields[]): ItemFields[] {
  const unreferencedItems = storedItems.filter((stored) => !items.some(({ id }) => id === stored.id));
  return items.map((item) => {
    const stored =
      storedItems.find(({ id }) => id === item.id) ??
      unreferencedItems.find(({ name }) => name === item.name);
    const storedTranslations = stored?.name === item.name ? stored.nameTranslations : {};
    return { ...item, id: stored?.id, nameTranslations: item.nameTranslations ?? storedTranslations };
  });
}

/** Applies `changes` to `stored`. A changed text loses its translations unless `changes` supplies them. */
export function mergeTaskFields(stored: TaskFields, changes: Partial<TaskFields>): TaskFields {
  const requested = { ...stored, ...changes };
  return normalizeTaskFields({
    ...stored,
    ...(requested.title !== stored.title && { titleTranslations: {} }),
    ...(requested.description !== stored.description && { descriptionTranslations: {} }),
    ...(requested.dropOff !== stored.dropOff && { dropOffTranslations: {} }),
    ...(stored.atHome && !applyForcedFlags(requested).atHome && CLEARED_HOME_FIELDS),
    ...changes,
    items: mergeItems(stored.items, requested.items),
  });
}

/** Ignores `recipientAgreed`, which is a condition of saving and not a stored value. */
export function hasSameFields(left: TaskFields, right: TaskFields): boolean {
  const { recipientAgreed, ...changes } = pickChanges(normalizeTaskFields(left), normalizeTaskFields(right));
  return Object.keys(changes).length === 0;
}
