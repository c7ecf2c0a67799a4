import type * as chunkModule from './deferred-chunk';

type DeferredChunk = typeof chunkModule;

let chunk: DeferredChunk | Promise<DeferredChunk> | undefined;

/** A failed preload is not cached, so the first screen that needs the chunk downloads it again. */
export async function loadDeferredChunk(): Promise<DeferredChunk> {
  chunk = await import('./deferred-chunk');
  return chunk;
}

/** Returns the chunk, or until it has loaded a stable promise for React's `use`. */
export function getDeferredChunk(): DeferredChunk | Promise<DeferredChunk> {
  chunk ??= loadDeferredChunk();
  return chunk;
}
