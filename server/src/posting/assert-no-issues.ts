import type { TaskIssue } from '@volunteer/core/tasks/task-issues';
import { ApiError } from '../http/api-error';

export function assertNoIssues([issue]: TaskIssue[]): void {
  if (issue) throw new ApiError(issue.code, { field: issue.field, params: issue.params });
}
