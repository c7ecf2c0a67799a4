import { z } from 'zod';
import { createPageSchema, idSchema } from './fields';
import { myTaskSchema, taskCardSchema, todayTaskSchema } from './tasks';

const pledgedTaskSchema = taskCardSchema.extend({
  dropOff: z.string().nullable(),
  myPledges: z.array(z.object({ itemId: idSchema, name: z.string(), quantity: z.number() })),
});
export type PledgedTask = z.infer<typeof pledgedTaskSchema>;

/** `items` pages through past and cancelled signups. The other lists are empty after the first page. */
export const myTasksSchema = createPageSchema(myTaskSchema).extend({
  today: z.array(todayTaskSchema),
  upcoming: z.array(myTaskSchema),
  pending: z.array(myTaskSchema),
  pledged: z.array(pledgedTaskSchema),
});
export type MyTasks = z.infer<typeof myTasksSchema>;

/** `items` pages through the awards, newest first. `awaitingFeedback` is empty after the first page. */
export const myDatesSchema = createPageSchema(myTaskSchema).extend({
  total: z.number(),
  awaitingFeedback: z.array(myTaskSchema),
});
export type MyDates = z.infer<typeof myDatesSchema>;
