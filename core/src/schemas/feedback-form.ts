import { withErrorCode } from './fields';
import { feedbackSchema } from './signups';

/** The form requires the subject of a concern. The API does not, so that no concern is ever refused. */
export const feedbackFormSchema = feedbackSchema.refine(({ issue, about }) => !issue || about !== undefined, {
  ...withErrorCode('required'),
  path: ['about'],
});
