import type { Translator } from '@volunteer/core/messages/translator';
import { canShareDetails } from '@volunteer/core/outreach/share-message';
import { ICalCalendar, ICalEventStatus, ICalEventTransparency, type ICalEventData } from 'ical-generator';
import type { CalendarEntry } from './list-calendar-entries';

const REFRESH_INTERVAL_SECONDS = 3600;

const EVENT_STATUSES: Record<CalendarEntry['state'], ICalEventStatus> = {
  pending: ICalEventStatus.TENTATIVE,
  confirmed: ICalEventStatus.CONFIRMED,
  pledged: ICalEventStatus.CONFIRMED,
  cancelled: ICalEventStatus.CANCELLED,
};

const UTC_TIME_ZONE = `BEGIN:VTIMEZONE
TZID:Etc/UTC
BEGIN:STANDARD
DTSTART:19700101T000000
TZOFFSETFROM:+0000
TZOFFSETTO:+0000
END:STANDARD
END:VTIMEZONE`;

interface RenderOptions {
  t: Translator;
  publicUrl: string;
  /** Only a feed is named, because some apps import a named file as a new calendar. */
  isFeed: boolean;
}

function toEvent(entry: CalendarEntry, { t, publicUrl }: RenderOptions): ICalEventData {
  const url = `${publicUrl}/tasks/${entry.taskId}`;
  const hasDetails = canShareDetails(entry);
  const title = hasDetails ? entry.title : t('outreach.event.name');
  const blocksTime = entry.state === 'confirmed' || entry.state === 'pending';
  return {
    id: entry.uid,
    sequence: entry.sequence,
    stamp: entry.revisedAt,
    start: entry.startsAt,
    end: entry.endsAt,
    status: EVENT_STATUSES[entry.state],
    transparency: blocksTime ? ICalEventTransparency.OPAQUE : ICalEventTransparency.TRANSPARENT,
    // Not every calendar app displays STATUS.
    summary: entry.state === 'confirmed' ? title : t(`outreach.event.${entry.state}`, { title }),
    location: hasDetails ? entry.areaName : null,
    description: `${t('outreach.event.description')}\n${url}`,
    url,
  };
}

export function renderCalendar(entries: CalendarEntry[], options: RenderOptions): string {
  const calendar = new ICalCalendar({
    prodId: { company: 'Volunteer', product: 'Tasks' },
    events: entries.map((entry) => toEvent(entry, options)),
  });
  if (options.isFeed) calendar.name(options.t('outreach.event.name')).ttl(REFRESH_INTERVAL_SECONDS);
  // RFC 5545 requires at least one component, and a line break after the last line.
  if (entries.length === 0) calendar.timezone({ name: 'Etc/UTC', generator: () => UTC_TIME_ZONE });
  return `${calendar.toString()}\r\n`;
}
