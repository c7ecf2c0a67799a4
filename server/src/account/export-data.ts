import type { DataExport } from '@volunteer/core/schemas/account';
import { renderNotice } from '@volunteer/core/notices';
import { sql } from 'kysely';
import type { ViewerContext } from '../context';
import type { Database } from '../db/database';
import { isConcernVisibleTo } from '../safeguarding/concern-visibility';
import { getMe } from './get-me';

function selectVolunteering(db: Database, userId: string) {
  const signups = db.selectFrom('signups').where('signups.userId', '=', userId).orderBy('signups.slotEnd');
  return {
    signups: signups
      .innerJoin('tasks', 'tasks.id', 'signups.taskId')
      .select(['signups.id', 'taskId', 'title', 'category', 'slotStart', 'slotEnd', 'signups.status'])
      .select(['signups.createdAt', 'confirmedAt', 'cancelledAt', 'cancelReason'])
      .select(['startedAt', 'finishedAt', 'finishEstimated']),
    feedback: signups.innerJoin('feedback', 'feedback.signupId', 'signups.id').selectAll('feedback'),
    dates: signups.innerJoin('dateAwards', 'dateAwards.signupId', 'signups.id').selectAll('dateAwards'),
    reminders: signups.innerJoin('reminders', 'reminders.signupId', 'signups.id').selectAll('reminders'),
    visitAlerts: signups
      .innerJoin('visitAlerts', 'visitAlerts.signupId', 'signups.id')
      .select(['signupId', 'kind', 'dueAt', 'escalatedAt', 'clearedAt']),
    visitCheckOuts: signups.innerJoin('visitCheckOuts', 'signupId', 'signups.id').select('signupId'),
    childrenLimitWarnings: signups
      .innerJoin('childrenLimitWarnings', 'signupId', 'signups.id')
      .select('signupId'),
    pledges: db
      .selectFrom('pledges')
      .innerJoin('itemNeeds', 'itemNeeds.id', 'pledges.itemNeedId')
      .select(['pledges.taskId', 'name', 'quantity', 'received', 'createdAt'])
      .where('userId', '=', userId),
    waitlistEntries: db.selectFrom('waitlistEntries').select('taskId').where('userId', '=', userId),
  };
}

function selectOrganising(db: Database, userId: string) {
  return {
    tasks: db
      .selectFrom('tasks')
      .select(['id', 'title', 'description', 'category', 'startsAt', 'endsAt', 'areaName', 'status'])
      .select((eb) => [
        eb('organiserId', 'is not distinct from', userId).as('isOrganiser'),
        eb('leadId', 'is not distinct from', userId).as('isLead'),
        sql`read_organiser_contact(id, ${userId})`.as('organiserContact'),
      ])
      .where((eb) => eb.or([eb('organiserId', '=', userId), eb('leadId', '=', userId)]))
      .orderBy('startsAt'),
    announcements: db
      .selectFrom('announcements')
      .innerJoin('tasks', 'tasks.id', 'announcements.taskId')
      .select(['taskId', 'text', 'announcements.createdAt'])
      .where('tasks.organiserId', '=', userId),
    formerOrganisers: db.selectFrom('formerOrganisers').select('taskId').where('userId', '=', userId),
    leadWarnings: db.selectFrom('leadWarnings').select('seriesOrTaskId').where('leadId', '=', userId),
  };
}

/** Omits other people's names, coordinators' notes, and every concern that is about `userId`. */
function selectSafeguarding(db: Database, userId: string) {
  const auditEntries = db.selectFrom('auditEntries').select(['kind', 'taskId', 'createdAt']).orderBy('id');
  return {
    concerns: db
      .selectFrom('concerns')
      .select(['taskId', 'about', 'aboutName', 'text', 'createdAt'])
      .where('reporterId', '=', userId)
      .where('source', '<>', 'phone')
      .where(isConcernVisibleTo(userId)),
    auditEntries: auditEntries.select('details').where('subjectId', '=', userId),
    auditedActions: auditEntries.where('actorId', '=', userId),
    dbsRequests: db.selectFrom('dbsRequests').select(['taskId', 'createdAt']).where('userId', '=', userId),
    dbsExpiryWarnings: db
      .selectFrom('dbsExpiryWarnings')
      .select(['expiry', 'thresholdDays'])
      .where('userId', '=', userId),
  };
}

/** Omits tokens and keys, because an exported file is often passed on. */
function selectDevices(db: Database, userId: string) {
  const sessions = db.selectFrom('sessions').where('userId', '=', userId);
  return {
    oneTimeCodes: db.selectFrom('oneTimeCodes').select(['address', 'sentAt']).where('userId', '=', userId),
    sessions: sessions.select(['platform', 'isBrowser', 'createdAt', 'rotatedAt', 'expiresAt']),
    pushDevices: sessions
      .innerJoin('pushDevices', 'sessionId', 'sessions.id')
      .select(['platform', 'channel']),
    calendarFeeds: db.selectFrom('calendarFeeds').select('createdAt').where('userId', '=', userId),
    outreachRecipients: db.selectFrom('outreachRecipients').select('lastSentAt').where('userId', '=', userId),
  };
}

async function listNotices({ db, locale, viewer }: ViewerContext) {
  const notices = await db
    .selectFrom('notices')
    .select(['kind', 'params', 'taskId', 'createdAt', 'readAt'])
    .where('userId', '=', viewer.id)
    .orderBy('id')
    .execute();
  return notices.map(({ params, ...notice }) => ({
    ...notice,
    ...renderNotice({ kind: notice.kind, params }, locale),
  }));
}

export async function exportData(context: ViewerContext): Promise<DataExport> {
  const { db, now, viewer } = context;
  const queries = {
    ...selectVolunteering(db, viewer.id),
    ...selectOrganising(db, viewer.id),
    ...selectSafeguarding(db, viewer.id),
    ...selectDevices(db, viewer.id),
  };
  const records: DataExport['records'] = {};
  // One at a time, so that an export never holds more than one pooled connection.
  for (const [name, query] of Object.entries(queries)) records[name] = await query.execute();
  records.notices = await listNotices(context);
  return { exportedAt: now, profile: await getMe(db, viewer.id), records };
}
