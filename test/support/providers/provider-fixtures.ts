import { deliverySettings } from '@volunteer/server/delivery/settings';
import { z } from 'zod';

/** Long enough for a loaded machine. */
export const LONG_TIMEOUT_MS = 20_000;

/** For a provider that never answers. */
export const SHORT_TIMEOUT_MS = 300;

export const MESSAGE = {
  locale: 'en',
  title: 'Your task starts soon',
  body: 'You are helping on Saturday.',
  data: { path: '/tasks/1', noticeId: 7, signupId: 'signup-1' },
  silent: false,
  ttlSeconds: 7200,
};

export function createSenderSettings(environment) {
  return {
    PUBLIC_URL: 'https://volunteer.example.org',
    ...environment,
    ...z.object(deliverySettings).parse(environment),
  };
}
