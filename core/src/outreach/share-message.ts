import { getDirection, type Locale } from '../locales';
import { getTranslator } from '../messages/all-translators';
import type { SafetyFlags } from '../tasks/flags';
import type { Translations } from '../tasks/task-fields';
import { isolateText, stripDirectionMarks } from '../text/bidi';
import { formatDayAndTimeRange } from '../time/format';
import type { Instant } from '../time/instant';
import { needsHelp, needsItems, needsVolunteers, type TaskNeeds } from './needs';

interface SharedTask extends TaskNeeds {
  url: string;
  title: string;
  titleTranslations: Translations;
  areaName: string;
  items: { name: string; nameTranslations: Translations; quantityNeeded: number; quantityPledged: number }[];
}

/** Whether the title and area of `task` may leave the app, in a shared message or a calendar. */
export function canShareDetails(task: Pick<SafetyFlags, 'atHome' | 'children'>): boolean {
  return !task.atHome && !task.children;
}

function listNeeds(task: SharedTask, locale: Locale, now: Instant): string[] {
  const t = getTranslator(locale);
  const needs = needsVolunteers(task, now)
    ? [t('outreach.message.volunteers', { count: task.placesLeft })]
    : [];
  if (!needsItems(task, now)) return needs;

  for (const { name, nameTranslations, quantityNeeded, quantityPledged } of task.items) {
    const remaining = quantityNeeded - quantityPledged;
    if (remaining > 0) needs.push(`${remaining} × ${isolateText(nameTranslations[locale] ?? name)}`);
  }
  return needs;
}

export function composeShareMessage(task: SharedTask, locale: Locale, now: Instant): string {
  const t = getTranslator(locale);
  if (!canShareDetails(task)) return `${t('outreach.message.withoutDetails')}\n${task.url}`;

  const lines = [
    task.titleTranslations[locale] ?? task.title,
    formatDayAndTimeRange(task.startsAt, task.endsAt, locale),
    t('outreach.message.area', { areaName: isolateText(task.areaName) }),
  ];
  if (task.flexible && needsVolunteers(task, now)) lines.push(t('common.chooseHours'));
  if (needsHelp(task, now)) {
    const needs = listNeeds(task, locale, now).map((need) => `• ${need}`);
    lines.push('', t('outreach.message.stillNeeded'), ...needs, '', t('outreach.message.invitation'));
  }
  const message = [...lines, task.url].join('\n');
  // Some messaging apps draw direction controls as boxes, so they stay only where the order depends on them.
  return getDirection(locale) === 'rtl' ? message : stripDirectionMarks(message);
}
