import { DAY } from '../time/instant';

export const MAX_CAPACITY = 1000;
export const MAX_ITEM_COUNT = 50;
export const MAX_QUANTITY = 10_000;
export const MAX_TASK_MINUTES = 31 * DAY;
