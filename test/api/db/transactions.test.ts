import { withTransaction } from '@volunteer/server/db/transactions';
import { createJobContext } from '@volunteer/server/services';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { useTestServer } from '../../support/use-test-server';

const app = useTestServer();

function runTransaction(work) {
  return withTransaction(createJobContext(app.services), work);
}

function insertUser({ db, now }) {
  return db
    .insertInto('users')
    .values({ contactEmail: 'a@example.org', locale: 'en', createdAt: now })
    .execute();
}

function divideByZero({ client }) {
  return client.query({ text: 'select 1 / 0' });
}

function listLocales(db) {
  return db.selectFrom('users').select('locale').execute();
}

test('statements started together run in the order written', async () => {
  const results = await runTransaction((tx) =>
    Promise.all([insertUser(tx), sql`update users set locale = 'tr'`.execute(tx.db), listLocales(tx.db)]),
  );

  expect(results.at(-1)).toEqual([{ locale: 'tr' }]);
});

test('a failing statement rolls back those started with it', async () => {
  const transaction = runTransaction((tx) => Promise.all([insertUser(tx), sql`select 1 / 0`.execute(tx.db)]));

  await expect(transaction).rejects.toThrow('division by zero');
  expect(await listLocales(app.db)).toEqual([]);
});

test('a statement first prepared in a failed transaction works afterwards', async () => {
  const selectNumber = (tx) => sql`select ${7}::int as value`.execute(tx.db);
  await expect(
    runTransaction((tx) => Promise.all([sql`select 1 / 0`.execute(tx.db), selectNumber(tx)])),
  ).rejects.toThrow();

  expect((await runTransaction(selectNumber)).rows).toEqual([{ value: 7 }]);
});

test('a deferred query runs ahead of later statements', async () => {
  const locales = await runTransaction(async (tx) => {
    await insertUser(tx);
    tx.deferQuery(tx.db.updateTable('users').set({ locale: 'ar' }));
    const { rows } = await tx.client.query({ text: 'select locale from users' });
    return rows;
  });

  expect(locales).toEqual([{ locale: 'ar' }]);
});

test('a deferred query that ends the work is committed', async () => {
  await runTransaction(async (tx) => {
    await insertUser(tx);
    tx.deferQuery(sql`update users set locale = 'tr'`);
  });

  expect(await listLocales(app.db)).toEqual([{ locale: 'tr' }]);
});

test('a deferred statement that fails rolls back the transaction', async () => {
  const transaction = runTransaction(async (tx) => {
    await insertUser(tx);
    tx.defer(divideByZero(tx));
  });

  await expect(transaction).rejects.toThrow('division by zero');
  expect(await listLocales(app.db)).toEqual([]);
});

test('the error of a deferred statement is reported instead of those that it causes', async () => {
  const transaction = runTransaction((tx) => {
    tx.defer(divideByZero(tx));
    return listLocales(tx.db);
  });

  await expect(transaction).rejects.toThrow('division by zero');
});

test('a statement that fails directly before the commit rolls back the transaction', async () => {
  const transaction = runTransaction(async (tx) => {
    await insertUser(tx);
    return tx.commitWith(divideByZero(tx));
  });

  await expect(transaction).rejects.toThrow('division by zero');
  expect(await listLocales(app.db)).toEqual([]);
});

test('an ended transaction rejects further statements', async () => {
  const endedTransaction = await runTransaction((tx) => Promise.resolve(tx));

  await expect(insertUser(endedTransaction)).rejects.toThrow('already ended');
});
