import type { ClientPathsWithMethod, MethodResponse } from 'openapi-fetch';
import type { Api } from './api';
import type { paths } from './api-types';

export type QueryPath = ClientPathsWithMethod<Api, 'get'>;
export type QueryData<Path extends QueryPath> = MethodResponse<Api, 'get', Path>;
export type QueryParams<Path extends QueryPath> = paths[Path]['get']['parameters'];

export interface RequestParams {
  path?: object;
  query?: object;
}

interface QueryKey {
  /** Part of every key, so that one user's data is never served to another. */
  userId: string | null;
  path: QueryPath;
  params: RequestParams;
  /** Whether the cached value is an array of pages. */
  isPaged: boolean;
}

export function serializeQueryKey({ userId, path, params, isPaged }: QueryKey): string {
  return JSON.stringify({ userId, path, params, isPaged });
}

export function parseQueryKey(key: string): QueryKey {
  return JSON.parse(key) as QueryKey;
}

export async function fetchQuery<Data>(api: Api, path: QueryPath, params: RequestParams): Promise<Data> {
  // TypeScript cannot resolve GET for a generic path. The hooks' signatures check `path` against `params`.
  const get = api.GET as (path: string, init: { params: RequestParams }) => Promise<{ data: unknown }>;
  return (await get(path, { params })).data as Data;
}
