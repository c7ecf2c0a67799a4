import { DEFAULT_LOCALE, isLocale, type Locale } from '@volunteer/core/locales';
import type { FastifyRequest } from 'fastify';

/** The app sends its locale as the whole header. A browser's default list ranks below the account's locale. */
export function getRequestLocale(request: FastifyRequest, accountLocale?: Locale): Locale {
  const header = request.headers['accept-language'] ?? '';
  return [header, accountLocale, header.slice(0, 2)].find(isLocale) ?? DEFAULT_LOCALE;
}
