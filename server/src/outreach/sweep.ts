import type { Context } from '../context';
import { withTransaction } from '../db/transactions';
import { notifyWaitlist } from './notify-waitlist';
import { sendDigests } from './send-digests';

/** A cancellation or an edit notifies at once. This covers the other causes, such as a new lead. */
function notifyAllWaitlists(context: Context): Promise<void> {
  return withTransaction(context, (tx) => notifyWaitlist(tx));
}

export const outreachSweepSteps = [notifyAllWaitlists, sendDigests];
