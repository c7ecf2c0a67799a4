import type { Instant } from '@volunteer/core/time/instant';
import type { Day } from '@volunteer/core/time/london';
import type { Generated, GeneratedAlways } from 'kysely';

export type AuditKind =
  | 'role_changed'
  | 'dbs_changed'
  | 'suspended'
  | 'restored'
  | 'attendance_corrected'
  | 'address_shown'
  | 'phone_shown';

export type AuditDetails = Record<string, string | number | boolean | null>;

interface AuditEntriesTable {
  id: GeneratedAlways<number>;
  kind: AuditKind;
  actorId: string | null;
  actorName: string | null;
  subjectId: string | null;
  subjectName: string | null;
  taskId: string | null;
  details: Generated<AuditDetails>;
  disclosureDay: Day | null;
  createdAt: Instant;
}

interface ConcernsTable {
  id: Generated<string>;
  reporterId: string | null;
  taskId: string | null;
  signupId: string | null;
  about: string | null;
  text: string;
  createdAt: Instant;
}

export interface SafeguardingTables {
  auditEntries: AuditEntriesTable;
  concerns: ConcernsTable;
}
