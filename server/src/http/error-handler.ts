import { translateError } from '@volunteer/core/errors';
import { getTranslator } from '@volunteer/core/messages/all-translators';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isConcurrentChange, isDatabaseUnavailable } from '../db/errors';
import { ApiError } from './api-error';
import { getRequestLocale } from './locale';

function toApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) return error;
  if (error.statusCode === 413 || error.statusCode === 414)
    return new ApiError('request_too_large', { status: error.statusCode });
  if (error.statusCode !== undefined && error.statusCode < 500)
    return new ApiError('invalid_request', { status: error.statusCode });
  if (isConcurrentChange(error)) return new ApiError('conflict');
  return new ApiError(isDatabaseUnavailable(error) ? 'service_unavailable' : 'internal_error');
}

/** Answers every failure with an RFC 9457 problem document in the reader's language. */
export function handleError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const apiError = toApiError(error);
  const { status, code, params, field } = apiError;
  if (status >= 500) request.log.error({ err: error }, 'Request failed');

  const locale = getRequestLocale(request, request.viewer?.locale);
  const title = translateError(getTranslator(locale), apiError);
  void reply
    .code(status)
    .type('application/problem+json')
    .send(JSON.stringify({ status, code, title, params, field }));
}
