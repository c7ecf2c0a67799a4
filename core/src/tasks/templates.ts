import { CATEGORIES, type Category } from '../categories';
import { LOCALES, type Locale } from '../locales';
import { taskTemplates as ar } from '../messages/ar/task-templates';
import { taskTemplates as en } from '../messages/en/task-templates';
import { taskTemplates as tr } from '../messages/tr/task-templates';
import type { TimeOfDay } from '../time/london';
import type { Translations } from './task-fields';

export type TemplateField = 'title' | 'description';

const TEXTS = { en, tr, ar };

interface TemplateDefaults {
  startTime: TimeOfDay;
  durationMinutes: number;
  capacity: number;
  flexible?: boolean;
}

export const TEMPLATE_DEFAULTS: Record<Category, TemplateDefaults> = {
  quran: { startTime: '17:00', durationMinutes: 90, capacity: 2 },
  hall_cleaning: { startTime: '10:00', durationMinutes: 120, capacity: 4 },
  children_science: { startTime: '10:00', durationMinutes: 120, capacity: 3 },
  children_outdoor: { startTime: '10:00', durationMinutes: 300, capacity: 4 },
  bazaar_cooking: { startTime: '10:00', durationMinutes: 180, capacity: 6 },
  stall: { startTime: '10:00', durationMinutes: 360, capacity: 6, flexible: true },
  student_breakfast: { startTime: '08:00', durationMinutes: 120, capacity: 3 },
  neighbour_help: { startTime: '10:00', durationMinutes: 90, capacity: 2 },
};

/** Returns the template's `field` in `locale`, and in the other locales as its translations. */
export function getTemplateText(category: Category, field: TemplateField, locale: Locale) {
  const otherLocales = LOCALES.filter((other) => other !== locale);
  const translations: Translations = Object.fromEntries(
    otherLocales.map((other) => [other, TEXTS[other][category][field]]),
  );
  return { text: TEXTS[locale][category][field], translations };
}

export function isTemplateText(field: TemplateField, text: string): boolean {
  return LOCALES.some((locale) => CATEGORIES.some((category) => TEXTS[locale][category][field] === text));
}
