/** `transient` is retried, `permanent` is not, and `unregistered` also deletes the push device. */
export type FailureKind = 'transient' | 'permanent' | 'unregistered';

/**
 * A failed send. `reason` is stored and logged, so it holds the provider's error code and never its
 * error text, which usually quotes the recipient. For the same reason there is no `cause`.
 */
export class DeliveryError extends Error {
  readonly kind: FailureKind;
  readonly reason: string;

  constructor(kind: FailureKind, reason: string) {
    super(`Delivery failed (${kind}): ${reason}`);
    this.kind = kind;
    this.reason = reason;
  }
}

/** Treats an unclassified `error` as transient, so that the message is retried rather than lost. */
export function toDeliveryError(error: unknown): DeliveryError {
  if (error instanceof DeliveryError) return error;
  return new DeliveryError('transient', error instanceof Error ? error.name : 'Error');
}

/** An undefined `statusCode` means that no response arrived. */
export function classifyHttpStatus(statusCode: number | undefined): FailureKind {
  const isTransient = statusCode === undefined || [408, 429].includes(statusCode) || statusCode >= 500;
  return isTransient ? 'transient' : 'permanent';
}
