import type { Locale } from './locales';
import { getTranslator } from './messages/all-translators';
import type { Catalog } from './messages/translator';
import { formatDayAndTimeRange, formatDayWithYear } from './time/format';
import type { Instant } from './time/instant';
import type { Day } from './time/london';

export type NoticeKind = keyof Catalog['notices'];

/** A notice can appear on a lock screen, so `params` holds no title, category, name or private field. */
export interface NoticeParams {
  /** With `endsAt`, fills `{{when}}`. */
  startsAt?: Instant;
  endsAt?: Instant;
  /** With `previousEndsAt`, fills `{{previousWhen}}`. */
  previousStartsAt?: Instant;
  previousEndsAt?: Instant;
  areaName?: string;
  previousAreaName?: string;
  day?: Day;
  total?: number;
  /** Above 0, appends that the notice also applies to this many later tasks of the series. */
  laterCount?: number;
  /** Appends the reminder to phone the recipient of a home task, who does not use the app. */
  phoneRecipient?: boolean;
}

/** Notices are stored as `kind` and `params`, and rendered in the reader's locale when read or sent. */
export function renderNotice({ kind, params }: { kind: NoticeKind; params: NoticeParams }, locale: Locale) {
  const t = getTranslator(locale);
  const formatRange = (start?: Instant, end?: Instant) =>
    start && end && formatDayAndTimeRange(start, end, locale);
  const replace = {
    ...params,
    when: formatRange(params.startsAt, params.endsAt),
    previousWhen: formatRange(params.previousStartsAt, params.previousEndsAt),
    day: params.day && formatDayWithYear(params.day, locale),
  };
  const sentences = [
    t(`notices.${kind}.body`, { replace }),
    params.laterCount && t('roster.appliesToLater', { number: params.laterCount }),
    params.phoneRecipient && t('signups.phoneRecipient'),
  ];
  return { title: t(`notices.${kind}.title`, { replace }), body: sentences.filter(Boolean).join(' ') };
}
