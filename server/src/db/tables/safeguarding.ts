import type { AuditKind } from '@volunteer/core/safeguarding/audit';
import type { ConcernSource, ConcernStatus, ConcernSubjectKind } from '@volunteer/core/safeguarding/concerns';
import type { VisitAlertKind } from '@volunteer/core/safeguarding/visit-alerts';
import type { Instant } from '@volunteer/core/time/instant';
import type { Day } from '@volunteer/core/time/london';
import type { Generated, GeneratedAlways } from 'kysely';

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
  requestHash: string | null;
  source: ConcernSource;
  /** For the source `phone`, the coordinator who logged the call. */
  reporterId: string | null;
  reporterName: string | null;
  caller: string | null;
  taskId: string | null;
  /** Set when the feedback of this signup raised the concern. */
  signupId: string | null;
  about: ConcernSubjectKind | null;
  /** As the reporter typed it. */
  aboutName: string | null;
  text: string;
  status: Generated<ConcernStatus>;
  outcome: string | null;
  createdAt: Instant;
  closedAt: Instant | null;
}

interface ConcernNotesTable {
  id: GeneratedAlways<number>;
  concernId: string;
  authorId: string | null;
  authorName: string | null;
  text: string;
  status: ConcernStatus | null;
  subjectName: string | null;
  createdAt: Instant;
}

interface VisitAlertsTable {
  id: GeneratedAlways<number>;
  taskId: string;
  signupId: string | null;
  kind: VisitAlertKind;
  dueAt: Instant;
  escalatedAt: Instant | null;
  clearedAt: Instant | null;
}

export interface SafeguardingTables {
  auditEntries: AuditEntriesTable;
  concerns: ConcernsTable;
  concernSubjects: { concernId: string; userId: string | null; name: string | null };
  concernNotes: ConcernNotesTable;
  /** Written by a trigger. */
  formerOrganisers: { taskId: string; userId: string | null };
  visitAlerts: VisitAlertsTable;
  visitCheckOuts: { signupId: string };
  dbsRequests: { userId: string; taskId: string | null; createdAt: Instant };
  dbsExpiryWarnings: { userId: string; expiry: Day; thresholdDays: number };
  childrenLimitWarnings: { signupId: string };
  leadWarnings: { leadId: string; seriesOrTaskId: string };
  safeguardingContacts: { position: number; name: string; title: string; phone: string; email: string };
}
