import { createDatabase } from '@volunteer/server/db/database';
import { createMaintenancePool } from '@volunteer/server/db/pool';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { seedCommunity } from '../../../bench/data/seed-community';
import { callReportRoutes, callScreenRoutes, listOperations } from '../../../bench/scenario/run-scenario';
import { createFakeClock } from '../../../dev/fakes/fake-clock';
import { runDueWork } from '../../../dev/run-due-work';
import { createTestServer } from '../../support/test-server';
import { countQueries } from './query-counter';

const FEW_ROWS = {
  personCount: 30,
  organiserCount: 4,
  openTaskCount: 4,
  openTaskInterval: 2,
  historyDays: 20,
};
const MANY_ROWS = { ...FEW_ROWS, personCount: 100, openTaskCount: 100, openTaskInterval: 6 };

// The scenario suspends a random person, whose kinds of signup decide which queries run.
// multi-task-query-counts.test.ts counts a suspension on fixed data instead.
const SUSPENSION_LABEL = 'PATCH /api/people/{id}';

/** Runs the benchmark's scenario on a community of `size`, and records the queries of each call by label. */
async function countScenarioQueries(size, groupSize) {
  const app = await createTestServer({ clock: createFakeClock() });
  const seedPool = createMaintenancePool(app.databaseUrl);
  const queryCounts = {};
  const calledOperations = new Set();

  async function observeCall({ label, operation }, sendRequest) {
    let response;
    const queryCount = await countQueries(async () => {
      response = await sendRequest();
    });
    queryCounts[label] = Math.max(queryCounts[label] ?? 0, queryCount);
    calledOperations.add(operation);
    return response;
  }

  try {
    await seedCommunity(createDatabase(seedPool), size, 0.5);
    await app.advanceTo(new Date().toISOString());
    const target = {
      db: app.db,
      origin: await app.listen(),
      signToken: (userId) =>
        app.services.accessTokens.sign({ userId, sessionId: userId }, app.clock.getNow()),
      getLatestCode: async (address) => app.messages.findLast(({ to }) => to === address).code,
      observeCall,
      groupSize,
    };
    await app.db.updateTable('reminders').set({ sendAt: app.clock.getNow() }).execute();
    await observeCall({ label: 'sweep' }, () => runDueWork(app.services));
    await callScreenRoutes(target);
    await callReportRoutes(target);
    return { queryCounts, calledOperations, operations: await listOperations(target.origin) };
  } finally {
    await seedPool.end();
    await app.close();
  }
}

let fewRows;
let manyRows;

beforeAll(async () => {
  // Otherwise the periodic session check of an event stream could be counted against a request.
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  fewRows = await countScenarioQueries(FEW_ROWS, 2);
  manyRows = await countScenarioQueries(MANY_ROWS, 8);
});
afterAll(() => vi.useRealTimers());

test('the scenario calls every operation in the OpenAPI document', () => {
  expect(fewRows.operations.filter((operation) => !fewRows.calledOperations.has(operation))).toEqual([]);
});

test('no route runs more queries when there are more rows', () => {
  const growingCalls = Object.keys(fewRows.queryCounts)
    .filter((label) => label !== 'sweep' && label !== SUSPENSION_LABEL)
    .map((label) => ({ label, fewRows: fewRows.queryCounts[label], manyRows: manyRows.queryCounts[label] }))
    .filter((counts) => counts.manyRows > counts.fewRows);

  expect(fewRows.queryCounts['GET /api/tasks']).toBeGreaterThan(0);
  expect(growingCalls).toEqual([]);
});

test('the sweep runs no more queries when more reminders are due', () => {
  expect(manyRows.queryCounts.sweep).toBeLessThanOrEqual(fewRows.queryCounts.sweep);
});
