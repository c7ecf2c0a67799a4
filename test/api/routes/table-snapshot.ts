const TABLES_QUERY = `
  select quote_ident(table_name) as name, string_agg(quote_ident(column_name), ', ') as columns
  from information_schema.columns join information_schema.tables using (table_schema, table_name)
  where table_schema = 'public' and table_type = 'BASE TABLE' and is_generated = 'NEVER'
  group by table_name`;

const TRIGGER_TABLES_QUERY =
  'select distinct tgrelid::regclass as name from pg_trigger where not tgisinternal';

/** Foreign keys are checked at the end of a statement, so the order of `statements` does not matter. */
function combineStatements(statements) {
  return `with ${statements.map((statement, index) => `step${index} as (${statement})`).join(', ')} select`;
}

/** Copies every table. Restoring the copy is much quicker than repeating the requests that filled them. */
export async function createTableSnapshot(pool) {
  const { rows: tables } = await pool.query(TABLES_QUERY);
  const { rows: triggerTables } = await pool.query(TRIGGER_TABLES_QUERY);
  const copyStatements = tables.map(({ name }) => `create table snapshot.${name} as table ${name}`);
  await pool.query(['create schema snapshot', ...copyStatements].join(';'));

  const restoreScript = [
    'set local synchronous_commit = off',
    ...triggerTables.map(({ name }) => `alter table ${name} disable trigger user`),
    combineStatements(tables.map(({ name }) => `delete from ${name}`)),
    combineStatements(
      tables.map(
        ({ name, columns }) =>
          `insert into ${name} (${columns}) overriding system value select ${columns} from snapshot.${name}`,
      ),
    ),
    ...triggerTables.map(({ name }) => `alter table ${name} enable trigger user`),
  ].join(';');

  return { restore: () => pool.query(restoreScript) };
}
