import type { Locale } from '@volunteer/core/locales';
import type { Translator } from '@volunteer/core/messages/translator';
import { DISCLOSURE_KINDS, type AuditKind } from '@volunteer/core/safeguarding/audit';
import type { AuditEntry } from '@volunteer/core/schemas/audit';
import { isolateText } from '@volunteer/core/text/bidi';
import { formatDayWithYear, formatTimeRange } from '@volunteer/core/time/format';
import type { Instant } from '@volunteer/core/time/instant';
import { getLondonTime } from '@volunteer/core/time/london';
import { formatDayOf } from '../../../i18n/format-instant';

/** The title of these kinds already names the actor, or they have none. */
const KINDS_WITHOUT_BYLINE: AuditKind[] = [...DISCLOSURE_KINDS, 'suspended_contact_returned'];

function formatAttendance(t: Translator, startedAt?: Instant | null, finishedAt?: Instant | null): string {
  if (!startedAt) return t('common.signupStatuses.no_show');
  return finishedAt ? formatTimeRange(startedAt, finishedAt) : getLondonTime(startedAt);
}

function describeDetails(t: Translator, locale: Locale, { kind, details }: AuditEntry): string | null {
  const { role, previousRole, covers, expiry, reason } = details;
  if (role && previousRole) {
    return t('audit.change', {
      before: t(`common.roles.${previousRole}`),
      after: t(`common.roles.${role}`),
    });
  }
  if (kind === 'attendance_corrected') {
    return t('audit.change', {
      before: formatAttendance(t, details.previousStartedAt, details.previousFinishedAt),
      after: formatAttendance(t, details.startedAt, details.finishedAt),
    });
  }
  if (kind === 'dbs_changed') {
    if (!covers || !expiry) return t('people.dbs.statuses.none');
    const validity = t('people.dbs.validThrough', { day: formatDayWithYear(expiry, locale) });
    return `${t(`people.dbs.coverages.${covers}`)} · ${validity}`;
  }
  return reason ? isolateText(reason) : null;
}

export function describeAuditEntry(t: Translator, locale: Locale, entry: AuditEntry) {
  const { kind, actorId, actorName, subjectName, taskTitle, taskStartsAt, createdAt } = entry;
  const actor = isolateText(actorName ?? t(actorId ? 'audit.someone' : 'safeguarding.serverCommand'));
  const subject = isolateText(subjectName ?? t('audit.someone'));
  const time = getLondonTime(createdAt);

  const lines = [
    KINDS_WITHOUT_BYLINE.includes(kind) ? time : `${time} · ${t('audit.by', { name: actor })}`,
    describeDetails(t, locale, entry),
    taskTitle && taskStartsAt
      ? t('audit.task', {
          title: isolateText(taskTitle),
          day: formatDayOf(taskStartsAt, locale),
        })
      : null,
  ];
  return {
    title: t(`audit.kinds.${kind}`, { replace: { actor, subject } }),
    description: lines.filter((line) => line !== null).join('\n'),
  };
}
