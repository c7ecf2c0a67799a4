import { createHash } from 'node:crypto';
import type { ConcernInput, ConcernReceipt } from '@volunteer/core/schemas/concerns';
import { addMinutes, DAY } from '@volunteer/core/time/instant';
import type { ViewerContext } from '../../context';
import { withTransaction } from '../../db/transactions';
import { ApiError } from '../../http/api-error';
import { lockPerson } from '../../people/lock-person';
import { createConcern, listReaderIds } from './create-concern';

const MAX_CONCERNS_PER_DAY = 20;

/** The same input from the same person within 24 hours is a retry, and returns the first concern. */
export function raiseConcern(
  context: ViewerContext,
  source: 'app' | 'phone',
  input: ConcernInput,
): Promise<ConcernReceipt> {
  const requestHash = createHash('sha256').update(JSON.stringify(input)).digest('base64url');

  return withTransaction(context, async (tx) => {
    // Serialises the two requests of a double tap.
    await lockPerson(tx, context.viewer.id);
    const recentConcerns = await tx.db
      .selectFrom('concerns')
      .select(['id', 'requestHash'])
      .where('reporterId', '=', context.viewer.id)
      .where('source', '=', source)
      .where('status', '<>', 'closed')
      .where('createdAt', '>', addMinutes(tx.now, -DAY))
      .execute();

    const firstAttempt = recentConcerns.find((concern) => concern.requestHash === requestHash);
    if (!firstAttempt && source === 'app' && recentConcerns.length >= MAX_CONCERNS_PER_DAY) {
      throw new ApiError('concern_limit_reached', { status: 429 });
    }
    const id = firstAttempt?.id ?? (await createConcern(tx, { ...input, source, requestHash }));
    return { id, reachesCoordinator: (await listReaderIds(tx, id)).length > 0 };
  });
}
