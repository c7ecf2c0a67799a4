import type { Category } from '@volunteer/core/categories';
import { mapLocales, type Locale } from '@volunteer/core/locales';
import type { ItemFields, TaskFields } from '@volunteer/core/schemas/posting';
import type { TaskFormValues } from '@volunteer/core/schemas/task-form';
import { applyForcedFlags } from '@volunteer/core/tasks/flags';
import { addMinutesToTime, toHours } from '@volunteer/core/tasks/hours';
import type { Translations } from '@volunteer/core/tasks/task-fields';
import { getTemplateText, TEMPLATE_DEFAULTS } from '@volunteer/core/tasks/templates';
import { HOUR } from '@volunteer/core/time/instant';

// Every input has an initial value, because react-hook-form counts a key that appears later as a change.
export function fillTranslations(translations?: Translations): Record<Locale, string> {
  return mapLocales((locale) => translations?.[locale] ?? '');
}

export function toItemValues({ id, name, nameTranslations, quantityNeeded }: ItemFields) {
  return {
    id,
    name,
    nameTranslations: fillTranslations(nameTranslations),
    quantityNeeded: String(quantityNeeded),
  };
}

function toValuesWithoutHours(fields: Partial<TaskFields> & Pick<TaskFields, 'category' | 'capacity'>) {
  return {
    category: fields.category,
    title: fields.title ?? '',
    titleTranslations: fillTranslations(fields.titleTranslations),
    description: fields.description ?? '',
    descriptionTranslations: fillTranslations(fields.descriptionTranslations),
    capacity: String(fields.capacity),
    flexible: fields.flexible ?? false,
    minMinutes: fields.minMinutes ?? HOUR,
    children: fields.children ?? false,
    atHome: fields.atHome ?? false,
    needsApproval: fields.needsApproval ?? false,
    needsPair: fields.needsPair ?? false,
    needsDbs: fields.needsDbs ?? false,
    languages: fields.languages ?? [],
    areaPostcode: fields.areaPostcode ?? '',
    addressPrivate: fields.addressPrivate ?? '',
    recipientNamePrivate: fields.recipientNamePrivate ?? '',
    recipientPhonePrivate: fields.recipientPhonePrivate ?? '',
    visitNotesPrivate: fields.visitNotesPrivate ?? '',
    organiserContactPrivate: fields.organiserContactPrivate ?? '',
    recipientAgreed: fields.recipientAgreed ?? false,
    dropOff: fields.dropOff ?? '',
    dropOffTranslations: fillTranslations(fields.dropOffTranslations),
    items: fields.items?.map(toItemValues) ?? [],
  };
}

export function toFormValues(fields: TaskFields): TaskFormValues {
  return { ...toValuesWithoutHours(fields), ...toHours(fields) };
}

export function getCopyValues(source: TaskFields): TaskFormValues {
  return { ...toFormValues(source), day: null, endDay: null };
}

export function getTemplateValues(category: Category, locale: Locale): TaskFormValues {
  const { startTime, durationMinutes, ...defaults } = TEMPLATE_DEFAULTS[category];
  const title = getTemplateText(category, 'title', locale);
  const description = getTemplateText(category, 'description', locale);
  return {
    ...toValuesWithoutHours({
      ...defaults,
      category,
      title: title.text,
      titleTranslations: title.translations,
      description: description.text,
      descriptionTranslations: description.translations,
      needsApproval: applyForcedFlags({ category }).atHome,
    }),
    day: null,
    startTime,
    endTime: addMinutesToTime(startTime, durationMinutes),
    endDay: null,
  };
}
