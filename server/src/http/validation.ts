import { describeIssue } from '@volunteer/core/schemas/issues';
import type { FastifySchemaCompiler } from 'fastify';
import type { z } from 'zod';
import { ApiError } from './api-error';

const MAX_NESTING_DEPTH = 8;

/** Rejects excessive nesting, and text that PostgreSQL cannot store: NUL and lone surrogates. */
function assertStorable(value: unknown, path: string[]): void {
  if (path.length > MAX_NESTING_DEPTH) throw new ApiError('invalid_request');
  if (typeof value === 'string' && (value.includes('\0') || !value.isWellFormed())) {
    throw new ApiError('invalid_characters', { field: path.join('.') });
  }
  if (typeof value !== 'object' || value === null) return;
  for (const [key, child] of Object.entries(value)) assertStorable(child, [...path, key]);
}

/** Validates a body, query or path, and reports its first issue as an error code on a field. */
export const compileValidator: FastifySchemaCompiler<z.ZodType> = ({ schema }) => {
  return (input: unknown) => {
    assertStorable(input, []);
    // A request without a body is one with no fields.
    const result = schema.safeParse(input ?? {}, { reportInput: true });
    if (result.success) return { value: result.data };

    const [issue] = result.error.issues;
    if (!issue || issue.path.length === 0) throw new ApiError('invalid_request');
    const field = issue.path.join('.');
    if (issue.code !== 'custom' && issue.input === undefined) throw new ApiError('required', { field });
    const { code, params } = describeIssue(issue);
    throw new ApiError(code, { params, field });
  };
};
