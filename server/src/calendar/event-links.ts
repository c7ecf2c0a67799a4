import type { EventLinkQuery } from '@volunteer/core/schemas/outreach';
import { addMinutes, isBefore } from '@volunteer/core/time/instant';
import { areHashesEqual, computeKeyedHash } from '../auth/keyed-hash';
import type { Context, ViewerContext } from '../context';

const LIFETIME_MINUTES = 10;

function computeSignature({ settings }: Context, claims: Omit<EventLinkQuery, 'signature'>): string {
  return computeKeyedHash(
    settings.SECRET,
    'calendar-event',
    `${claims.userId} ${claims.taskId} ${claims.expiresAt}`,
  );
}

/** The phone app opens this link in the system browser, which has no access token. */
export function createEventLink(context: ViewerContext, taskId: string): { path: string } {
  const claims = {
    userId: context.viewer.id,
    taskId,
    expiresAt: addMinutes(context.now, LIFETIME_MINUTES),
  };
  const query = new URLSearchParams({ ...claims, signature: computeSignature(context, claims) });
  return { path: `/api/calendar/event.ics?${query.toString()}` };
}

export function isEventLinkValid(context: Context, query: EventLinkQuery): boolean {
  return (
    isBefore(context.now, query.expiresAt) &&
    areHashesEqual(query.signature, computeSignature(context, query))
  );
}
