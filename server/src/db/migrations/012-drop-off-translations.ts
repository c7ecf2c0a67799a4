export const dropOffTranslationsMigration = `
alter table tasks add column drop_off_translations jsonb not null default '{}';
`;
