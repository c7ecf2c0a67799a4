import type { Catalog, Translator } from './messages/translator';

/** Every `code` that the API can return. A locale compiles only if it translates all of them. */
export type ErrorCode = keyof Catalog['errors'];

/** Values for the placeholders in an error's message. */
export type ErrorParams = Record<string, string | number>;

export interface Rejection {
  ok: false;
  code: ErrorCode;
  params?: ErrorParams;
}

/** The result of a business rule: a rejection, or success with the fields of `Outcome`. */
export type Decision<Outcome = object> = ({ ok: true } & Outcome) | Rejection;

export function createRejection(code: ErrorCode, params?: ErrorParams): Rejection {
  return params ? { ok: false, code, params } : { ok: false, code };
}

export function translateError(t: Translator, error: { code: ErrorCode; params?: ErrorParams }): string {
  return t(`errors.${error.code}`, { replace: error.params ?? {} });
}
