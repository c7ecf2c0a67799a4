import type { Category } from '@volunteer/core/categories';
import type { NoticeKind, NoticeParams } from '@volunteer/core/notices';
import type { ReminderKind } from '@volunteer/core/signups/reminders';
import type { CancelReason, SignupStatus } from '@volunteer/core/signups/status';
import type { Instant } from '@volunteer/core/time/instant';
import type { Generated, GeneratedAlways, Selectable } from 'kysely';

interface SignupsTable {
  id: Generated<string>;
  /** Insertion order. */
  sequence: GeneratedAlways<number>;
  taskId: string;
  userId: string | null;
  guestName: string | null;
  slotStart: Instant;
  slotEnd: Instant;
  status: SignupStatus;
  cancelReason: CancelReason | null;
  confirmedAt: Instant | null;
  cancelledAt: Instant | null;
  startedAt: Instant | null;
  finishedAt: Instant | null;
  finishEstimated: Generated<boolean>;
  /** A trigger copies it from `dateAwards`. Null until the volunteer gives feedback. */
  datesAwarded: GeneratedAlways<number | null>;
  /** Triggers copy it from the task while the signup is finished. */
  taskCategory: GeneratedAlways<Category | null>;
  createdAt: Instant;
}
export type SignupRow = Selectable<SignupsTable>;
export type SignupSlot = Pick<SignupRow, 'id' | 'taskId' | 'userId' | 'status' | 'slotStart' | 'slotEnd'>;

interface PledgesTable {
  id: Generated<string>;
  taskId: string;
  itemNeedId: string;
  userId: string;
  quantity: number;
  received: Generated<boolean>;
  reminded: Generated<boolean>;
  createdAt: Instant;
}

interface NoticesTable {
  id: GeneratedAlways<number>;
  userId: string;
  kind: NoticeKind;
  params: NoticeParams;
  taskId: string | null;
  signupId: string | null;
  createdAt: Instant;
  readAt: Instant | null;
  /** False until the delivery jobs for this notice are queued. */
  dispatched: Generated<boolean>;
}

export interface SignupsTables {
  signups: SignupsTable;
  pledges: PledgesTable;
  notices: NoticesTable;
  /** A row is deleted when its reminder is sent or no longer applies. */
  reminders: { signupId: string; kind: ReminderKind; sendAt: Instant };
  feedback: { signupId: string; rating: number; text: string | null; issue: boolean; createdAt: Instant };
  dateAwards: { signupId: string; amount: number; awardedAt: Instant };
}
