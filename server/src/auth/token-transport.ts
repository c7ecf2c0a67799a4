import type { CookieSerializeOptions } from '@fastify/cookie';
import { SESSION_LIFETIME_DAYS } from '@volunteer/core/accounts/retention';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Settings } from '../settings';
import type { Credentials } from './credentials';

const COOKIE_NAME = 'refresh_token';
const SECONDS_PER_DAY = 86_400;

/** Another origin cannot send this header, so requiring it also rules out cross-site request forgery. */
export function usesCookieTransport(request: FastifyRequest): boolean {
  return request.headers['x-refresh-token-transport'] === 'cookie';
}

function getCookieOptions(settings: Settings): CookieSerializeOptions {
  return {
    path: '/api/auth',
    httpOnly: true,
    sameSite: 'strict',
    secure: new URL(settings.PUBLIC_URL).protocol === 'https:',
  };
}

export function readRefreshToken(request: FastifyRequest, bodyToken: string | undefined): string {
  return (usesCookieTransport(request) ? request.cookies[COOKIE_NAME] : bodyToken) ?? '';
}

/** Returns the reply's body. A browser gets the refresh token as a cookie, which scripts cannot read. */
export function deliverCredentials(reply: FastifyReply, settings: Settings, credentials: Credentials) {
  if (!usesCookieTransport(reply.request)) return credentials;
  const { refreshToken, ...body } = credentials;
  const maxAge = SESSION_LIFETIME_DAYS * SECONDS_PER_DAY;
  void reply.setCookie(COOKIE_NAME, refreshToken, { ...getCookieOptions(settings), maxAge });
  return body;
}

export function clearRefreshCookie(reply: FastifyReply, settings: Settings): void {
  void reply.clearCookie(COOKIE_NAME, getCookieOptions(settings));
}
