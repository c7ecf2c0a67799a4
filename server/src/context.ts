import type { Locale } from '@volunteer/core/locales';
import type { Instant } from '@volunteer/core/time/instant';
import type { FastifyBaseLogger } from 'fastify';
import type pg from 'pg';
import type { Viewer } from './access/viewer';
import type { AccessTokens } from './auth/access-tokens';
import type { CodeSender } from './auth/code-sender';
import type { Database } from './db/database';
import type { Notifier } from './delivery/notifier';
import type { ChangePublisher } from './events/change-publisher';
import type { Geocoder } from './postcodes/geocoder';
import type { Settings } from './settings';

export interface Clock {
  getNow(): Instant;
}

/** What an entry point chooses and hands to the server. */
export interface Dependencies {
  settings: Settings;
  logger: FastifyBaseLogger;
  pool: pg.Pool;
  db: Database;
  clock: Clock;
  codeSender: CodeSender;
  notifier: Notifier;
  /** Takes `db`, so that a transaction can look up a postcode without waiting for a second connection. */
  createGeocoder: (db: Database) => Geocoder;
}

/** Everything that lives as long as the process. */
export interface Services extends Dependencies {
  accessTokens: AccessTokens;
  changePublisher: ChangePublisher;
  serverStartedAt: Instant;
}

/** One request or job. The clock is read once, into `now`. */
export interface Context extends Services {
  now: Instant;
  /** The reader's locale. */
  locale: Locale;
  viewer: Viewer | null;
}

/** A request by a signed-in person. */
export interface ViewerContext extends Context {
  viewer: Viewer;
}
