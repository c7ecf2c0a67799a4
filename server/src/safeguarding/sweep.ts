import type { Context } from '../context';

export const safeguardingSweepSteps: ((context: Context) => Promise<void>)[] = [];
