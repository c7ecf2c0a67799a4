import type { Channel } from '@volunteer/core/schemas/delivery';

/** One notice on its way to one address. It is also the job payload, so it holds no personal data. */
export interface Delivery {
  noticeId: number;
  channel: Channel;
  /** Set for a push. */
  deviceId?: string;
}
