import type { CodeChannel } from '@volunteer/core/accounts/codes';
import type { Category } from '@volunteer/core/categories';
import type { Language, Locale } from '@volunteer/core/locales';
import type { Role } from '@volunteer/core/roles';
import type { Me } from '@volunteer/core/schemas/account';
import type { ClientDevice } from '@volunteer/core/schemas/auth';
import type { DbsCoverage } from '@volunteer/core/signups/eligibility';
import type { Availability } from '@volunteer/core/tasks/availability';
import type { Instant } from '@volunteer/core/time/instant';
import type { Day } from '@volunteer/core/time/london';
import type { Generated, GeneratedAlways, Selectable } from 'kysely';

interface UsersTable {
  id: Generated<string>;
  contactEmail: string | null;
  contactPhone: string | null;
  role: Generated<Role>;
  locale: Locale;
  displayName: string | null;
  searchName: string | null;
  postcode: string | null;
  areaName: string | null;
  areaLat: number | null;
  areaLng: number | null;
  radiusKm: Generated<Me['radiusKm']>;
  languages: Generated<Language[]>;
  interests: Generated<Category[]>;
  availability: Generated<Availability>;
  availabilityMask: Generated<number>;
  alertPreference: Generated<Me['alertPreference']>;
  profileComplete: GeneratedAlways<boolean>;
  privacyAgreedAt: Instant | null;
  dbsVerified: Generated<boolean>;
  dbsExpiry: Day | null;
  dbsCovers: DbsCoverage | null;
  dbsVerifiedBy: string | null;
  dbsVerifiedAt: Instant | null;
  suspended: Generated<boolean>;
  suspensionReason: string | null;
  createdAt: Instant;
}
export type UserRow = Selectable<UsersTable>;

export const CONTACT_COLUMNS = { email: 'contactEmail', sms: 'contactPhone' } as const;

interface SessionsTable {
  id: Generated<string>;
  userId: string;
  generation: Generated<number>;
  exchangedGeneration: number | null;
  platform: Generated<ClientDevice['platform']>;
  isBrowser: Generated<boolean>;
  createdAt: Instant;
  rotatedAt: Instant | null;
  expiresAt: Instant;
}
export type SessionRow = Selectable<SessionsTable>;

export interface OneTimeCodesTable {
  /** The `requestId` of the API. */
  id: string;
  channel: CodeChannel;
  address: string;
  contactHash: string;
  codeHash: string;
  userId: string | null;
  locale: Locale;
  attemptCount: Generated<number>;
  sentAt: Instant;
}

interface CodeCountersTable {
  contactHash: string;
  sentCount: Generated<number>;
  failureCount: Generated<number>;
  expiresAt: Instant;
}

export interface AccountsTables {
  users: UsersTable;
  sessions: SessionsTable;
  oneTimeCodes: OneTimeCodesTable;
  codeCounters: CodeCountersTable;
  suspendedContacts: { contactHash: string; deletedAt: Instant };
  rateLimits: { key: string; points: number; expire: number | null };
}
