import type { Context } from '../context';
import { withTransaction } from '../db/transactions';
import { notifyWaitlists } from './notify-waitlist';
import { sendDigests } from './send-digests';

/** A cancellation or an edit notifies at once. This covers the other causes, such as a new lead. */
function notifyAllWaitlists(context: Context): Promise<void> {
  return withTransaction(context, (tx) => notifyWaitlists(tx));
}

export const outreachSweepSteps = [notifyAllWaitlists, sendDigests];
