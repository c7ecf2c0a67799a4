import type { ClientDevice } from '@volunteer/core/schemas/auth';
import type { FastifyRequest } from 'fastify';
import { usesCookieTransport } from './token-transport';

// The first match wins: Android also reports Linux, and iOS also reports Mac OS X. okhttp and CFNetwork
// are the HTTP clients of the phone app.
const PLATFORM_PATTERNS: [ClientDevice['platform'], RegExp][] = [
  ['android', /Android|okhttp/],
  ['ios', /iPhone|iPad|CFNetwork/],
  ['windows', /Windows/],
  ['mac', /Macintosh/],
  ['linux', /Linux|CrOS/],
];

/** Keeps only what a person needs to recognise their device in a list. */
export function getClientDevice(request: FastifyRequest): ClientDevice {
  const userAgent = request.headers['user-agent'] ?? '';
  const platform = PLATFORM_PATTERNS.find(([, pattern]) => pattern.test(userAgent))?.[0] ?? 'unknown';
  return { platform, isBrowser: usesCookieTransport(request) };
}
