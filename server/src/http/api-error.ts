import type { Decision, ErrorCode, ErrorParams } from '@volunteer/core/errors';

const STATUS_BY_CODE: Partial<Record<ErrorCode, number>> = {
  invalid_request: 400,
  unauthenticated: 401,
  forbidden: 403,
  account_suspended: 403,
  self_approval: 403,
  not_found: 404,
  request_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
};

interface ApiErrorOptions {
  params?: ErrorParams;
  /** The dotted path of the input that is at fault. */
  field?: string;
  /** Defaults to the status of `code` in the table above, else 400 with a `field`, else 409. */
  status?: number;
}

/** An expected failure. Throwing it rolls back the transaction and answers with a problem document. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly status: number;
  readonly params?: ErrorParams;
  readonly field?: string;

  constructor(code: ErrorCode, { params, field, status }: ApiErrorOptions = {}) {
    super(code);
    this.code = code;
    this.params = params;
    this.field = field;
    this.status = status ?? STATUS_BY_CODE[code] ?? (field === undefined ? 409 : 400);
  }
}

export function assertAllowed<Result extends Decision>(
  decision: Result,
): asserts decision is Extract<Result, { ok: true }> {
  if (!decision.ok) throw new ApiError(decision.code, { params: decision.params });
}
