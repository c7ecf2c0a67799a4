import type { Instant } from '@volunteer/core/time/instant';
import type { Generated } from 'kysely';

export interface OutreachTables {
  announcements: { id: Generated<string>; taskId: string; text: string; createdAt: Instant };
  waitlistEntries: { taskId: string; userId: string };
}
