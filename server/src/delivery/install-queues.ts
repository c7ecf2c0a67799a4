import { CHANNELS } from '@volunteer/core/schemas/delivery';
import PgBoss from 'pg-boss';
import { createMaintenancePool } from '../db/pool';

/** Creates or migrates pg-boss's schema, with a queue per channel so that one outage delays no other channel. */
export async function installQueues(databaseUrl: string): Promise<void> {
  const pool = createMaintenancePool(databaseUrl);
  try {
    // Concurrent `createQueue` calls deadlock. The lock lasts until the pool's one connection closes.
    await pool.query("select pg_advisory_lock(hashtext('install_queues'))");
    const boss = new PgBoss({
      db: { executeSql: (text, values) => pool.query(text, values) },
      schedule: false,
      supervise: false,
    });
    await boss.start();
    for (const channel of CHANNELS) await boss.createQueue(channel);
    await boss.stop({ graceful: false });
  } finally {
    await pool.end();
  }
}
