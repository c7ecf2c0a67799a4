import type * as en from '../en/my-tasks';
import type { Translation } from '../translation';

export const myTasks: Translation<typeof en.myTasks, 'ar'> = {};
