import type { Context } from '../context';

export const reminderSweepSteps: ((context: Context) => Promise<void>)[] = [];
