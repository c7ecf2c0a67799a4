import { idSchema, instantInputSchema } from '@volunteer/core/schemas/fields';
import { z } from 'zod';
import { ApiError } from './api-error';

export const PAGE_SIZE = 20;
/** For a person's past signups, whose rows are scattered and rarely cached. */
export const HISTORY_PAGE_SIZE = 10;

type CursorKey = (string | number)[];

/** The sort key of a list ordered by an instant and then by id. */
export const instantAndIdKey = z.tuple([instantInputSchema, idSchema]);

/** Returns the sort key of the last row of the previous page, or undefined for the first page. */
export function parseCursor<Key>(cursor: string | undefined, keySchema: z.ZodType<Key>): Key | undefined {
  if (!cursor) return undefined;
  try {
    return keySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new ApiError('invalid_cursor', { field: 'cursor' });
  }
}

/** `rows` must be selected with a limit of `pageSize + 1`: the extra row signals a next page. */
export function toPage<Row>(rows: Row[], getKey: (row: Row) => CursorKey, pageSize = PAGE_SIZE) {
  const items = rows.slice(0, pageSize);
  const lastItem = items.at(-1);
  const nextCursor =
    lastItem && rows.length > pageSize
      ? Buffer.from(JSON.stringify(getKey(lastItem))).toString('base64url')
      : null;
  return { items, nextCursor };
}
