import type { Locale } from '@volunteer/core/locales';
import type { TaskRow } from '../db/tables/tasks';

export function localizeTitle(task: TaskRow, locale: Locale): TaskRow {
  return { ...task, title: task.titleTranslations[locale] ?? task.title };
}
