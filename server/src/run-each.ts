/** Runs `work` on each of `items` in turn. A failure does not skip the rest, and is thrown at the end. */
export async function runEach<Item>(
  items: Iterable<Item>,
  work: (item: Item) => Promise<unknown>,
): Promise<void> {
  const errors: unknown[] = [];
  for (const item of items) await work(item).catch((error: unknown) => errors.push(error));
  if (errors.length > 0) {
    throw new AggregateError(errors, `work failed for ${errors.length} items`, { cause: errors[0] });
  }
}
