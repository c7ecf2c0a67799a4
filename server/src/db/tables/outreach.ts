import type { Instant } from '@volunteer/core/time/instant';
import type { Day } from '@volunteer/core/time/london';
import type { Generated } from 'kysely';

export interface OutreachTables {
  announcements: { id: Generated<string>; taskId: string; text: string; createdAt: Instant };
  /** Triggers reset `notified` when the task fills, and delete the entry when the user joins or the task ends. */
  waitlistEntries: { taskId: string; userId: string; notified: Generated<boolean> };
  outreachRecipients: { userId: string; unsubscribeToken: Generated<string>; lastSentAt: Instant };
  digestRuns: { firstDay: Day; lastUserId: Generated<string>; completed: Generated<boolean> };
  calendarFeeds: { userId: string; token: string; createdAt: Instant };
}
