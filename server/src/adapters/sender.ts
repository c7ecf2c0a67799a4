import type { CodeSender } from '../auth/code-sender';
import { DeliveryError } from '../delivery/delivery-error';
import type { Notifier } from '../delivery/notifier';

/** The adapter of one channel. */
export interface Sender extends Pick<Notifier, 'send'> {
  close?: () => void | Promise<void>;
}

/** The adapter of a channel that also carries sign-in codes. */
export type ContactSender = Sender & Pick<CodeSender, 'sendCode'>;

/** Bounds the total time of `promise`. The client libraries bound only each idle period. */
export function withTimeout<Result>(promise: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new DeliveryError('transient', 'ETIMEDOUT')), timeoutMs);
    promise.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
