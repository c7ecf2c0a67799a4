import type { Channel } from '@volunteer/core/schemas/delivery';
import type { Instant } from '@volunteer/core/time/instant';
import type { Generated, GeneratedAlways } from 'kysely';
import type { PushChannel, WebPushKeys } from '../../delivery/notifier';

interface PushDevicesTable {
  id: Generated<string>;
  sessionId: string;
  channel: PushChannel;
  address: string;
  keys: WebPushKeys | null;
}

interface DeliveryFailuresTable {
  id: GeneratedAlways<number>;
  channel: Channel;
  reason: string;
  /** Null for a sign-in code. */
  noticeId: number | null;
  deviceId: string | null;
  failedAt: Instant;
}

export interface DeliveryTables {
  pushDevices: PushDevicesTable;
  /** Expo tickets whose receipts have not been read yet. */
  pushTickets: { id: string; noticeId: number; deviceId: string; sentAt: Instant };
  deliveryFailures: DeliveryFailuresTable;
  channelActivity: { channel: Channel; lastSentAt: Instant };
  sweepHeartbeat: { singleton: Generated<boolean>; completedAt: Instant };
}
