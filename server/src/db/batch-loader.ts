import DataLoader from 'dataloader';

/** Loads that are requested in the same iteration of the event loop share one `loadBatch`. Nothing is cached. */
export function createBatchLoader<Key, Value>(
  loadBatch: (keys: readonly Key[]) => Promise<Value[]>,
  maxBatchSize = Infinity,
): DataLoader<Key, Value> {
  return new DataLoader(loadBatch, { cache: false, batchScheduleFn: setImmediate, maxBatchSize });
}
