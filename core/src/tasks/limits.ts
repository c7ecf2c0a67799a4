import { DAY } from '../time/instant';

export const MAX_CAPACITY = 1000;
export const MAX_ITEM_COUNT = 50;
export const MAX_QUANTITY = 10_000;
export const MAX_TASK_DAYS = 31;
export const MAX_TASK_MINUTES = MAX_TASK_DAYS * DAY;
export const MAX_REPEAT_DAYS = 100;
