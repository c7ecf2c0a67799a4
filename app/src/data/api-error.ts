import type { ErrorCode, ErrorParams } from '@volunteer/core/errors';

export interface Problem {
  /** The HTTP status, or 0 if no response arrived. */
  status: number;
  code: ErrorCode;
  params?: ErrorParams;
  /** The request field that caused the error. */
  field?: string;
}

/** A failed request. `translateError(t, error)` gives its text in the reader's language. */
export class ApiError extends Error implements Problem {
  readonly status: number;
  readonly code: ErrorCode;
  readonly params?: ErrorParams;
  readonly field?: string;

  constructor({ status, code, params, field }: Problem, options?: ErrorOptions) {
    super(`Request failed with status ${status} and code ${code}`, options);
    this.status = status;
    this.code = code;
    this.params = params;
    this.field = field;
  }

  /** Whether the same request can succeed later. */
  get isTransient(): boolean {
    return this.status === 0 || this.status === 429 || this.status >= 500;
  }
}

/** Wraps any other exception, such as a failure to save a file, so that a screen can show it. */
export function toApiError(error: unknown): ApiError {
  return error instanceof ApiError
    ? error
    : new ApiError({ status: 0, code: 'device_error' }, { cause: error });
}
