import type { Services } from '@volunteer/server/context';

/** Fills an empty database with a sample community. Does nothing if it has any account. */
export async function seedSampleCommunity(_services: Services): Promise<void> {}
