import type { z } from 'zod';
import type { ErrorCode, ErrorParams } from '../errors';

interface IssueDescription {
  code: ErrorCode;
  params?: ErrorParams;
}

/** Maps a zod `issue` to an error code, so that forms and the API explain it in the same words. */
export function describeIssue(issue: z.core.$ZodIssue | z.core.$ZodRawIssue): IssueDescription {
  switch (issue.code) {
    case 'custom':
      // `withErrorCode` stores the description in `params`.
      return (issue.params as IssueDescription | undefined) ?? { code: 'invalid_value' };
    case 'too_small':
      return issue.origin === 'number' || issue.origin === 'int'
        ? { code: 'number_too_small', params: { minimum: Number(issue.minimum) } }
        : { code: 'required' };
    case 'too_big': {
      const params = { maximum: Number(issue.maximum) };
      if (issue.origin === 'string') return { code: 'text_too_long', params };
      return { code: issue.origin === 'array' ? 'too_many_entries' : 'number_too_large', params };
    }
    case 'invalid_type':
      return {
        code: issue.expected === 'number' || issue.expected === 'int' ? 'invalid_number' : 'invalid_value',
      };
    case 'invalid_format':
      return { code: ['date', 'time', 'datetime'].includes(issue.format) ? 'invalid_time' : 'invalid_value' };
    default:
      return { code: 'invalid_value' };
  }
}
