import { translateError, type ErrorCode, type ErrorParams } from '@volunteer/core/errors';
import type { Translator } from '@volunteer/core/messages/translator';

/** A failed request or a rejected rule. `field` is the path of the input that caused it. */
interface CodedError {
  code: ErrorCode;
  params?: ErrorParams;
  field?: string;
}

export function isCodedError(error: unknown): error is CodedError {
  return typeof error === 'object' && error !== null && 'code' in error && typeof error.code === 'string';
}

export function getErrorMessage(t: Translator, error: unknown): string {
  if (!isCodedError(error)) return t('common.unexpectedError');
  const message = translateError(t, error);
  // Native modules also throw errors with a `code`. i18next returns the key for those.
  return message === `errors.${error.code}` ? t('common.unexpectedError') : message;
}
