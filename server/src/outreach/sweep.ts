import type { Context } from '../context';

export const outreachSweepSteps: ((context: Context) => Promise<void>)[] = [];
