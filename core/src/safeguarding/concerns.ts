export const CONCERN_SUBJECT_KINDS = [
  'organiser',
  'volunteer',
  'coordinator',
  'neighbour',
  'child',
  'other',
] as const;
export type ConcernSubjectKind = (typeof CONCERN_SUBJECT_KINDS)[number];

export const CONCERN_STATUSES = ['open', 'in_progress', 'closed'] as const;
export type ConcernStatus = (typeof CONCERN_STATUSES)[number];

export const CONCERN_SOURCES = ['app', 'feedback', 'phone'] as const;
export type ConcernSource = (typeof CONCERN_SOURCES)[number];

export const MAX_CONCERN_LENGTH = 4000;
export const MAX_SUBJECT_NAME_LENGTH = 100;
