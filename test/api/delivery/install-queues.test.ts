import { CHANNELS } from '@volunteer/core/schemas/delivery';
import { installQueues } from '@volunteer/server/delivery/install-queues';
import { expect, test } from 'vitest';
import { useTestServer } from '../../support/use-test-server';

const app = useTestServer();

test('servers that start together on a new database all install the queues', async () => {
  await Promise.all(Array.from({ length: 6 }, () => installQueues(app.databaseUrl)));

  const { rows } = await app.services.pool.query('select name from pgboss.queue');
  expect(rows.map((row) => row.name).sort()).toEqual([...CHANNELS].sort());
});
